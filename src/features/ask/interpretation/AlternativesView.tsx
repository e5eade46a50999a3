import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { describeCandidate } from '../../../assistant/answer/describeCandidate';
import { getIntent } from '../../../assistant/intents/registry';
import { type Candidate, LOW_CONFIDENCE_THRESHOLD } from '../../../assistant/interpretation';
import { RowOutline, SelectionIndicator, Text } from '../../../components/controls';
import { ExpressionText } from '../../../components/numbers/ExpressionText';
import { ListGroup, ListRow } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, spacing } from '../../../theme';
import { AskLayout } from '../AskLayout';
import { CardHeading } from './CardHeading';
import { ConfirmButtons } from './ConfirmButtons';
import { HighlightedQuestion } from './HighlightedQuestion';

interface AlternativesViewProps {
  question: string;
  candidates: Candidate[];
  selectedIndex: number;
  onSelect: (index: number) => void;
  onShowCard: () => void;
  onEdit: () => void;
  onConfirm: () => void;
}

export function AlternativesView(props: AlternativesViewProps): ReactNode {
  const styles = useStyles();
  const { question, candidates, selectedIndex } = props;
  const { quantities } = candidates[selectedIndex];
  return (
    <AskLayout
      display={<HighlightedQuestion question={question} quantities={quantities} />}
      buttons={<ConfirmButtons onEdit={props.onEdit} onConfirm={props.onConfirm} />}
    >
      <CardHeading
        title="Which did you mean?"
        isUnsure={candidates[0].confidence < LOW_CONFIDENCE_THRESHOLD}
      />
      <ListGroup role="radiogroup" aria-label="Readings">
        {candidates.map((candidate, index) => (
          <AlternativeRow
            key={index}
            candidate={candidate}
            isSelected={index === selectedIndex}
            onPress={() => props.onSelect(index)}
          />
        ))}
      </ListGroup>
      <ListGroup>
        <ListRow title="Check the numbers" hasChevron onPress={props.onShowCard} />
      </ListGroup>
      <Text variant="caption" color="textSecondary" style={styles.hint}>
        None of these? Edit the question and add a % or a unit.
      </Text>
    </AskLayout>
  );
}

interface AlternativeRowProps {
  candidate: Candidate;
  isSelected: boolean;
  onPress: () => void;
}

function AlternativeRow({ candidate, isSelected, onPress }: AlternativeRowProps): ReactNode {
  const styles = useStyles();
  const { title, summary } = describeCandidate(candidate, useFormatOptions());
  return (
    <Pressable
      role="radio"
      aria-checked={isSelected}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}
    >
      {isSelected && <RowOutline />}
      <SelectionIndicator isSelected={isSelected} />
      <View style={styles.description}>
        {getIntent(candidate.intent).usesExpression && candidate.expression ? (
          <ExpressionText source={candidate.expression} variant="value" />
        ) : (
          <Text variant="headline">{title}</Text>
        )}
        <Text variant="caption" color="textSecondary">
          {summary}
        </Text>
      </View>
    </Pressable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  pressed: { backgroundColor: colors.surfaceControl },
  description: { flex: 1, gap: 2 },
  hint: { paddingHorizontal: spacing.sm },
}));
