import type { Random } from '../generator/template/random';
import { pluralizeNoun } from './inflection';
import { inventWord } from './inventWord';
import type { Story, WordLists } from './story';
import { MODIFIERS, NOUN_LISTS } from './vocabulary/nouns';
import { WORD_LISTS } from './vocabulary/words';

interface WordColumn {
  listName: string;
  rows: string[][];
  columnIndex: number;
}

/** In these columns, which word is used never changes the calculation. */
const OPEN_COLUMNS = [
  'item',
  'product',
  'container',
  'group',
  'member',
  'act',
  'work',
  'creature',
  'substance',
  'color',
  'location',
  'verb',
  'move',
];
const MODIFIABLE_COLUMNS = ['item', 'product', 'member', 'work', 'creature'];
const INVENTED_WORD_PROBABILITY = 0.12;
const MODIFIER_PROBABILITY = 0.12;

const columnsByStory = new Map<Story, Map<string, WordColumn>>();

/** Replaces word placeholders, and leaves variable placeholders in the text. */
export function insertWords(
  text: string,
  story: Story,
  variableNames: string[],
  random: Random,
): string {
  const columns =
    columnsByStory.get(story) ?? indexWordLists([NOUN_LISTS, WORD_LISTS, story.words ?? {}]);
  columnsByStory.set(story, columns);
  const rowsByDraw = new Map<string, string[]>();
  const wordsByName = new Map<string, string>();

  function drawWord(columnName: string, drawNumber: string): string {
    const column = columns.get(columnName);
    if (!column) throw new ReferenceError(`Unknown placeholder {${columnName}} in ${story.id}`);
    const drawKey = column.listName + drawNumber;
    const row = rowsByDraw.get(drawKey) ?? pickUnusedRow(column, [...rowsByDraw.values()], random);
    rowsByDraw.set(drawKey, row);
    const isInvented =
      OPEN_COLUMNS.includes(columnName) && random.nextBoolean(INVENTED_WORD_PROBABILITY);
    return isInvented ? inventWord(random) : row[column.columnIndex];
  }

  return text.replace(/\{(\w+)\}/g, (placeholder, name: string) => {
    if (variableNames.includes(name)) return placeholder;
    const isPlural = name.endsWith('s') && !columns.has(name);
    const singularName = isPlural ? name.slice(0, -1) : name;
    const [columnName, drawNumber = ''] = singularName.split(/(?=\d)/);
    const isFirstMention = !wordsByName.has(singularName);
    const word = wordsByName.get(singularName) ?? drawWord(columnName, drawNumber);
    wordsByName.set(singularName, word);

    // A story may introduce "shiny marbles" and go on to call them "marbles".
    const hasModifier =
      isFirstMention &&
      MODIFIABLE_COLUMNS.includes(columnName) &&
      random.nextBoolean(MODIFIER_PROBABILITY);
    return (
      (hasModifier ? `${random.pick(MODIFIERS)} ` : '') + (isPlural ? pluralizeNoun(word) : word)
    );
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
  const row = random.pick(column.rows);
  return usedRows.includes(row) ? pickUnusedRow(column, usedRows, random) : row;
}
