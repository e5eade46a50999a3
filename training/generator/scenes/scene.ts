import { expandTemplate } from '../../stories/expandTemplate';
import { pluralizeNoun } from '../../stories/inflection';
import { inventWord } from '../../stories/inventWord';
import { NOUN_LISTS } from '../../stories/vocabulary/nouns';
import { FEMALE_NAMES, MALE_NAMES, OCCUPATIONS } from '../../stories/vocabulary/people';
import { WORD_LISTS } from '../../stories/vocabulary/words';
import type { Random } from '../template/random';

/** A value and how to calculate it. In source and in text, `@i` stands for the scene's number i. */
export interface Amount {
  source: string;
  value: number;
}

export interface Person {
  name: string;
  subject: string;
  object: string;
  possessive: string;
}

export interface Problem {
  question: string;
  answer: Amount;
}

const WORD_ROWS = new Map(
  Object.entries({ ...NOUN_LISTS, ...WORD_LISTS }).map(([listName, words]) => [
    listName,
    words.split(',').map((entry) => entry.trim().split('/')),
  ]),
);
const INVENTED_WORD_PROBABILITY = 0.1;
const MAX_COUNTS = [9, 9, 20, 20, 50, 99, 99, 900, 9000];

export function addAmounts(amounts: readonly Amount[]): Amount {
  return {
    source: `(${amounts.map(({ source }) => source).join('+')})`,
    value: amounts.reduce((sum, { value }) => sum + value, 0),
  };
}

export function combineAmounts(
  left: Amount,
  operator: '+' | '-' | '*' | '/',
  right: Amount,
): Amount {
  const values = {
    '+': left.value + right.value,
    '-': left.value - right.value,
    '*': left.value * right.value,
    '/': left.value / right.value,
  };
  return { source: `(${left.source}${operator}${right.source})`, value: values[operator] };
}

export function createConstantAmount(value: number): Amount {
  return { source: String(value), value };
}

/** The facts and numbers of one problem while it is being composed. */
export class Scene {
  readonly facts: string[] = [];
  readonly numbers: number[] = [];
  private readonly usedWords = new Set<string>();
  private readonly maxCount: number;
  private lastSubject: Person | null = null;

  constructor(readonly random: Random) {
    this.maxCount = random.pick(MAX_COUNTS);
  }

  /** Resolves the choices of template, then fills each `{name}` from fields. */
  render(template: string, fields: Record<string, string | Amount> = {}): string {
    return expandTemplate(template, this.random).replace(/\{(\w+)\}/g, (_, name: string) => {
      const field = fields[name] ?? this.random.pick(WORD_ROWS.get(name) ?? [])[0];
      return typeof field === 'string' ? field : field.source;
    });
  }

  addFact(template: string, fields: Record<string, string | Amount> = {}): void {
    this.facts.push(this.render(template, fields));
  }

  createNumber(value: number): Amount {
    return { source: `@${this.numbers.push(value) - 1}`, value };
  }

  createCount(maxCount = this.maxCount): Amount {
    return this.createNumber(this.random.nextInteger(2, Math.max(2, Math.floor(maxCount))));
  }

  createDecimal(maxValue: number, decimalPlaces: number): Amount {
    const scale = 10 ** decimalPlaces;
    return this.createNumber(this.random.nextInteger(1, maxValue * scale) / scale);
  }

  /** Returns a row of a word list that the scene has not used yet. */
  pickRow(listName: string): string[] {
    const row = this.random.pick(WORD_ROWS.get(listName) ?? []);
    if (this.usedWords.has(row.join())) return this.pickRow(listName);
    this.usedWords.add(row.join());
    return row;
  }

  pickPlural(listName: string): string {
    const isInvented = this.random.nextBoolean(INVENTED_WORD_PROBABILITY);
    return pluralizeNoun(isInvented ? inventWord(this.random) : this.pickRow(listName)[0]);
  }

  pickPerson(): Person {
    const isFemale = this.random.nextBoolean(0.5);
    const name = this.random.nextBoolean(0.1)
      ? `the ${this.random.pick(OCCUPATIONS)}`
      : this.random.pick(isFemale ? FEMALE_NAMES : MALE_NAMES);
    if (this.usedWords.has(name)) return this.pickPerson();
    this.usedWords.add(name);
    return isFemale
      ? { name, subject: 'she', object: 'her', possessive: 'her' }
      : { name, subject: 'he', object: 'him', possessive: 'his' };
  }

  pickPeople(count: number): Person[] {
    return Array.from({ length: count }, () => this.pickPerson());
  }

  /** Returns the fields `who`, `name`, `him` and `his`. `who` may be a pronoun after a mention. */
  mention(person: Person): Record<string, string> {
    const isPronoun = person === this.lastSubject && this.random.nextBoolean(0.65);
    this.lastSubject = person;
    const { name, subject, object, possessive } = person;
    return { who: isPronoun ? subject : name, name, him: object, his: possessive };
  }

  joinList(items: readonly string[]): string {
    if (items.length === 1) return items[0];
    const serialComma = items.length > 2 && this.random.nextBoolean(0.6) ? ',' : '';
    return `${items.slice(0, -1).join(', ')}${serialComma} and ${items.at(-1)}`;
  }
}
