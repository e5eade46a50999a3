import type { Story } from '../story';

/** A way to arrive at `amount`, a number of {members}, from `first` and `second`. */
interface FirstStep {
  id: string;
  formula: string;
  facts: string;
}

/** Something to do with that amount. Each question holds the fact that gives `third`. */
interface SecondStep {
  id: string;
  questions: Story['questions'];
}

const FIRST_STEPS: FirstStep[] = [
  {
    id: 'two-sources',
    formula: 'first+second',
    facts: `{A} ^(have|buy|collect|make|get|find) {first} {members} ({time} and {second} [more] {later}|from {B.him} and {second} from {C.him}|at the {store} and {second} at the {store2})|{A} ^have {first} {color} {members} and {second} {color2} (ones|{members})|{A} ^have {first} {members} [and {x} {item9s}]. <gains A second member>|{A} ^bring {first} {members} and {B} ^bring {second}. they ^(pool|combine) them|there ^are {first} {members} in one {container} and {second} in another`,
  },
  {
    id: 'remainder',
    formula: 'first-second',
    facts: `{A} ^(have|buy|make|collect) {first} {members} [and {x} {item9s}](. <loses A second member>|, but {second} [of them] ^are {flaw} and had to go|. {A} ^(keep|set aside|hold back) {second} [for later]|. {A} has already (dealt with|finished|used|packed) {second} [of them]| and ^<lose> {second} {members} [and {y} {item9s}])|{A} ^<lose> {second} of {A.his} {first} {members}|out of {first} {members}, {second} ^are (already gone|removed|not needed)`,
  },
  {
    id: 'equal-groups',
    formula: 'first*second',
    facts: `{A} ^(have|buy|order|open|get) {first} {containers} (of {second} {members} [each]|of {members} with {second} in each|of {members}. each {container} ^(hold|have) {second})|{A} ^<gain> {second} {members} <per period> for {first} {periods}|{first} {recipients} each ^(give|bring) {A.him} {second} {members}|{members} come {second} to a {container} and {A} ^(have|buy) {first} {containers}`,
  },
];

const THE_RESULT = '(them|them all|the {members}|what {A} has [now]|the lot)';

const SECOND_STEPS: SecondStep[] = [
  {
    id: 'grouped',
    questions: {
      'amount/third': `({A} ^(put|pack|arrange|store) ${THE_RESULT} (in {groups} of {third}|{third} to a {group}|in {groups} with {third} in each)|each {group} (holds|takes|fits) {third} [{members}]|{third} [{members}] go (in|on) each {group}). how many {groups} (^do {A} (need|use|fill)|can {A} (make|fill)|will there be)|{A} ^(use|eat|finish|sell|go through) {third} [{members}] <per period2>. how many {period2s} (will (they|the {members}) last|will it take)`,
      'ceil(amount/third)':
        '(each|a) {group} (holds|takes|fits) (at most|up to|no more than) {third}. how many {groups} (are needed|does {A} need) (for all of them|at least|to fit them all)',
    },
  },
  {
    id: 'shared',
    questions: {
      'amount/third': `{A} ^(share|divide|split|spread|deal) ${THE_RESULT} <evenly> (among {third} {recipient2s}. how many (does each [{recipient2}] get|each)|(into|over|between) {third} {groups}. how many (are|go) (in|on) each [{group}])|{A} ^want (them|the {members}) to last {third} {period2s}. how many can {A} use <per period2>`,
    },
  },
  {
    id: 'valued',
    questions: {
      'amount*third': `({A} ^sell ${THE_RESULT} (for|at) \${third} each|each [{member}|one] (sells for|is worth|brings in) \${third}). <howMuch> (^do {A} (make|earn|get)|are they worth) [<total>]|each [{member}|one] (takes {third} minutes [to (clean|finish|wrap|check)]. how (long|many minutes) will (it|they) take|weighs {third} (grams|pounds|ounces). (how much do they weigh|<find> the total weight)|(is worth|scores|earns) {third} points. how many points (is that|does {A} get)|(has|needs) {third} {item2s}. how many {item2s} (is that|are there|are needed) [<total>])`,
    },
  },
  {
    id: 'averaged',
    questions: {
      'third/amount': `(${THE_RESULT} (cost|sell for|are worth)|together they (cost|are worth)) \${third} <total>. how much (is each [one|{member}]|is that per {member})|{A} ^spread {third} {item2s} <evenly> over ${THE_RESULT}. how many {item2s} (per {member}|does each {member} get)`,
    },
  },
  {
    id: 'changed',
    questions: {
      'amount-third':
        '<loses A third member>. <askLeft A member>|{B} ^have {third} {members}. how many more {members} does {A} have [now] than {B}',
      'amount+third':
        '<gains A third member>. <askNow A member>|{B} has {third} more {members} than {A} does now. how many does {B} have',
      'third-amount':
        '{A} ^(need|want) {third} {members} [<total>]. how many more ^do {A} need|{B} ^have {third} {members}. how many (more {members} does {B} have than {A}|<fewer> {members} does {A} have than {B}) [now]',
    },
  },
];

function createTwoStepStory(firstStep: FirstStep, secondStep: SecondStep): Story {
  const isTotal = ['averaged', 'changed'].includes(secondStep.id);
  return {
    id: `${firstStep.id}-${secondStep.id}`,
    weight: 5,
    variables: {
      first: 'factor',
      second: 'factor',
      third: isTotal ? 'count' : 'small',
      amount: `=${firstStep.formula}`,
    },
    facts: [firstStep.facts],
    distractors:
      '<aside>|{A}, who is {y} years old, (loves|likes) {hobby}|the {business}, which opened in (1962|1985|1999|2008|2019), is nearby',
    questions: secondStep.questions,
  };
}

