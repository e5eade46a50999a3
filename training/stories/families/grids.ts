import type { Story } from '../story';

/** How a table of numbers is told. In each template, ROW and COLUMN stand for two headings. */
interface GridLayout {
  id: string;
  weight: number;
  rows: [string, string];
  columns: [string, string];
  words?: Story['words'];
  /** One cell; CELL stands for its number. */
  cell: string;
  /** Both cells of a row; FIRST and SECOND stand for the numbers. */
  row: string;
  askCell: string;
  askRowSum: string;
  askColumnSum: string;
  /** The differences name the larger cell's heading, and OTHER stands for the smaller's. */
  askRowDifference: string;
  askColumnDifference: string;
}

const CELL_NAMES = [
  ['topLeft', 'topRight'],
  ['bottomLeft', 'bottomRight'],
];

const LAYOUTS: GridLayout[] = [
  {
    id: 'people-by-item',
    weight: 7,
    rows: ['{A}', '{B}'],
    columns: ['{items}', '{item2s}'],
    words: {
      verb: 'have, have, have, buy, find, pick, collect, make, sell, eat, bring, win, use, grow',
    },
    cell: 'ROW ^{verb} CELL COLUMN',
    row: 'ROW ^{verb} (FIRST {items} and SECOND {item2s}|SECOND {item2s} and FIRST {items})',
    askCell: 'how many COLUMN ^do ROW {verb}',
    askRowSum: 'how many ({items} and {item2s}|items|things) ^do ROW {verb} [<total>]',
    askColumnSum:
      'how many COLUMN (^do (they|{A} and {B}|both) {verb}|^are there) [<total>|together]',
    askRowDifference:
      'how many (more COLUMN than OTHER ^do ROW {verb}|more COLUMN ^do ROW {verb} than OTHER|<fewer> OTHER than COLUMN ^do ROW {verb})',
    askColumnDifference:
      'how many (more COLUMN ^do ROW {verb} than OTHER|<fewer> COLUMN ^do OTHER {verb} than ROW)',
  },
  {
    id: 'time-by-item',
    weight: 6,
    rows: ['{time}', '{later}'],
    columns: ['{items}', '{item2s}'],
    words: {
      verb: 'buy, find, pick, collect, make, sell, eat, receive, send, win, use, lose, give away, order, deliver',
    },
    cell: '{A} ^{verb} CELL COLUMN ROW|ROW {A} ^{verb} CELL COLUMN',
    row: '{A} ^{verb} FIRST {items} and SECOND {item2s} ROW|ROW[,] {A} ^{verb} (FIRST {items} and SECOND {item2s}|SECOND {item2s} and FIRST {items})',
    askCell: 'how many COLUMN ^do {A} {verb} ROW',
    askRowSum: 'how many ({items} and {item2s}|items) ^do {A} {verb} ROW',
    askColumnSum: 'how many COLUMN ^do {A} {verb} [<total>]',
    askRowDifference:
      'how many (more COLUMN than OTHER|<fewer> OTHER than COLUMN) ^do {A} {verb} ROW',
    askColumnDifference:
      'how many (more COLUMN ^do {A} {verb} ROW than OTHER|<fewer> COLUMN ^do {A} {verb} OTHER than ROW)',
  },
  {
    id: 'action-by-item',
    weight: 6,
    rows: ['{verb}', '{verb2}'],
    columns: ['{items}', '{item2s}'],
    words: {
      verb: 'buy, find, pick, make, sell, eat, receive, lose, give away, throw away, keep, wash, paint, return, bake, donate',
    },
    cell: '{A} [also|then] ^ROW CELL COLUMN',
    row: '{A} [then] ^ROW (FIRST {items} and SECOND {item2s}|SECOND {item2s} and FIRST {items})',
    askCell: 'how many COLUMN ^do {A} ROW',
    askRowSum: 'how many ({items} and {item2s}|items) ^do {A} ROW [<total>]',
    askColumnSum: 'how many COLUMN ^do {A} {verb} (and|or) {verb2} [<total>]',
    askRowDifference: 'how many (more COLUMN than OTHER|<fewer> OTHER than COLUMN) ^do {A} ROW',
    askColumnDifference:
      'how many (more COLUMN ^do {A} ROW than [{A} ^do] OTHER|<fewer> COLUMN ^do {A} OTHER than ROW)',
  },
  {
    id: 'color-by-item',
    weight: 4,
    rows: ['{color}', '{color2}'],
    columns: ['{items}', '{item2s}'],
    cell: '({A} ^have|there ^are) CELL ROW COLUMN',
    row: '({A} ^have|there ^are) FIRST ROW {items} and SECOND ROW {item2s}',
    askCell: 'how many ROW COLUMN (^do {A} have|^are there)',
    askRowSum: 'how many ROW (things|items|{items} and {item2s}) (^do {A} have|^are there)',
    askColumnSum: 'how many COLUMN (^do {A} have|^are there) [<total>]',
    askRowDifference: 'how many more ROW COLUMN than ROW OTHER (^do {A} have|^are there)',
    askColumnDifference: 'how many more ROW COLUMN than OTHER COLUMN (^do {A} have|^are there)',
  },
  {
    id: 'place-by-item',
    weight: 4,
    rows: ['{location}', '{location2}'],
    columns: ['{items}', '{item2s}'],
    cell: 'there ^are CELL COLUMN (in|at) the ROW|the ROW ^have CELL COLUMN',
    row: '(the ROW ^have FIRST {items} and SECOND {item2s}|there ^are FIRST {items} and SECOND {item2s} (in|at) the ROW)',
    askCell: 'how many COLUMN ^are (in|at) the ROW',
    askRowSum: 'how many ({items} and {item2s}|items) ^are (in|at) the ROW',
    askColumnSum: 'how many COLUMN ^are there [<total>|in both places]',
    askRowDifference: 'how many more COLUMN than OTHER (^are (in|at) the ROW|^do the ROW have)',
    askColumnDifference:
      'how many more COLUMN (^are in the ROW than in the OTHER|^do the ROW have than the OTHER)',
  },
  {
    id: 'people-by-time',
    weight: 3,
    rows: ['{A}', '{B}'],
    columns: ['{time}', '{later}'],
    cell: 'ROW ^{act} CELL {works} COLUMN',
    row: 'ROW ^{act} FIRST {works} {time} and SECOND [{works}] {later}',
    askCell: 'how many {works} ^do ROW {act} COLUMN',
    askRowSum: 'how many {works} ^do ROW {act} [<total>]',
    askColumnSum: 'how many {works} ^do (they|{A} and {B}) {act} COLUMN',
    askRowDifference: 'how many more {works} ^do ROW {act} COLUMN than OTHER',
    askColumnDifference: 'how many more {works} ^do ROW {act} than OTHER COLUMN',
  },
  {
    id: 'people-by-expense',
    weight: 2,
    rows: ['{A}', '{B}'],
    columns: ['{expense}', '{expense2}'],
    cell: 'ROW ^spend $CELL on COLUMN',
    row: 'ROW ^(spend|pay) $FIRST (on|for) {expense} and $SECOND (on|for) {expense2}',
    askCell: 'how much ^do ROW spend on COLUMN',
    askRowSum: '<howMuch> ^do ROW (spend|pay) [<total>]',
    askColumnSum: '<howMuch> ^do they spend on COLUMN [<total>]',
    askRowDifference: 'how much more ^do ROW spend on COLUMN than on OTHER',
    askColumnDifference: 'how much more ^do ROW spend on COLUMN than OTHER',
  },
];

