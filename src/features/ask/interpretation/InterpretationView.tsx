import BookOpen from 'lucide-react-native/icons/book-open';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeCandidate } from '../../../assistant/answer/describeCandidate';
import { type Candidate, LOW_CONFIDENCE_THRESHOLD } from '../../../assistant/interpretation';
import { Text } from '../../../components/controls';
import { ExpressionText } from '../../../components/numbers/ExpressionText';
import { InlineError } from '../../../components/numbers/InlineError';
import { ListGroup, ListRow } from '../../../components/structure';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing, useLayout } from '../../../theme';
import { AskLayout } from '../AskLayout';
import { findMissingQuantityIndex } from '../askMachine';
import type { AskSubject } from '../askSubject';
import { CardHeading } from './CardHeading';
import { ConfirmButtons } from './ConfirmButtons';
import { CorrectionSheet } from './CorrectionSheet';
import { HighlightedQuestion } from './HighlightedQuestion';
import { QuantityRow } from './QuantityRow';
import { tagQuantities } from './taggedQuantities';

const LONG_SOURCE_LENGTH = 14;

interface InterpretationViewProps extends AskSubject {
  computeMessage: string | null;
  alternativeCount: number;
  onCorrect: (candidate: Candidate) => void;
  onShowAlternatives: () => void;
  onEdit: () => void;
  onConfirm: () => void;
}

export function InterpretationView(props: InterpretationViewProps): ReactNode {
  const { question, candidate, computeMessage, alternativeCount } = props;
  // The correction outlives isCorrecting, so the sheet keeps its content while it closes.
  const [correction, setCorrection] = useState({ quantityIndex: 0, title: '' });
  const [isCorrecting, setIsCorrecting] = useState(false);
  const { title, missingPrompts } = describeCandidate(candidate, useFormatOptions());
  const missingIndex = findMissingQuantityIndex(candidate);

  function getPrompt(quantityIndex: number): string | undefined {
    return missingPrompts.find((entry) => entry.quantityIndex === quantityIndex)?.prompt;
  }

  function startCorrection(quantityIndex: number): void {
    setCorrection({ quantityIndex, title: getPrompt(quantityIndex) ?? 'Change this value' });
    setIsCorrecting(true);
  }

  return (
    <AskLayout
      display={<HighlightedQuestion question={question} quantities={candidate.quantities} />}
      buttons={
        <ConfirmButtons
          onEdit={props.onEdit}
          onConfirm={props.onConfirm}
          onAddValue={missingIndex >= 0 ? () => startCorrection(missingIndex) : undefined}
        />
      }
    >
      <CardHeading title={title} isUnsure={candidate.confidence < LOW_CONFIDENCE_THRESHOLD} />
      {computeMessage && <InlineError message={computeMessage} />}
      <ListGroup>
        {tagQuantities(candidate.quantities).map((tag, tagIndex) => (
          <QuantityRow
            key={tag.quantityIndex}
            tag={tag}
            tagIndex={tagIndex}
            prompt={getPrompt(tag.quantityIndex)}
            onPress={() => startCorrection(tag.quantityIndex)}
          />
        ))}
        {candidate.expression && <CalculationRow source={candidate.expression} />}
        {candidate.conceptId && (
          <ListRow icon={BookOpen} title="An explanation with a worked example" titleWeight={400} />
        )}
      </ListGroup>
      {alternativeCount > 0 && (
        <ListGroup>
          <ListRow
            title="Other readings"
            value={String(alternativeCount)}
            hasChevron
            onPress={props.onShowAlternatives}
          />
        </ListGroup>
      )}
      <CorrectionSheet
        {...correction}
        isOpen={isCorrecting}
        candidate={candidate}
        questionContext={props.questionContext}
        onCorrect={props.onCorrect}
        onClose={() => setIsCorrecting(false)}
      />
    </AskLayout>
  );
}

function CalculationRow({ source }: { source: string }): ReactNode {
  const { isCompact } = useLayout();
  const isSmall = isCompact || source.length > LONG_SOURCE_LENGTH;
  return (
    <View accessible style={styles.calculation}>
      <Text variant="caption" color="textSecondary">
        Calculation
      </Text>
      <ExpressionText source={source} variant="displaySmall" size={isSmall ? 22 : 30} />
    </View>
  );
}

const styles = StyleSheet.create({
  calculation: { gap: spacing.xs, paddingHorizontal: spacing.lg, paddingVertical: spacing.md },
});
