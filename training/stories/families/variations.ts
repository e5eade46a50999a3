import type { Story } from '../story';

/** Three or four numbers, and questions that each need a different few of them. */
export const VARIATION_STORIES: Story[] = [
  {
    id: 'paid-per-task',
    weight: 7,
    isUnordered: true,
    variables: { first: 'factor', second: 'factor', each: 'price' },
    facts: [
      '{A} ^{act} {first} {works} {time} and {second} [{works}] {later}',
      '{A} ^(charge|get|earn|be paid) ${each} (a|per|for each|for every) {work}',
    ],
    questions: {
      '(first+second)*each': '<howMuch> ^do {A} (earn|make|get) [<total>]',
      '(second-first)*each': 'how much more [money] ^do {A} (earn|make) {later} than {time}',
      '(first-second)*each':
        'how much (more [money] ^do {A} (earn|make) {time} than {later}|less ^do {A} (earn|make) {later} than {time})',
      'first*each': '<howMuch> ^do {A} (earn|make) {time}',
      'second*each': '<howMuch> ^do {A} (earn|make) {later}',
      'first+second': 'how many {works} ^do {A} {act} [<total>]',
      'first-second': 'how many more {works} ^do {A} {act} {time} than {later}',
    },
  },
  {
    id: 'cost-per-turn',
    weight: 4,
    words: {
      attraction:
        'big wheel, slide, carousel, train, maze, claw machine, go-karts, swings, arcade game, boats',
      fare: 'ticket, token, coin, point, dollar',
    },
    isUnordered: true,
    variables: { first: 'small', second: 'small', each: 'small', start: 'count' },
    facts: [
      '{A} ^(ride|go on|play|try) the {attraction} {first} times and the {attraction2} {second} times',
      'each (ride|turn|go|game) ^(cost|take) {each} {fares}',
      '[[{A} ^start with {start} {fares}]]',
    ],
    questions: {
      '(first+second)*each': 'how many {fares} ^do {A} (use|spend|need) [<total>]',
      'first*each': 'how many {fares} ^do {A} (use|spend) on the {attraction}',
      'first+second': 'how many (rides|turns|times) (is that|^do {A} (take|go)) <total>',
      'start-(first+second)*each': 'how many {fares} (are left|does {A} have left)',
    },
  },
  {
    id: 'exchange',
    weight: 4,
    variables: { start: 'count', given: 'count', received: 'count', other: 'count' },
    facts: ['{A} ^have {start} {items} [and {other} {item2s}]'],
    questions: {
      'start-given':
        '{A} ^(give {given} [{items}] to {B.him} and {B} ^give {A.him} {received} {item2s} [in return]|trade {given} [of them|{items}] for {received} {item2s}). how many {items} does {A} have [now|left]',
      'other+received':
        '{A} ^(give {given} {items} to {B.him} and {B} ^give {A.him} {received} {item2s} [in return]|trade {given} {items} for {received} {item2s}). how many {item2s} does {A} have [now]',
      'start-given+received':
        '{A} ^give {given} [{items}] to {B.him} and [later] {B} ^give ({A.him} {received} [{items}] [back]|back {received}). how many {items} does {A} have [now]',
    },
  },
  {
    id: 'later-event-ignored',
    weight: 6,
    variables: { first: 'count', second: 'count', gone: 'count' },
    words: { verb: 'sell, make, buy, bake, collect, invite, pick, order, plant, catch' },
    facts: [
      '{A} ^{verb} ({first} {color} {items} and {second} {color2} {items}|{first} {items} {time} and {second} {later})',
      '(later|then|afterwards) {gone} [of them|{items}] (were (returned|lost|eaten|thrown away|given away)|went missing|broke|did not last)',
    ],
    questions: {
      'first+second': 'how many {items} (did {A} {verb}|were ^^{verb}) [<total>]',
      'first+second-gone': 'how many {items} (are left|remain|does {A} still have)',
    },
  },
  {
    id: 'times-as-old',
    weight: 2,
    variables: { low: '2..20', times: '2..7', high: '=low*times' },
    facts: [
      '{B} is {low} [years old]|{A} is {high} [years old]',
      '{A} is {times} times (as old [as {B}]|{B.s} age)',
    ],
    isUnordered: true,
    questions: {
      high: 'how old is {A}',
      low: 'how old is {B}',
      'high-low': 'how (much|many years) older is {A} [than {B}]',
    },
  },
  {
    id: 'two-rates-two-counts',
    weight: 6,
    variables: {
      first: 'small',
      firstSize: 'factor',
      firstTotal: '=first*firstSize',
      second: 'small',
      secondSize: 'factor',
      secondTotal: '=second*secondSize',
    },
    facts: [
      '({A} ^have|there ^are) {first} {groups} and {second} {group2s}',
      '(each {group} ^(have|hold) {firstSize} {items} [and each {group2} ^(have|hold) {secondSize} [{items}]]|each {group2} ^(have|hold) {secondSize} {items}|the {groups} hold {firstTotal} {items} <total>, the same number in each)',
    ],
    questions: {
      firstTotal: 'how many {items} ^are in [all] the {groups}',
      secondTotal: 'how many {items} ^are in [all] the {group2s}',
      'firstTotal+secondTotal': 'how many {items} ^are there <total>',
      'firstSize-secondSize': 'how many more {items} ^do a {group} (have|hold) than a {group2}',
      'first-second': 'how many more {groups} than {group2s} ^are there',
      firstSize: 'how many {items} ^are in each {group}',
    },
  },
  {
    id: 'packed-with-leftover-aside',
    weight: 3,
    variables: { groupCount: 'factor', size: 'small', total: '=groupCount*size' },
    facts: [
      '{A} ^(put|stack|pack|arrange) {total} {members} [and {x} {item9s}] (on|in|into) {groups}, ({size} to a {group}|{size} (per|in each|on each) {group}|{size} at a time)[, and ^have {y} {item8s} left over]',
    ],
    questions: { groupCount: 'how many {groups} ^do {A} (fill|use|need)' },
  },
  {
    id: 'activity-split',
    weight: 4,
    variables: { first: 'factor', second: 'factor', duration: 'small' },
    facts: [
      '{A} ^spend {first} (hours|minutes) {hobby} and {second} [hours|minutes] {hobby2} <per period>',
    ],
    questions: {
      'first*duration': 'how (long|much time) does {A} spend {hobby} in {duration} {periods}',
      'second*duration': 'how (long|much time) does {A} spend {hobby2} in {duration} {periods}',
      '(first+second)*duration':
        'how (long|much time) does {A} spend on both in {duration} {periods}',
      '(first-second)*duration':
        'how much (longer|more time) does {A} spend {hobby} than {hobby2} in {duration} {periods}',
      'first-second':
        'how much (longer|more time) does {A} spend {hobby} than {hobby2} [<per period>]',
    },
  },
  {
    id: 'parts-of-a-book',
    weight: 4,
    words: {
      'whole section piece':
        'book/chapter/page, album/disc/song, course/unit/lesson, trail/stage/mile, show/act/minute, train/car/seat, building/floor/room',
    },
    variables: { first: 'count', second: 'count', third: 'count', total: '=first+second' },
    facts: [
      '[a {whole} has (3|three|4|several) {sections}]',
      'the first {section} (is|has) {first} {pieces} [long]',
      '[the second {section} (is|has) {second} {pieces} [long]]',
      '[the third {section} (is|has) {third} {pieces} [long]]',
      '[the first two {sections} (have|come to) {total} {pieces} [<total>]]',
    ],
    questions: {
      'first-second': 'how many more {pieces} does the first {section} have than the second',
      'third-second': 'how many more {pieces} does the third {section} have than the second',
      second: 'how many {pieces} (are in|does) the second {section} [have]',
      'first+third': 'how many {pieces} do the first and third {sections} have [together]',
    },
  },
  {
    id: 'people-present-and-absent',
    weight: 3,
    variables: { coming: 'small', absent: 'small', invited: '=coming+absent', each: 'small' },
    facts: [
      '{A} ^(invite|expect) {invited} {recipients}',
      '{absent} [of them] (did not (come|show up)|cancelled|could not make it|were sick)',
      'each (one|{recipient}) (who came|there) ^(get|eat|bring) {each} {items}',
    ],
    questions: {
      'coming*each': 'how many {items} (is that|were (needed|used)) [<total>]',
      coming: 'how many {recipients} (came|showed up|were there)',
    },
  },
];
