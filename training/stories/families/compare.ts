import type { Story } from '../story';

const DIMENSIONS = {
  'thing thingB big little larger smaller scale':
    'tree/bush/tall/short/taller/shorter/foot, tower/house/tall/short/taller/shorter/meter, rope/string/long/short/longer/shorter/inch, red ribbon/blue ribbon/long/short/longer/shorter/centimeter, dog/cat/heavy/light/heavier/lighter/pound, box/bag/heavy/light/heavier/lighter/kilogram, lake/pond/deep/shallow/deeper/shallower/foot, road/path/wide/narrow/wider/narrower/yard, pencil/crayon/long/short/longer/shorter/inch, mountain/hill/high/low/higher/lower/meter, movie/show/long/short/longer/shorter/minute, bridge/tunnel/long/short/longer/shorter/mile, oak/maple/old/young/older/younger/year',
};

export const COMPARE_STORIES: Story[] = [
  {
    id: 'more-than',
    weight: 7,
    isUnordered: true,
    variables: { low: 'count', gap: 'count', high: '=low+gap' },
    facts: [
      '{A} ^have {high} {items}|{B} ^have {low} {items}',
      '{A} ^have {gap} (more {items}|{items} more|more) than {B}|{B} ^have {gap} (<fewer> {items}|{items} <fewer>|<fewer>) than {A}',
    ],
    distractors:
      '{C} ^have {x} (more|<fewer>) {items} than ({A}|{B})|({A}|{B}) ^have {x} {item9s}|{C} ^have {x} {items}|<aside>',
    questions: {
      high: 'how many [{items}] ^do {A} have',
      low: 'how many [{items}] ^do {B} have',
      'high+low': 'how many {items} ^do {A} and {B} have [<total>|together]',
    },
  },
  {
    id: 'did-more-than',
    weight: 5,
    variables: { low: 'count', gap: 'count', high: '=low+gap' },
    facts: [
      '{B} ^{act} {high} {works}(. {B} ^{act}|, which is|. that is) {gap} more [{works}] than {A}|{B} ^{act} {high} {works}. {A} ^{act} {gap} <fewer> [{works}] [than {B}]|{A} ^{act} {low} {works}(. {A} ^{act}|, which is|. this is) {gap} <fewer> [{works}] than {B}|{A} ^{act} {low} {works}. {B} ^{act} {gap} more [{works}] [than {A}]|{B} ^{act} {gap} more {works} than {A}. ({A} ^{act} {low}|{B} ^{act} {high}) [{works}]',
    ],
    distractors: '{C} ^{act} {x} {works}|({A}|{B}) ^{act2} {x} {work2s}|<aside>',
    questions: {
      high: 'how many [{works}] ^do {B} {act}',
      low: 'how many [{works}] ^do {A} {act}',
      'high+low': 'how many {works} ^do (they|both) {act} (<total>|together)',
    },
  },
  {
    id: 'more-of-kind',
    weight: 4,
    isUnordered: true,
    variables: { low: 'count', gap: 'count', high: '=low+gap' },
    facts: [
      '(there ^are|{A} ^have) ({high} {items}|{low} {item2s}) [and {y} {item3s}]',
      '(there ^are|{A} ^have) {gap} (more {items} than {item2s}|<fewer> {item2s} than {items})',
    ],
    questions: {
      high: 'how many {items} (^are there|^do {A} have)',
      low: 'how many {item2s} (^are there|^do {A} have)',
      'high+low': 'how many {items} and {item2s} (^are there|^do {A} have) [<total>]',
    },
  },
  {
    id: 'more-than-before',
    weight: 4,
    variables: { first: 'count', gap: 'count', higher: '=first+gap', lower: '=first-gap' },
    facts: ['{A} ^{act} {first} {works} {time}'],
    questions: {
      higher:
        '{later} {A} ^{act} {gap} more [{works}] than {time}. how many [{works}] ^do {A} {act} {later}|that is {gap} <fewer> than {later}. how many {works} ^do {A} {act} {later}',
      lower:
        '{later} {A} ^{act} {gap} <fewer> [{works}] [than {time}]. how many [{works}] ^do {A} {act} {later}|that is {gap} more than {later}. how many {works} ^do {A} {act} {later}',
      'first+higher':
        '{A} ^{act} {gap} more {works} {later} than {time}. how many {works} ^do {A} {act} <total>',
      'first+lower':
        '{A} ^{act} {gap} <fewer> {works} {later} than {time}. how many {works} ^do {A} {act} <total>',
    },
  },
  {
    id: 'chained-comparison',
    weight: 3,
    isUnordered: true,
    variables: {
      low: 'count',
      gap: 'count',
      middle: '=low+gap',
      rise: 'count',
      high: '=middle+rise',
    },
    facts: [
      '({A} ^have {low}|{B} ^have {middle}|{C} ^have {high}) {items}',
      '{B} ^have {gap} more [{items}] than {A}|{A} ^have {gap} <fewer> [{items}] than {B}',
      '{C} ^have {rise} more [{items}] than {B}|{B} ^have {rise} <fewer> [{items}] than {C}',
    ],
    questions: {
      high: 'how many {items} ^do {C} have',
      low: 'how many {items} ^do {A} have',
      middle: 'how many {items} ^do {B} have',
    },
  },
  {
    id: 'times-as-many',
    weight: 5,
    isUnordered: true,
    variables: { low: 'factor', times: '2..9', high: '=low*times' },
    facts: [
      '{A} ^{act} {high} {works}|{B} ^{act} {low} {works}',
      '{A} ^{act} {times} times (as many [{works}] as|more {works} than|the number of {works} that) {B}',
    ],
    distractors: '{C} ^{act} {x} {works}|<aside>',
    questions: {
      high: 'how many [{works}] ^do {A} {act}',
      low: 'how many [{works}] ^do {B} {act}',
      'high+low': 'how many {works} ^do they {act} (<total>|together)',
    },
  },
  {
    id: 'twice-as-many',
    weight: 2,
    isUnordered: true,
    variables: { low: 'count', high: '=low*2' },
    facts: [
      '{A} ^have {high} {items}|{B} ^have {low} {items}',
      '{A} ^have (twice as many [{items}] as|double the {items} of) {B}|{B} ^have half as many [{items}] as {A}',
    ],
    questions: {
      high: 'how many [{items}] ^do {A} have',
      low: 'how many [{items}] ^do {B} have',
      'high+low': 'how many {items} ^do they have (<total>|together)',
    },
  },
  {
    id: 'times-and-more',
    weight: 2,
    variables: { low: 'factor', times: '2..6', gap: 'small', high: '=low*times+gap' },
    facts: [
      '{A} ^have {gap} more than {times} times (as many {items} as|the number of {items} of) {B}',
      '({B} ^have {low}|{A} ^have {high}) [{items}]',
    ],
    questions: { high: 'how many {items} ^do {A} have', low: 'how many {items} ^do {B} have' },
  },
  {
    id: 'how-many-times',
    variables: { low: 'small', times: 'small', high: '=low*times' },
    isUnordered: true,
    facts: ['{A} ^have {high} {items}', '{B} ^have {low} [{items}]'],
    questions: { times: 'how many times (as many|more) {items} ^do {A} have (as|than) {B}' },
  },
  {
    id: 'dimensions',
    weight: 5,
    words: DIMENSIONS,
    isUnordered: true,
    variables: { low: 'measure', gap: 'measure', high: '=low+gap' },
    facts: [
      '[(the|a) {thing} (^be|measures) {high} {scales} [{big}]]',
      '[(the|a) {thingB} (^be|measures) {low} {scales} [{big}]]',
      '[the {thing} ^be {gap} {scales} {larger} than the {thingB}|the {thingB} ^be {gap} {scales} {smaller} than the {thing}]',
    ],
    questions: {
      gap: 'how (much|many {scales}) ({larger} ^be the {thing} [than the {thingB}]|{smaller} ^be the {thingB} [than the {thing}])|<find> the difference',
      high: 'how {big} ^be the {thing}',
      low: 'how {big} ^be the {thingB}',
      'high+low': 'how {big} are (they|both|the two) (together|<total>)',
    },
  },
  {
    id: 'went-farther',
    weight: 3,
    words: { move: 'walk, run, drive, ride, jump, hike, swim, jog, fly, throw the ball, climb' },
    isUnordered: true,
    variables: { low: 'measure', gap: 'measure', high: '=low+gap' },
    facts: [
      '[{A} ^{move} {high} {distances}]',
      '[{B} ^{move} {low} {distances}]',
      '[{A} ^{move} {gap} {distances} (farther|further|more) than {B}|{B} ^{move} {gap} {distances} less than {A}]',
    ],
    distractors: '{C} ^{move} {x} {distances}|<aside>',
    questions: {
      gap: '(how much (farther|further)|how many more {distances}) ^do {A} {move} than {B}',
      high: '(how far|how many {distances}) ^do {A} {move}',
      low: '(how far|how many {distances}) ^do {B} {move}',
    },
  },
  {
    id: 'ages',
    weight: 2,
    isUnordered: true,
    variables: { low: '2..50', gap: '2..35', high: '=low+gap', later: '2..20' },
    facts: [
      '[{A} is {high} [years old]]',
      '[{B} is {low} [years old]]',
      '[{A} is {gap} years older than {B}|{B} is {gap} years younger than {A}]',
    ],
    questions: {
      high: 'how old is {A}',
      low: 'how old is {B}',
      gap: 'how (much|many years) (older is {A} than {B}|younger is {B} than {A})|how old was {A} when {B} was born',
      'high+later': 'how old will {A} be in {later} years',
      'low-later': 'how old was {B} {later} years ago',
      'high+low': '<find> the sum of their ages',
    },
  },
];
