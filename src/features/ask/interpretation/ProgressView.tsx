import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Button, Text } from '../../../components/controls';
import { ListGroup, useAnnouncement } from '../../../components/structure';
import { createThemedStyles, radius, sizes, spacing, useTheme } from '../../../theme';
import { AskLayout } from '../AskLayout';
import { QuestionText } from '../question/QuestionText';

const SKELETON_LABEL_WIDTHS = [90, 130, 70];

interface ProgressViewProps {
  question: string;
  title: string;
  onCancel: () => void;
}

/** A skeleton in the shape of the interpretation card. */
export function ProgressView({ question, title, onCancel }: ProgressViewProps): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  useAnnouncement(title);
  return (
    <AskLayout
      display={<QuestionText question={question} />}
      buttons={<Button variant="secondary" label="Cancel" onPress={onCancel} />}
    >
      <View style={styles.heading}>
        <ActivityIndicator aria-hidden color={colors.accent} />
        <Text role="heading" variant="title" style={styles.title}>
          {title}
        </Text>
      </View>
      <ListGroup aria-hidden>
        {SKELETON_LABEL_WIDTHS.map((width) => (
          <View key={width} style={styles.row}>
            <View style={[styles.bar, styles.tag]} />
            <View style={[styles.bar, { width }]} />
            <View style={[styles.bar, styles.value]} />
          </View>
        ))}
        <View style={styles.calculation}>
          <View style={[styles.bar, styles.calculationLabel]} />
          <View style={[styles.bar, styles.expression]} />
        </View>
      </ListGroup>
    </AskLayout>
  );
}

const useStyles = createThemedStyles((colors) => ({
  heading: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1 },
  row: {
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
  },
  bar: { height: 12, borderRadius: radius.full, backgroundColor: colors.surfaceControl },
  tag: { width: 24, height: 24 },
  value: { width: 44, height: 16, marginLeft: 'auto' },
  calculation: { gap: spacing.md, padding: spacing.lg, paddingVertical: spacing.xl },
  calculationLabel: { width: 80, height: 10 },
  expression: { width: 190, height: 22 },
}));
