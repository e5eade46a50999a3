import type { Story } from '../story';

const COMPARATIVES = {
  'big larger smaller scale': `tall/taller/shorter/inch, tall/taller/shorter/centimeter, heavy/heavier/lighter/pound,
    old/older/younger/year, long/longer/shorter/foot, long/longer/shorter/meter, wide/wider/narrower/inch,
    deep/deeper/shallower/meter, high/higher/lower/foot`,
  thing:
    'plank, tower, tree, rope, box, pole, snake, table, pool, wall, statue, ladder, bridge, dog, fence',
};

/** One value is given, and the other follows from a comparison that may point either way. */
export const RELATION_STORIES: Story[] = [
  {
    id: 'compared-people',
    weight: 7,
    words: COMPARATIVES,
    isUnordered: true,
    variables: { low: 'measure', gap: 'measure', high: '=low+gap' },
    facts: [
      '{A} is {high} {scales} [{big}]|{B} is {low} {scales} [{big}]',
      '{A} is {gap} {scales} {larger} than {B}|{B} is {gap} {scales} {smaller} than {A}',
    ],
    distractors: '{C} is {x} {scales} [{big}]|<aside>',
    questions: { high: 'how {big} is {A}', low: 'how {big} is {B}' },
  },
  {
    id: 'compared-by-reference',
    weight: 6,
    words: COMPARATIVES,
    variables: { first: 'measure', gap: 'measure' },
    facts: ['(a|one|the first) {thing} is {first} {scales} {big}'],
    questions: {
      'first+gap':
        '((another|the second [one]|the {thing2}) is {gap} {scales} {larger}|(that|this|it) is {gap} {scales} {smaller} than (the second one|the other|the {thing2})). how {big} is the (other|second) [one]',
      'first-gap':
        '((another|the second [one]|the {thing2}) is {gap} {scales} {smaller}|(that|this|it) is {gap} {scales} {larger} than (the second one|the other|the {thing2})). how {big} is the (other|second) [one]',
    },
  },
  {
    id: 'compared-periods',
    weight: 7,
    words: { verb: 'harvest, use, sell, collect, produce, buy, get, record' },
    variables: { low: 'measure', gap: 'measure', high: '=low+gap' },
    facts: [],
    questions: {
      high: `{time}[,] {A} ^{verb} {low} {units} of {substance}. ({later}[,] {A} ^({verb} {gap} {units} more [than {time}]|(increase|raise|boost) (that|the amount|{A.his} (output|total)) by {gap} {units})|that ^be {gap} {units} less than {later}). (how much|how many {units}) ^do {A} {verb} {later}|it (rained|snowed) {low} inches {time}. (it (rained|snowed) {gap} inches more {later} [than {time}]|{gap} inches less fell {time} than {later}). how much (fell|did it (rain|snow)) {later}`,
      low: `{time}[,] {A} ^{verb} {high} {units} of {substance}. ({later}[,] {A} ^({verb} {gap} {units} less [than {time}]|(decrease|cut|reduce) (that|the amount|{A.his} (output|total)) by {gap} {units})|that ^be {gap} {units} more than {later}). (how much|how many {units}) ^do {A} {verb} {later}|it (rained|snowed) {high} inches {time}. (it (rained|snowed) {gap} inches less {later} [than {time}]|{gap} inches more fell {time} than {later}). how much (fell|did it (rain|snow)) {later}`,
      gap: `{A} ^measure a {item} and ^find that it is {high} {lengths}. (last time|a year ago|before that) it was {low} {lengths}. how much (did it grow|has it grown|did it gain)|the (odometer|counter|meter) (showed|read) {low} [miles] (at the start|before the trip). (at lunch|later|at the end) it (read|showed) {high}. how (far|many miles) (had|did) {A} (traveled|go|drive)|{A} used to need {low} {units} of {substance} a day and now needs {high} [<total>]. how much (extra|more) is that|the first (lap|try|run) took {high} seconds and the second took {low}. how much (faster|quicker) was the second`,
      'high+low':
        '{A} ^{act} {high} {works} {time} and {gap} <fewer> {later}. how many {works} ^do {A} {act} (<total>|over both)|{A} ^{act} {low} {works} {time} and {gap} more than that {later}. how many {works} ^do {A} {act} (<total>|over both)',
    },
  },
  {
    id: 'compared-one-of-two',
    weight: 6,
    variables: { first: 'count', second: 'count', gap: 'count', otherGap: 'count' },
    facts: [
      '{A} ^{act} ({first} {works} and {second} {work2s}|{second} {work2s} and {first} {works})',
    ],
    questions: {
      'first+gap':
        '({B} ^{act} {gap} more {works} [and {otherGap} (more|<fewer>) {work2s}] than {A}|{A} ^{act} {gap} <fewer> {works} than {B}). how many {works} ^do {B} {act}',
      'first-gap':
        '({B} ^{act} {gap} <fewer> {works} [and {otherGap} (more|<fewer>) {work2s}] than {A}|{A} ^{act} {gap} more {works} than {B}). how many {works} ^do {B} {act}',
      'second+otherGap':
        '{B} ^{act} {gap} (more|<fewer>) {works} (and|but) {otherGap} more {work2s} than {A}. how many {work2s} ^do {B} {act}',
      'second-otherGap':
        '{B} ^{act} {gap} (more|<fewer>) {works} (and|but) {otherGap} <fewer> {work2s} than {A}. how many {work2s} ^do {B} {act}',
    },
  },
  {
    id: 'money-chain',
    weight: 3,
    variables: { first: 'money', gap: 'price', rise: 'price' },
    facts: ['{A} ^(have|earn|save|spend) ${first}'],
    questions: {
      'first+gap-rise':
        '{B} has ${gap} more than {A}. ({C} has ${rise} less than {B}|{B} has ${rise} more than {C}). <howMuch> does {C} have',
      'first-gap+rise':
        '{B} has ${gap} less than {A}. ({C} has ${rise} more than {B}|{B} has ${rise} less than {C}). <howMuch> does {C} have',
      'first+gap':
        '(that is ${gap} less than {B} [and ${rise} more than {C}]|{B} has ${gap} more). <howMuch> does {B} have',
      'first-gap':
        '(that is ${gap} more than {B} [and ${rise} less than {C}]|{B} has ${gap} less). <howMuch> does {B} have',
    },
  },
  {
    id: 'before-and-after',
    weight: 4,
    variables: { low: 'count', gap: 'count', high: '=low+gap' },
    facts: [],
    questions: {
      gap: `there were {high} {creatures} {venue}. some (left|got off|went away) [and {x} {creature2s} came](, leaving {low}|. now there are {low}). how many (more {creatures} were there before than (after|now)|<fewer> {creatures} are there now [than before])|there were {low} {creatures} {venue}. (after some more came|now) there are {high}. how many more [{creatures}] are there now [than before]|{A} had {low} {items}. {B} gave {A.him} some and now {A} has {high}. [{B} has {x} left.] how many did {B} give {A.him}|{A} ^(guess|estimate|expect) {high} {items}, but there ^are [only] {low}. (how far off ^be (that|the guess)|by how many ^be {A} wrong)|{A} ^score {high} points and {B} ^score {low}. by how (many|much) ^do {A} (win|lead)`,
      high: 'after (giving away|selling|losing|eating|using|spending) {gap} {items}, {A} ^have {low} [left]. how many did {A} have <initially>|{A} had (some|a few|a litter of) {items}. {A} ^<lose> {gap} and (kept|still has) {low}. <askInitial A item>',
      low: 'after (buying|finding|getting|receiving|winning|making) {gap} [more] {items}, {A} ^have {high}. how many did {A} have <initially>|{A} had some {items}. then {A} ^<gain> {gap} [{items}]. now {A} has {high} [{items}]. <askInitial A item>',
    },
  },
  {
    id: 'given-to-two',
    weight: 3,
    variables: { first: 'factor', second: 'factor', final: 'factor' },
    facts: [
      '({A} had (some|a {container} of) {items}|{A.s} {relative} left {A.him} some {items}|{A} ^(grow|bake|raise) {items})',
      '{A} ^<give> {first} to {B.him} and {second} to {C.him}',
      '{A} (now has|has|kept) {final} [{items}] [left]',
    ],
    questions: { 'first+second+final': '<askInitial A item>' },
  },
  {
    id: 'taken-by-another',
    weight: 6,
    words: { taking: 'borrow, take, buy, steal, get, win, collect' },
    variables: { moved: 'count', final: 'count', start: '=final+moved' },
    facts: [
      '{A} ^have ({start} {items}|{start} {items} and {x} {item9s}|{x} {item9s} and {start} {items}) [in {A.his} {container}]',
    ],
    questions: {
      'start-moved':
        '({B}|{A.his} {relative}) ^{taking} {moved} ({items} [from {A.him}]|of {A.s} {items}|of them). how many {items} does {A} have (now|left)',
      'start+moved':
        '({A} ^{taking} {moved} [more] ({items} [from ({B.him}|{A.his} {relative})]|of {B.s} {items})|({B}|{A.his} {relative}) ^(give|lend|sell|send) {A.him} {moved} [new] {items}). how many {items} does {A} have [now]',
    },
  },
];
