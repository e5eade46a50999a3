import { type ReactNode, useState } from 'react';
import { type LayoutChangeEvent, StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';

const RESIZE_DURATION_MS = 200;

/** Eases to the height of children whenever that changes. */
export function AnimatedHeight({ children }: { children: ReactNode }): ReactNode {
  const [isMeasured, setIsMeasured] = useState(false);
  const height = useSharedValue(0);
  const heightStyle = useAnimatedStyle(() => ({ minHeight: height.get() }));

  function updateHeight({ nativeEvent: { layout } }: LayoutChangeEvent): void {
    height.set(
      isMeasured ? withTiming(layout.height, { duration: RESIZE_DURATION_MS }) : layout.height,
    );
    setIsMeasured(true);
  }

  return (
    <Animated.View style={[styles.container, heightStyle]}>
      <View onLayout={updateHeight} style={isMeasured && styles.measuredContent}>
        {children}
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { overflow: 'hidden' },
  measuredContent: { position: 'absolute', top: 0, left: 0, right: 0 },
});
