import { isNumberEntity, type Entity, type UnitMention } from '../entities/entity';
import { memoize } from '../entities/memoize';
import { createSearchText } from '../entities/searchText';
import { stemWord } from './stemWord';

export interface Token {
  type: 'start' | 'word' | 'punctuation' | 'unit_suffix' | Entity['kind'];
  /** Lower-case text, or a placeholder that hides an entity's value. */
  word: string;
  /** Equal for tokens that name the same thing; null for a token that names nothing. */
  lemma: string | null;
  /** The original characters. */
  text: string;
  entity: Entity | null;
  unit: UnitMention | null;
}

const TOKEN_PATTERN = /[a-zà-ÿ]+(?:'[a-z]+)?|\d+|<<|>>|[^ \r]/g;
const TITLE_PATTERN = /\b(?:mrs?|ms|dr|st|vs)$/;
// These numbers have fixed roles in many questions: base 2, 12 months, 360 degrees.
const FAMILIAR_VALUES = new Set([0, 1, 2, 3, 8, 10, 12, 16, 100]);

const QUARTILE_PERCENTILES = new Set([25, 75]);

const getLemma = memoize((word) => stemWord(word.replace(/'s$/, '').replace("'", '')));

function tokenizeText(question: string, searchText: string, start: number, end: number): Token[] {
  const segment = searchText.slice(start, end);
  return [...segment.matchAll(TOKEN_PATTERN)]
    .filter((match) => match[0] !== '.' || !TITLE_PATTERN.test(segment.slice(0, match.index)))
    .map((match) => {
      const isWord = /^[a-zà-ÿ]/.test(match[0]);
      const word = isWord ? match[0].replace("'", '') : match[0].replace('\n', '.');
      return {
        type: isWord ? 'word' : 'punctuation',
        word,
        lemma: isWord ? getLemma(match[0]) : null,
        text: question.slice(start + match.index, start + match.index + match[0].length),
        entity: null,
        unit: null,
      };
    });
}

function getEntityWord(entity: Entity): string {
  const text = createSearchText(entity.text);
  if (entity.kind === 'money') return entity.currency === '¢' ? '<cents>' : '<money>';
  if (entity.kind === 'number') {
    if (entity.notation === 'multiplier' || text.startsWith('hal')) return text.split(' ')[0];
    if (entity.notation === 'ordinal' && QUARTILE_PERCENTILES.has(entity.numericValue))
      return `<${entity.numericValue}th>`;
    if (text.includes('dozen')) return '<dozens>';
    return FAMILIAR_VALUES.has(entity.numericValue) ? `<${entity.numericValue}>` : '<number>';
  }
  if (entity.kind === 'date')
    return /\d/.test(text) ? `<${entity.precision}>` : text.replace("'", '');
  if (entity.kind === 'equation') return entity.value.includes('=') ? '<equation>' : '<function>';
  return ['unit', 'ans', 'frequency', 'radix'].includes(entity.kind) ? text : `<${entity.kind}>`;
}

function getEntityLemma(entity: Entity, word: string): string | null {
  if (entity.kind === 'money') return entity.currency === '¢' ? 'cent' : 'dollar';
  if (entity.kind === 'percent') return 'percent';
  if (entity.kind === 'unit') return entity.unitIds[0];
  return isNumberEntity(entity) || word.startsWith('<') ? null : word;
}

function tokenizeEntity(entity: Entity): Token[] {
  const word = getEntityWord(entity);
  const attachedUnit = isNumberEntity(entity) ? entity.unit : null;
  const unit = entity.kind === 'unit' ? entity : attachedUnit;
  const token: Token = {
    type: entity.kind,
    word,
    lemma: getEntityLemma(entity, word),
    text: '',
    entity,
    unit,
  };
  if (unit === null || entity.kind === 'unit') return [token];
  const unitWord = createSearchText(unit.text);
  return [
    token,
    { type: 'unit_suffix', word: unitWord, lemma: unit.unitIds[0], text: '', entity: null, unit },
  ];
}

/** Splits question into words, punctuation and one token for each entity, after a start token. */
export function tokenizeQuestion(question: string, entities: readonly Entity[]): Token[] {
  const searchText = createSearchText(question);
  const tokens: Token[] = [
    { type: 'start', word: '<start>', lemma: null, text: '', entity: null, unit: null },
  ];
  let index = 0;
  for (const entity of entities) {
    tokens.push(
      ...tokenizeText(question, searchText, index, entity.span.start),
      ...tokenizeEntity(entity),
    );
    index = entity.span.end;
  }
  return [...tokens, ...tokenizeText(question, searchText, index, question.length)];
}