export const TWO_STEP_STORIES: Story[] = [
  ...FIRST_STEPS.flatMap((firstStep) =>
    SECOND_STEPS.map((secondStep) => createTwoStepStory(firstStep, secondStep)),
  ),
  {
    id: 'shared-among-two-kinds',
    weight: 4,
    words: {
      'kind sibling':
        'boy/girl, adult/child, teacher/student, cousin/friend, brother/sister, cat/dog, coach/player',
    },
    isUnordered: true,
    variables: { first: 'small', second: 'small', each: 'factor', total: '=(first+second)*each' },
    facts: [
      'there ^are {first} {kinds} and {second} {siblings}|{A} ^(have|invite) {first} {kinds} and {second} {siblings}',
      '{A} ^(share|divide|hand out) {total} {items} <evenly> [among them]|(each [of them]|everyone) ^(get|need|bring|eat) {each} {items}',
    ],
    questions: {
      each: 'how many [{items}] (does each [one] get|each)',
      total: 'how many {items} (is that|are needed|^do {A} need) [<total>]',
    },
  },
  {
    id: 'combined-rate',
    weight: 4,
    variables: {
      first: 'small',
      second: 'small',
      duration: 'factor',
      total: '=(first+second)*duration',
    },
    facts: [
      '(each|every) day {A} ^{act} {first} {works} in the morning and {second} [{works}] in the (afternoon|evening)|{A} ^{act} {first} {works} a day and {B} ^{act} {second}',
    ],
    questions: {
      total: 'how many {works} (is that|are ^^{act}) in {duration} days',
      duration: 'how many days (will it take|are needed) to {act} {total} [{works}]',
    },
  },
  {
    id: 'product-versus-factor',
    weight: 4,
    variables: { low: 'factor', times: '2..9' },
    facts: [
      '{B} ^(have|{act}) {low} {works}',
      '{A} ^(have|{act}) {times} times as many [{works}] [as {B}]',
    ],
    questions: {
      'low*times-low':
        'how many (more [{works}] (is that|does {A} have) than {B}|<fewer> [{works}] does {B} have than {A})',
      'low*times+low': 'how many {works} (is that|do they have) (<total>|together)',
    },
  },
  {
    id: 'unknown-middle-change',
    words: { fate: 'lose, sell, give away, eat, use, donate, throw away' },
    weight: 8,
    variables: { start: 'count', known: 'count', final: 'count' },
    facts: ['<ownsInitially A start item>|{A} ^have {start} {items} and {x} {item9s}'],
    questions: {
      'start+known-final':
        '({A} ^<gain> {known} more and [then] ^<lose> some|{A} ^<lose> some [{items}] and [then] ^<gain> {known} [new ones|more]). <ownsFinally A final item>. <askLost A item>',
      'start-known-final':
        '({A} ^{fate} {known} [{items}] {later} and some {time}|{A} ^{fate} some {time} and {known} {later}). <ownsFinally A final item>. how many [{items}] did {A} {fate} {time}|{A} ^give {known} to {B.him} and some to {C.him}. <ownsFinally A final item>. how many did {C} get',
      'final-start+known':
        '({A} ^<lose> {known} [{items}] and [then] ^<gain> some more|{A} ^<gain> some more and [then] ^<lose> {known}). <ownsMore A final item>. <askGained A item>',
      'final-start-known':
        '{B} ^give {A.him} {known} and {C} ^give {A.him} some more. <ownsMore A final item>. how many did {C} give {A.him}',
    },
  },
  {
    id: 'both-kinds-changed',
    weight: 8,
    variables: {
      first: 'count',
      second: 'count',
      firstChange: 'count',
      secondChange: 'count',
      firstKept: '=first-firstChange',
      secondKept: '=second-secondChange',
    },
    facts: [
      '{A} ^have ({first} {items} and {second} {item2s}|{second} {item2s} and {first} {items})',
    ],
    questions: {
      'first-firstChange':
        '{A} ^<lose> ({firstChange} {items} and [^<gain>] {secondChange} {item2s}|{secondChange} {item2s} and {firstChange} {items}). how many {items} (does {A} have (left|now)|are left)|{A} ^<gain> {secondChange} {item2s} and ^<lose> {firstChange} {items}. how many {items} does {A} have now',
      'first+firstChange':
        '{A} ^<gain> ({firstChange} [more] {items} and [^<lose>] {secondChange} {item2s}|{secondChange} {item2s} and {firstChange} {items}). how many {items} does {A} have now|{A} ^<lose> {secondChange} {item2s} and ^<gain> {firstChange} {items}. how many {items} does {A} have now',
      'first-firstChange-second':
        '{A} ^<lose> {firstChange} {items}. how many more {items} than {item2s} does {A} have (now|left)',
      'first-(second-secondChange)':
        '{A} ^<lose> {secondChange} {item2s}. how many more {items} than {item2s} does {A} have (now|left)',
      'first-(second+secondChange)':
        '{A} ^<gain> {secondChange} more {item2s}. how many more {items} than {item2s} does {A} have [now]',
      'first-firstChange+second-secondChange':
        '{A} ^<lose> {firstChange} {items} and {secondChange} {item2s}. how many ({items} and {item2s}|things) does {A} have left <total>',
    },
  },
  {
    id: 'rest-takes-time',
    weight: 2,
    variables: { done: 'factor', missing: 'factor', total: '=done+missing', each: 'small' },
    facts: [
      '{A} (has ^^{act}|^{act}) {done} (of|out of) [the] {total} {works}',
      'each [one] takes {each} minutes',
    ],
    questions: { 'missing*each': 'how long will (the (rest|others) take|it take to finish)' },
  },
];