function fillHeadings(template: string, headings: Record<string, string>): string {
  return template.replace(/[A-Z]{3,}/g, (name) => headings[name]);
}

/** Tells up to four cells, and asks for any cell, or any sum or difference along a row or column. */
function createGridStory(layout: GridLayout): Story {
  const questions: Story['questions'] = {};
  const facts = layout.rows.map((ROW, rowIndex) => {
    const rowCells = CELL_NAMES[rowIndex];
    questions[rowCells.join('+')] = fillHeadings(layout.askRowSum, { ROW });

    const cellFacts = layout.columns.map((COLUMN, columnIndex) => {
      const cell = rowCells[columnIndex];
      const fillQuestion = (template: string, OTHER = ''): string =>
        fillHeadings(template, { ROW, COLUMN, OTHER });
      const columnCells = CELL_NAMES.map((names) => names[columnIndex]);
      questions[columnCells.join('+')] = fillQuestion(layout.askColumnSum);
      questions[`${cell}-${rowCells[1 - columnIndex]}`] = fillQuestion(
        layout.askRowDifference,
        layout.columns[1 - columnIndex],
      );
      questions[`${cell}-${columnCells[1 - rowIndex]}`] = fillQuestion(
        layout.askColumnDifference,
        layout.rows[1 - rowIndex],
      );
      // The parentheses keep the cell in the story: a bare variable name would be hidden.
      if (rowIndex === columnIndex) questions[`(${cell})`] = fillQuestion(layout.askCell);
      return fillHeadings(layout.cell, { ROW, COLUMN, CELL: `{${cell}}` });
    });

    const rowFact = fillHeadings(layout.row, {
      ROW,
      FIRST: `{${rowCells[0]}}`,
      SECOND: `{${rowCells[1]}}`,
    });
    return [rowFact, rowFact, ...cellFacts, `(${cellFacts.join('). (')})`]
      .map((fact) => `(${fact})`)
      .join('|');
  });

  return {
    id: layout.id,
    weight: layout.weight,
    words: layout.words,
    variables: Object.fromEntries(CELL_NAMES.flat().map((name) => [name, 'count'])),
    facts,
    isUnordered: true,
    questions,
  };
}

export const GRID_STORIES: Story[] = LAYOUTS.map(createGridStory);
