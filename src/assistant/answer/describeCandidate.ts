import { DEFAULT_FORMAT_OPTIONS, type FormatOptions } from '../../engine';
import { getConcept } from '../concepts/concepts';
import { getIntent } from '../intents/registry';
import type { Candidate } from '../interpretation';
import { formatQuantity } from './formatQuantity';

export interface CandidateDescription {
  title: string;
  /** One line that tells this candidate from its alternatives. */
  summary: string;
  missingPrompts: { quantityIndex: number; prompt: string }[];
}

function getTitle({ intent, conceptId, quantities, expression }: Candidate): string {
  if (conceptId !== undefined) return getConcept(conceptId).title;
  const isChange =
    intent === 'word_arithmetic' &&
    quantities.some(({ role }) => role === 'payment') &&
    expression?.includes('-');
  return isChange ? 'Change from a purchase' : getIntent(intent).title;
}

export function describeCandidate(
  candidate: Candidate,
  options: FormatOptions = DEFAULT_FORMAT_OPTIONS,
): CandidateDescription {
  const { roles } = getIntent(candidate.intent);
  const summary = candidate.quantities
    .filter(({ status }) => status === undefined)
    .map((quantity) => `${quantity.label} ${formatQuantity(quantity, options)}`)
    .join(' · ');
  const missingPrompts = candidate.quantities.flatMap(({ status, role, label }, quantityIndex) => {
    const prompt = roles.find(({ id }) => id === role)?.prompt ?? label;
    return status === 'missing' ? [{ quantityIndex, prompt }] : [];
  });
  return { title: getTitle(candidate), summary, missingPrompts };
}
