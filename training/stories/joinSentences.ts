import type { Random } from '../generator/template/random';

const FACT_SEPARATORS = ['. ', '. ', '. ', '. ', '. ', '. ', '. ', ' and ', ', and ', ', '];
const QUESTION_LEADS = ['', '', '', '', '', '', '', '', '', '', 'so ', 'then '];

/** Arranges the facts and the question in one of the orders that people use. */
export function joinSentences(facts: string[], question: string, random: Random): string {
  const mark = /^(find|calculate|work out|give|tell|determine)\b/.test(question) ? '.' : '?';
  if (facts.length === 0) return question + mark;

  const earlierFacts = facts.length > 1 ? `${joinFacts(facts.slice(0, -1), random)}. ` : '';
  const lastFact = facts[facts.length - 1];
  const layout = random.nextFloat();
  if (layout < 0.13) return `${earlierFacts}if ${lastFact}, ${question}${mark}`;
  if (layout < 0.19) return `${earlierFacts}${question} if ${lastFact}${mark}`;
  if (layout < 0.23) return `if ${facts.join(' and ')}, ${question}${mark}`;
  if (layout < 0.26) return `${question} if ${facts.join(' and ')}${mark}`;
  if (layout < 0.28) return `${question}${mark} ${joinFacts(facts, random)}.`;
  if (layout < 0.34) return `${facts.join(', ')}, ${question}${random.pick([mark, ''])}`;
  return `${joinFacts(facts, random)}. ${random.pick(QUESTION_LEADS)}${question}${mark}`;
}

export function normalizeSpacing(text: string): string {
  return text
    .replace(/\s+/g, ' ')
    .replace(/ ([.,?:])/g, '$1')
    .trim();
}

export function capitalizeSentences(text: string): string {
  return text.replace(/(?:^|[.?] )[a-z]/g, (match) => match.toUpperCase());
}

function joinFacts(facts: string[], random: Random): string {
  return facts.reduce((text, fact) => text + random.pick(FACT_SEPARATORS) + fact);
}
