import type { ReactNode } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import appConfig from '../../../../app.json';
import { Text } from '../../../components/controls';
import { radius, spacing } from '../../../theme';

const ICON_SIZE = 56;

export function AppIdentity(): ReactNode {
  return (
    <View accessible style={styles.identity}>
      <Image
        aria-hidden
        source={require('../../../../assets/images/icon.png')}
        style={styles.icon}
      />
      <Text weight={600} align="center">
        {appConfig.expo.name}
      </Text>
      <Text variant="caption" color="textSecondary" align="center">
        No account, no tracking, no network.{'\n'}Version {appConfig.expo.version}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', gap: spacing.xs, paddingVertical: spacing.lg },
  icon: { width: ICON_SIZE, height: ICON_SIZE, marginBottom: spacing.xs, borderRadius: radius.md },
});
