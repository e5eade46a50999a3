import type { Story } from '../story';

const WHOLES = {
  whole:
    'pizza, cake, pie, wall, fence, book, garden, job, tank, bottle, field, project, loaf, puzzle',
};

export const PORTION_STORIES: Story[] = [
  {
    id: 'parts-of-a-whole',
    weight: 4,
    words: { ...WHOLES, consume: 'eat, finish, paint, use, take, complete, fill' },
    variables: { first: 'portion', second: 'portion' },
    facts: [
      '{A} ^{consume} {first} of (a|the) {whole} ({time} and {second} [of it|of the {whole}] {later}|and {B} ^{consume} {second} [of it|of the {whole}])',
    ],
    questions: {
      'first+second':
        '(how much|what (fraction|part|portion)) [of the {whole}] (^be ^^{consume}|^do (they|{A}) {consume}) [<total>]',
      '1-first-second': '(how much|what (fraction|part)) of the {whole} (is left|remains)',
      'abs(first-second)': '<find> the difference [between the two (amounts|parts)]',
    },
  },
  {
    id: 'portion-used',
    weight: 2,
    words: WHOLES,
    variables: { used: 'portion', final: 'portion', start: '=used+final' },
    facts: [
      '({A} ^have|there ^be) {start} of a {whole} [left]',
      '({A}|{B}) ^(eat|use|take|give away|finish) {used} of (a|the) {whole}',
    ],
    questions: {
      final: '(how much|what (fraction|part)) [of (a|the) {whole}] (is left [over]|remains) [now]',
    },
  },
  {
    id: 'portion-of-group',
    weight: 2,
    words: {
      activity:
        'play soccer, walk to school, take the bus, have a pet, wear glasses, play the piano, speak French, work from home, chose pizza, are in the choir, are beginners',
    },
    variables: { first: 'portion', second: 'portion' },
    facts: [
      '{first} of the {persons} {activity} and [another] {second} [of the {persons}] {activity2}',
    ],
    questions: {
      'first+second':
        'what (fraction|part|share) of the {persons} [either] {activity} or {activity2}',
      'first-second':
        'how much (larger|greater|more) is the (fraction|share) that {activity} than the (fraction|share) that {activity2}',
    },
  },
  {
    id: 'portion-of-measure',
    weight: 3,
    variables: { share: 'portion', total: 'measure', part: '=total*share' },
    facts: [
      '{A} ^(have|buy) {total} {units} of {substance} and ^(use|sell|give away) {share} of (it|that)|{A} ^(use|sell) {part} {units} of {substance}, which ^be {share} of (what {A} had|the total|{A.his} supply)',
    ],
    questions: {
      part: '(how much|how many {units}) ^do {A} (use|sell|give away)',
      'total-part': '(how much|how many {units}) (is left|remains)',
      total: '(how much|how many {units}) did {A} have [<initially>]',
    },
  },
  {
    id: 'portion-of-money',
    weight: 3,
    variables: { share: 'fraction', total: '60..4200/60', part: '=total*share' },
    facts: [
      '{A} ^(have|earn|make|get) ${total} and ^spend {share} of it [on {expense}]|{A} ^spend ${part} [on {expense}](, which|. that) ^be {share} of {A.his} (money|pay|savings|budget)',
    ],
    questions: {
      part: '<howMuch> ^do {A} spend',
      'total-part': '<howMuch> (is left|^do {A} have left)',
      total: '<howMuch> did {A} (have|earn) [<initially>]',
    },
  },
  {
    id: 'half-gone',
    weight: 3,
    variables: {
      half: 'count',
      start: '=half*2',
      other: 'count',
      raised: '=start/2+other',
      lowered: '=start/2-other',
    },
    identities: ['half = start/2'],
    facts: [
      '<ownsInitially A start item>',
      '{A} ^(sell|give away|lose|use|eat) half (of them|[of] {A.his} {items}|[of] the {items})',
    ],
    questions: {
      half: '<askLeft A item>',
      raised: '{A} [then] ^<gain> {other} more. <askNow A item>',
      lowered: '{A} [then] ^<lose> {other} more. <askLeft A item>',
      start:
        '({A} [then] ^<gain> {other} more and now has {raised}|{A} [then] ^<lose> {other} more and has {lowered} left|{A} has {half} left). <askInitial A item>',
    },
  },
  {
    id: 'percent-of-group',
    weight: 3,
    words: {
      activity:
        'passed, were absent, voted, signed up, play a sport, said yes, arrived late, own a car, are new',
    },
    variables: { rate: 'percent', total: '20..800/20', part: '=total*rate' },
    facts: [
      '(there ^are|a {business} ^have) {total} {persons}(.| and) {rate} [of them|of the {persons}] {activity}|{part} {persons} {activity}(, which|. this) ^be {rate} of (all the {persons}|the total)',
    ],
    questions: {
      part: 'how many [{persons}] {activity}',
      'total-part': "how many [{persons}] (did not|didn't|are the rest)",
      total: 'how many {persons} ^are there [<total>]',
    },
  },
  {
    id: 'percent-from-parts',
    weight: 2,
    variables: { first: 'factor', second: 'factor', third: 'factor' },
    facts: ['({A} ^have|there ^are|a {container} ^hold) {first} {color} {items}'],
    questions: {
      'first/(first+second)*100':
        'the other {second} ^are {color2}. what (percent|percentage) [of the {items}] ^are {color}',
      'second/(first+second)*100':
        'there ^are also {second} {color2} {items}. what (percent|percentage) [of the {items}] ^are {color2}',
      'third/(first+second+third)*100':
        'there ^are {second} {color2} {items} and {third} {color3} {items}. what (percent|percentage) [of the {items}] ^are {color3}',
      'first/(first+second)':
        'the other {second} ^are {color2}. (what fraction [of the {items}] ^are|<find> the (probability|chance) of picking one that is) {color}',
    },
  },
  {
    id: 'ratio-share',
    weight: 2,
    variables: {
      first: '1..7',
      second: '2..9',
      each: 'factor',
      firstCount: '=first*each',
      secondCount: '=second*each',
      total: '=(first+second)*each',
    },
    facts: [
      'the ratio of {items} to {item2s} is {first} to {second}|for every {first} {items} there are {second} {item2s}',
      'there are ({firstCount} {items}|{secondCount} {item2s}|{total} <total>)',
    ],
    questions: {
      secondCount: 'how many {item2s} are there',
      firstCount: 'how many {items} are there',
    },
  },
  {
    id: 'small-shares',
    weight: 4,
    variables: { people: '3..24', total: '1..12/0.5' },
    facts: [
      '{people} {recipients} (share|split|divide) {total} ({units} of {substance}|pizzas|cakes|pies) <evenly>|{A} ^(divide|pour|split|share) {total} {units} of {substance} <evenly> (among {people} {recipients}|into {people} {containers})',
    ],
    questions: {
      'total/people':
        'how much (^do each [one] (get|hold)|each|is in each|goes to each)|<find> (each share|the amount in each)',
    },
  },
  {
    id: 'servings',
    weight: 3,
    words: { vessel: 'serving, glass, bottle, bag, jar, portion, batch, scoop, dose, can' },
    isUnordered: true,
    variables: { each: 'measure', itemCount: 'factor', total: '=each*itemCount' },
    facts: [
      '[(each|a|one) {vessel} (holds|is|takes|contains|weighs) {each} {units}]',
      '[{A} ^have {total} {units} of {substance}]',
      '[{A} ^(fill|make|have) {itemCount} {vessels}]',
    ],
    questions: {
      itemCount: 'how many {vessels} (can {A} (fill|make|get)|is that|are there)',
      total: '(how many {units}|how much {substance}) (is that|^do {A} (have|need)) [<total>]',
      each: '(how many {units}|how much) (is in|goes in|^be) each {vessel}',
    },
  },
];
