import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '../../../components/controls';
import { useAnnouncement } from '../../../components/structure';
import { spacing, useLayout } from '../../../theme';

interface CardHeadingProps {
  title: string;
  isUnsure: boolean;
}

export function CardHeading({ title, isUnsure }: CardHeadingProps): ReactNode {
  const { isCompact } = useLayout();
  const caption = isUnsure ? 'I’m not sure about this one' : 'Here’s how I read it';
  useAnnouncement(`${caption}. ${title}`);
  return (
    <View style={[styles.heading, isCompact && styles.compactHeading]}>
      {(isUnsure || !isCompact) && (
        <Text variant="label" color="textSecondary">
          {caption}
        </Text>
      )}
      <Text role="heading" variant={isCompact ? 'headline' : 'title'}>
        {title}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.sm, paddingTop: spacing.xs },
  compactHeading: { paddingHorizontal: spacing.xs, paddingTop: 0 },
});
