import type { Story } from '../story';

export const COMBINE_STORIES: Story[] = [
  {
    id: 'two-people',
    weight: 7,
    isUnordered: true,
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '{A} ^{act} {first} {works} [{time}]',
      '{B} ^{act} {second} [{works}]',
      '[(together|between them|<total>) {A} and {B} ^{act} {total} {works}|{A} and {B} ^{act} [a total of] {total} {works} [<total>]]',
    ],
    distractors:
      '({A}|{B}|{C}) [also] ^{act2} {x} {work2s}|{A} ^{act2} {x} {work2s} and {B} ^{act2} {y}|<aside>',
    questions: {
      total:
        'how many {works} (^do (they|{A} and {B}|both) {act} [<total>|together]|^are ^^{act} [<total>])|<find> the total [number of {works}]',
      'first-second':
        'how many more {works} ^do {A} {act} than {B}|how many <fewer> {works} ^do {B} {act} than {A}|how many more [{works}] (must|should) {B} {act} to (match|catch up with|tie) {A.him}',
      'second-first':
        'how many more {works} ^do {B} {act} than {A}|how many <fewer> {works} ^do {A} {act} than {B}',
      first: 'how many {works} ^do {A} {act}',
      second: 'how many [{works}] ^do {B} {act}',
    },
  },
  {
    id: 'three-owners',
    weight: 5,
    isUnordered: true,
    variables: { first: 'count', second: 'count', third: 'count' },
    facts: [
      '{A} ^have {first} {items}',
      '{B} ^have {second} {items}',
      '[{C} ^have {third} {items}]',
    ],
    distractors: '({A}|{B}|{D}) [also] ^have {x} {item9s}|<aside>',
    questions: {
      'first+second+third':
        'how many {items} ^do (they|they all|the three of them) have [<total>|together]|how many {items} are there <total>',
      'first+second': 'how many {items} ^do {A} and {B} have [<total>|together]',
      'second+third': 'how many {items} ^do {B} and {C} have [<total>|together]',
      'first-second':
        'how many (more {items} ^do {A} have than {B}|<fewer> {items} ^do {B} have than {A})',
      'second-first':
        'how many (more {items} ^do {B} have than {A}|<fewer> {items} ^do {A} have than {B})',
      'third-first':
        'how many (more {items} ^do {C} have than {A}|<fewer> {items} ^do {A} have than {C})',
    },
  },
  {
    id: 'two-owners',
    weight: 3,
    isUnordered: true,
    variables: { first: 'count', second: 'count' },
    facts: ['<owns A first item>', '(<owns B second item>|{B} ^have {second})'],
    distractors: '({A}|{B}|{D}) [also] ^have {x} {item9s}|<aside>',
    questions: {
      'first+second':
        'how many {items} ^do (they|both of them|the two) have [<total>|together|between them]|how many {items} (are there|is that) <total>',
    },
  },
  {
    id: 'two-times',
    weight: 7,
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '({A}|{A}|a {business}) ^{act} {first?} {works} {time} and {second?} [more] [{works}] {later}|{time} {A} ^{act} {first?} {works}. {later} {A} ^{act} {second?} [more] [{works}]|{A} ^{act} {second?} {works} {later} and {first?} [{works}] {time}|{A} ^{act} {first} {works} and {x} {work2s} {time} and {second} {works} [and {y} {work2s}] {later}',
      '[{A} ^{act} {total} {works} <total>|that ^make [a total of] {total} [{works}]]',
    ],
    distractors: '({A}|{D}) ^{act2} {x} {work2s} [{time}]|<aside>',
    questions: {
      total:
        'how many {works} (^do {A} {act}|^are ^^{act}|has {A} ^^{act}) [<total>]|<find> the total number of {works}',
      'first-second':
        'how many (more {works} ^do {A} {act} {time} than {later}|<fewer> {works} ^do {A} {act} {later} than {time})',
      'second-first':
        'how many (more {works} ^do {A} {act} {later} than {time}|<fewer> {works} ^do {A} {act} {time} than {later})',
      second: 'how many {works} ^do {A} {act} {later}',
      first: 'how many {works} ^do {A} {act} {time}',
    },
  },
  {
    id: 'three-days',
    weight: 4,
    variables: { first: 'count', second: 'count', third: 'count', total: '=first+second+third' },
    facts: [
      '{A} ^{act} {first} {works} on {weekday}, {second} [{works}] on {weekday2}[,] and ({third} [{works}]|the rest|some more) on {weekday3}|on {weekday} {A} ^{act} {first} {works}. on {weekday2} {A} ^{act} {second} [{works}]. on {weekday3} {A} ^{act} {third?} [{works}]',
      '[{A} ^{act} {total} {works} <total>]',
    ],
    questions: {
      total: 'how many {works} ^do {A} {act} [<total>|over the three days]',
      third: 'how many {works} ^do {A} {act} on {weekday3}',
      'first+second': 'how many {works} ^do {A} {act} on {weekday} and {weekday2}',
      'first+third': 'how many {works} ^do {A} {act} on {weekday} and {weekday3}',
      'first-third': 'how many more {works} ^do {A} {act} on {weekday} than on {weekday3}',
      'second-first': 'how many more {works} ^do {A} {act} on {weekday2} than on {weekday}',
      'second-third': 'how many <fewer> {works} ^do {A} {act} on {weekday3} than on {weekday2}',
    },
  },
  {
    id: 'two-kinds',
    weight: 6,
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '({A} ^(have|buy|find|pick|collect)|there ^are|a {container} ^(hold|contain)|a {business} ^(have|sell|order)) ({first} {color} {items} and {second} {color2} ({items}|ones)|{first} {color} and {second} {color2} {items}|{total} {items}. ({first} [of them|of the {items}] ^are {color} and the (rest|others) ^are {color2}|{second} ^are {color2} and the (rest|remaining ones) ^are {color})|{total} {color} and {color2} {items}. ({first} ^are {color}|{second} [of them] ^are {color2}))',
    ],
    distractors: 'there ^are [also] {x} {color} {item9s}|{D} ^have {x} {item9s}|<aside>',
    questions: {
      total:
        'how many {items} (^are there|^do {A} have|is that) [<total>]|<find> the total number of {items}',
      second: 'how many ({color2} {items} ^are there|[{items}|of them] ^are {color2})',
      first: 'how many ({color} {items} ^are there|[{items}|of them] ^are {color})',
      'first-second':
        'how many more {color} {items} than {color2} ({items}|ones) ^are there|how many more [{items}] ^are {color} than {color2}',
      'second-first':
        'how many (more {color2} {items} ^are there than {color}|<fewer> {color} {items} ^are there than {color2}) [ones|{items}]',
    },
  },
  {
    id: 'three-kinds',
    weight: 3,
    variables: { first: 'count', second: 'count', third: 'count', total: '=first+second+third' },
    facts: [
      '({A} ^(have|buy|use)|there ^are|a {container} ^(hold|contain)) ({first} {color} {items}, {second} {color2} {items}[,] and {third} {color3} {items}|{first} {color}, {second} {color2} and {third} {color3} {items}|{total} {items}. {first} ^are {color}, {second} ^are {color2} and the rest ^are {color3})',
    ],
    questions: {
      total: 'how many {items} (^are there|^do {A} have) [<total>]',
      third: 'how many ({color3} {items} ^are there|[{items}] ^are {color3})',
      'first+third':
        'how many ({color} and {color3} {items} ^are there|{items} ^are (not {color2}|{color} or {color3}))',
      'second-third': 'how many more {color2} {items} than {color3} {items} ^are there',
    },
  },
  {
    id: 'different-items',
    weight: 5,
    variables: { first: 'count', second: 'count', third: 'count' },
    facts: [
      '({A} ^(have|buy|find|sell|collect|make|order)|there ^are|a {business} ^(have|sell|order)) {first} {items}(, {second} {item2s}[,] and {third} {item3s}| and {second} {item2s})',
    ],
    questions: {
      'first+second': 'how many {items} and {item2s} (^are there|^do {A} have|is that) [<total>]',
      'first+second+third':
        'how many (items|things|pieces|objects) (^are there|^do {A} have|is that) [<total>]',
      'first-second':
        'how many (more {items} than {item2s}|<fewer> {item2s} than {items}) (^are there|^do {A} have)|how many more {items} ^do {A} have than {item2s}',
      'second-first':
        'how many (more {item2s} than {items}|<fewer> {items} than {item2s}) (^are there|^do {A} have)|how many more {item2s} ^are there than {items}',
      'third-second': 'how many more {item3s} than {item2s} (^are there|^do {A} have)',
      'first-third': 'how many more {items} than {item3s} (^are there|^do {A} have)',
      'second+third': 'how many {item2s} and {item3s} (^are there|^do {A} have) [<total>]',
    },
  },
  {
    id: 'categories',
    weight: 5,
    words: {
      'kind sibling category':
        'boy/girl/student, girl/boy/child, man/woman/person, adult/child/person, cat/dog/pet, cow/goat/animal, duck/goose/bird, rose/tulip/flower, oak/pine/tree, car/truck/vehicle, apple/pear/fruit, teacher/student/person, carrot/onion/vegetable, novel/textbook/book, trout/salmon/fish, ant/beetle/insect, junior/senior/member, win/loss/game, shirt/sweater/item, pie/cake/dessert, chicken/pig/animal, nickel/dime/coin',
    },
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '(there ^are|a {business} ^have|{A} ^(count|see|have)) ({first} {kinds} and {second} {siblings}|{total} {categorys} [<total>]. ({first} [of them] ^are {kinds} [and the rest ^are {siblings}]|{second} [of them] ^are {siblings})) [(in|at) the {location}]|of [the] {total} {categorys}, {first} ^are {kinds}',
    ],
    questions: {
      total: 'how many {categorys} (^are there|is that) [<total>]',
      second: 'how many ({siblings} ^are there|^are {siblings}|^are not {kinds})',
      'first-second':
        'how many more {kinds} (than {siblings} ^are there|^are there than {siblings})',
      'second-first': 'how many more {siblings} (than {kinds} ^are there|^are there than {kinds})',
    },
  },
  {
    id: 'flawed-part',
    weight: 3,
    variables: { bad: 'count', good: 'count', total: '=bad+good' },
    facts: [
      '({A} ^(have|find|buy|pick|check)|a {business} ^(receive|make)|there ^are) {total} {items}(, but|.|, and) ({bad} [of them] ^are {flaw}|only {good} ^are (good|fine|usable|not {flaw}))|{A} ^(find|have|count) {good} good {items} and {bad} {flaw} ones',
    ],
    distractors: '<otherStock A item>',
    questions: {
      good: 'how many ([{items}] ^are (not {flaw}|good|fine|usable|still good)|(good|usable|undamaged) {items} ^(are there|do {A} have))',
      bad: 'how many [{items}] ^are {flaw}',
      total: 'how many {items} ^are there <total>',
    },
  },
  {
    id: 'two-places',
    weight: 3,
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '(there ^are|{A} ^(have|keep|put|find)) ({first} {items} in (the|one) {container} and {second} [{items}] in (the {container2}|another)|{total} {items} <total>. {first} [of them] ^are in the {container} and the rest ^are in the {container2})|the {container} ^(hold|have) {first} {items} and the {container2} ^(hold|have) {second}',
    ],
    distractors: 'there ^are {x} {item9s} in the {container}|<aside>',
    questions: {
      total: 'how many {items} ^are there [<total>|in both]',
      second: 'how many [{items}] ^are in the {container2}',
      'first-second': 'how many more {items} ^are in the {container} than in the {container2}',
      'second-first':
        'how many (more {items} ^are in the {container2} than in the {container}|<fewer> {items} ^are in the {container} than in the {container2})',
    },
  },
  {
    id: 'measure-parts',
    weight: 5,
    variables: { first: 'measure', second: 'measure', third: 'measure', total: '=first+second' },
    facts: [
      '({A}|a {business}) ^(use|buy|sell|need|order|make|collect) {first} {units} of {substance} {time} and {second} {units} [of {substance}] {later}',
      '[{A} [also] ^(use|buy) {third} {unit2s} of {substance2}]',
    ],
    questions: {
      total:
        '(how much {substance}|how many {units} [of {substance}]) (is that|^do {A} (use|buy|sell|need)|^be used) [<total>]',
      'first-second':
        '(how much more [{substance}]|how many more {units}) (^do {A} (use|buy|sell)|was that) {time} than {later}',
      'second-first':
        '(how much more [{substance}]|how many more {units}) ^do {A} (use|buy|sell) {later} than {time}|how much less [{substance}] ^do {A} (use|buy|sell) {time} than {later}',
    },
  },
  {
    id: 'mixture',
    weight: 4,
    words: {
      ingredient:
        'flour, sugar, milk, butter, oil, water, oats, nuts, raisins, sand, gravel, cement, red paint, white paint, peaches, cherries, cheese, beans, rice, juice',
    },
    variables: { first: 'measure', second: 'measure', third: 'measure' },
    facts: [
      '({A} ^(mix|use|buy|combine|add)|a recipe (calls for|needs|uses)|a {business} ^order) {first} {units} of {ingredient}(, {second} {units} of {ingredient2}[,] and {third} {units} of {ingredient3}| and {second} {units} of {ingredient2})',
    ],
    questions: {
      'first+second':
        '(how many {units} of|how much) {ingredient} and {ingredient2} (is that|^do {A} use|are there) [<total>]',
      'first+second+third':
        '(how many {units} [of (ingredients|material|food)]|how much) (is that|^do {A} (use|buy)|are there) <total>',
      'first-second':
        '(how much more|how many more {units} of) {ingredient} than {ingredient2} (is that|^do {A} use|is needed)',
      'second-first':
        '(how much more|how many more {units} of) {ingredient2} (than {ingredient} ^do {A} use|is there than {ingredient})',
    },
  },
  {
    id: 'legs-of-trip',
    weight: 4,
    words: { move: 'walk, run, drive, ride, hike, bike, swim, jog, fly, travel, sail, cycle' },
    variables: { first: 'measure', second: 'measure', total: '=first+second' },
    facts: [
      '{A} ^{move} {first} {distances} ({time}|to the {location}) and [then] [^{move}] [another] {second} [{distances}] ({later}|to the {location2}|back home)|(the (trip|trail|race|route|flight|journey|course) ^be|{A} ^(need|have|plan) to {move}) {total} {distances}. {A} (has [already] ^^{move}|^{move}) {first} [{distances}] [so far]',
    ],
    questions: {
      total: '(how far|how many {distances}) ^do {A} {move} [<total>]|<find> the total distance',
      second:
        '(how much (farther|further)|how many more {distances}) (does {A} (have|need) to (go|{move})|to go)|(how far is|how many {distances} are) left',
    },
  },
];
