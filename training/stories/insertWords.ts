import { pluralizeNoun } from './inflection';
import { pickItem } from './sampling';
import type { Random, Story, WordLists } from './story';
import { FEMALE_NAMES, MALE_NAMES, WORD_LISTS } from './vocabulary/words';

interface Person {
  /** Null for a speaker or listener, who is only ever a pronoun. */
  name: string | null;
  pronouns: { subject: string; him: string; his: string };
}

interface WordColumn {
  listName: string;
  rows: string[][];
  columnIndex: number;
}

const HE = { subject: 'he', him: 'him', his: 'his' };
const SHE = { subject: 'she', him: 'her', his: 'her' };
const FIRST_PERSON = { subject: 'I', him: 'me', his: 'my' };
const SPEAKERS = [
  FIRST_PERSON,
  FIRST_PERSON,
  FIRST_PERSON,
  FIRST_PERSON,
  { subject: 'we', him: 'us', his: 'our' },
  { subject: 'you', him: 'you', his: 'your' },
];
const SPEAKER_PROBABILITY = 0.3;
const PRONOUN_PROBABILITY = 0.55;

const columnsByStory = new Map<Story, Map<string, WordColumn>>();

/** Replaces person and word placeholders, and leaves variable placeholders in the text. */
export function insertWords(
  text: string,
  story: Story,
  variableNames: string[],
  random: Random,
): string {
  const columns = columnsByStory.get(story) ?? indexWordLists([WORD_LISTS, story.words ?? {}]);
  columnsByStory.set(story, columns);
  const rowsByDraw = new Map<string, string[]>();

  return insertPeople(text, random).replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    if (variableNames.includes(name)) return placeholder;
    const isPlural = name.endsWith('s') && !columns.has(name);
    const [columnName, drawNumber = ''] = (isPlural ? name.slice(0, -1) : name).split(/(?=\d)/);
    const column = columns.get(columnName);
    if (!column) throw new ReferenceError(`Unknown placeholder ${placeholder} in ${story.id}`);

    const drawKey = column.listName + drawNumber;
    const row = rowsByDraw.get(drawKey) ?? pickUnusedRow(column, [...rowsByDraw.values()], random);
    rowsByDraw.set(drawKey, row);
    const word = row[column.columnIndex];
    return isPlural ? pluralizeNoun(word) : word;
  });
}

/** A later list overrides an earlier one with the same column name. */
function indexWordLists(wordLists: WordLists[]): Map<string, WordColumn> {
  const columns = new Map<string, WordColumn>();
  for (const [listName, words] of wordLists.flatMap((lists) => Object.entries(lists))) {
    const rows = words.split(',').map((entry) => entry.trim().split('/'));
    listName.split(' ').forEach((columnName, columnIndex) => {
      columns.set(columnName, { listName, rows, columnIndex });
    });
  }
  return columns;
}

function pickUnusedRow(column: WordColumn, usedRows: string[][], random: Random): string[] {
  const row = pickItem(column.rows, random);
  return usedRows.includes(row) ? pickUnusedRow(column, usedRows, random) : row;
}

/** Uses a pronoun only where it has exactly one possible antecedent. */
function insertPeople(text: string, random: Random): string {
  const people = new Map<string, Person>();
  return text.replace(/\{([A-D])(?:\.(him|his|s))?\}/g, (_, key: string, form?: string) => {
    const isIntroduced = people.has(key);
    const person = people.get(key) ?? createPerson(key, [...people.values()], random);
    people.set(key, person);
    const { name, pronouns } = person;
    const isUnambiguous = [...people.values()].every(
      (other) => other === person || other.pronouns !== pronouns,
    );
    const prefersPronoun = form === 'his' || (isUnambiguous && random() < PRONOUN_PROBABILITY);
    if (name !== null && !(isIntroduced && prefersPronoun)) {
      return form === 's' || form === 'his' ? `${name}'s` : name;
    }
    if (form === undefined) return pronouns.subject;
    return form === 'him' ? pronouns.him : pronouns.his;
  });
}

function createPerson(key: string, otherPeople: Person[], random: Random): Person {
  if (key === 'A' && random() < SPEAKER_PROBABILITY) {
    return { name: null, pronouns: pickItem(SPEAKERS, random) };
  }
  const isFemale = random() < 0.5;
  const name = pickItem(isFemale ? FEMALE_NAMES : MALE_NAMES, random);
  if (otherPeople.some((other) => other.name === name)) {
    return createPerson(key, otherPeople, random);
  }
  return { name, pronouns: isFemale ? SHE : HE };
}
