import type { Answer } from '../../../assistant/answer/answer';
import { formatAnswerResult, formatAnswerValue } from '../../../assistant/answer/formatAnswer';
import { getConcept } from '../../../assistant/concepts/concepts';
import { composeExplanation } from '../../../assistant/explanation/composeExplanation';
import { removeBoldMarkers } from '../../../components/explanation/ExplanationText';
import type { FormatOptions } from '../../../engine';
import type { EntryDraft, EntryResult } from '../../../state/history/createHistoryEntry';
import type { AskSubject } from '../askSubject';

/** A plain number is stored as a value, so that History can format it by later settings. */
function createEntryResult(answer: Answer, formatOptions: FormatOptions): EntryResult {
  const [result] = answer.results;
  const isPlainNumber =
    answer.results.length === 1 &&
    (result.kind === 'number' || result.kind === 'money') &&
    result.prefix === undefined;
  if (isPlainNumber) {
    const format = result.kind === 'money' ? 'money' : 'number';
    return { format, value: result.value, unit: result.unit };
  }
  const text = formatAnswerResult(answer, formatOptions);
  return { format: 'text', text, value: answer.reusableValue };
}

export function createAnswerDraft(
  { question, questionContext, candidate }: AskSubject,
  answer: Answer,
  formatOptions: FormatOptions,
): EntryDraft {
  const { angleUnit, ans, variables } = questionContext;
  return {
    kind: 'ai',
    input: question,
    expression: answer.expression,
    result: createEntryResult(answer, formatOptions),
    toolId: answer.tool?.toolId,
    payload: {
      context: { angleUnit, ans, variables },
      candidate,
      caption: answer.caption,
      rows: answer.details.map(({ label, value }) => ({
        label,
        value: formatAnswerValue(value, formatOptions),
      })),
      toolInputs: answer.tool?.inputs,
    },
  };
}

export function createConceptDraft(
  { question, questionContext, candidate }: AskSubject,
  conceptId: string,
): EntryDraft {
  return {
    kind: 'ai',
    input: question,
    result: { format: 'text', text: getConcept(conceptId).title },
    payload: {
      context: { angleUnit: questionContext.angleUnit },
      candidate,
      caption: 'Explanation',
      rows: [],
      explanation: removeBoldMarkers(composeExplanation({ kind: 'concept', conceptId })),
    },
  };
}
