import type { Story } from '../story';

const ADDENDS = { first: 'count', second: 'count', third: 'count', fourth: 'count' };
const MEASURED_ADDENDS = {
  first: 'measure',
  second: 'measure',
  third: 'measure',
  fourth: 'measure',
};
const SUM = 'first+second+third+fourth';
const OPTIONAL_ADDENDS = ['third', 'fourth'];
const OCCASIONS = {
  occasion: `today, yesterday, on Monday, on Wednesday, on Sunday, this morning, last night, last week,
    this year, last year, in the afternoon, at lunch, before school, in the first half, in January,
    during the holidays, at the park, at home, online, at the door, before the break, on the way back,
    for the party, from a neighbor, in the first round, while it rained, earlier, after that`,
};
const BASKET = {
  variables: {
    quantity: 'small',
    price: 'price',
    otherQuantity: 'small',
    otherPrice: 'price',
    first: 'price',
    second: 'price',
    third: 'price',
  },
  optionalTerms: ['quantity', 'otherQuantity', 'first', 'second', 'third'],
  words: {
    category:
      'toys, games, clothes, food, supplies, gifts, these things, everything, the purchases, equipment, fruit, books',
  },
  facts: [
    '[{A} ^<buy> {quantity} ({products}|{containers} of {items}) (for|at) ${price} <each>|{A} ^(spend|pay) ${price} (each|apiece) (on|for) {quantity} {products}]',
    '[[{A} ^<buy> {otherQuantity} {product2s} (for|at) ${otherPrice} <each>]]',
    '{A} ^<buy> (a {product3} (for|that cost|which was|costing) ${first}[, a {product4} for ${second}][,] and (a {product5} for ${third}|^(spend|pay) ${third} (on|for) {expense})|a ${first} {product3} and a ${second} {product4})|{A} [also] ^(<buy>|rent) a {product3} for ${first}|{A} ^(pay|spend) ${first} (for|on) {expense2}[, ${second} (for|on) {expense3}][,] and ${third} (for|on) {expense}|a {product3} ^cost ${first}, a {product4} ^cost ${second} and a {product5} ^cost ${third}. {A} ^buy one of each|',
  ],
};
const BASKET_COST = '0+quantity*price+otherQuantity*otherPrice+first+second+third';

/** Totals of two to five parts, and the part that is missing from a total. */
export const SUM_STORIES: Story[] = [
  {
    id: 'sum-over-people',
    weight: 10,
    isUnordered: true,
    variables: ADDENDS,
    optionalTerms: OPTIONAL_ADDENDS,
    facts: [
      '{A} ^{act} {first} {works} [and {x} {work2s}]',
      '{B} ^{act} {second} {works}',
      '[{C} ^{act} {third} {works}]',
      '[[{D} ^{act} {fourth} [{works}]]]',
    ],
    distractors:
      '({B}|{C}) ^{act2} {y} {work2s}|they ^work for {y} (days|hours)|{y} of {A.s} {works} <trait>',
    questions: {
      [SUM]:
        'how many {works} (^do they {act}|^are ^^{act}|is that|do they have) [<total>|together]|[<total>,] how many {works} ^do they {act}',
    },
  },
  {
    id: 'sum-over-occasions',
    weight: 12,
    words: OCCASIONS,
    variables: ADDENDS,
    optionalTerms: OPTIONAL_ADDENDS,
    facts: [
      '{A} ^{act} {first} {works} {occasion}[, (but|though) (missed|skipped|could not {act}) {x}]|{occasion}[,] {A} ^{act} {first} {works}',
      '<then> {A} ^{act} ({second} [more] {works}|another {second}) {occasion2}|{occasion2}[,] {A} ^{act} {second} [{works}]',
      '[{A} (^{act}|plans to {act}|will {act}) {third} [more] [{works}] {occasion3}]',
      '[[{occasion4} {A} ^{act} {fourth} [{works}]]]',
    ],
    questions: {
      [SUM]:
        '[<total>,] how many {works} (^do|will) {A} {act} [<total>]|how many {works} ^are ^^{act} <total>|<find> the total [number of {works}]',
    },
  },
  {
    id: 'missing-occasion',
    weight: 8,
    words: OCCASIONS,
    isUnordered: true,
    variables: { ...ADDENDS, total: '=first+second+third' },
    optionalTerms: ['third'],
    facts: [
      '{A} ^{act} (a total of {total} {works}|{total} {works} (<total>|over the (season|whole period)))|(so far|by now|<total>)[,] {A} has ^^{act} {total} {works}',
      '{A} ^{act} {first} [{works}|of them] {occasion} [and {third} {occasion3}]',
    ],
    questions: {
      second:
        'how many [{works}] ^do {A} {act} ({occasion2}|the rest of the time|before that|at other times)',
    },
  },
  {
    id: 'sum-of-measures',
    weight: 8,
    words: {
      move: 'walk, run, jog, swim, bike, drive, hike, row, ride, travel, skate',
      pastime: 'read, practice, study, play outside, exercise, swim, paint, jog, cook, garden',
    },
    variables: MEASURED_ADDENDS,
    optionalTerms: OPTIONAL_ADDENDS,
    facts: [],
    questions: {
      [SUM]: `{A} ^{move} {first} <measureIn distance> [from the {location} to the {location2}|and ^stop for a rest]. <then> {A} ^({move}|{move2}) {second} <measureIn distance> [to the {location3}] [and {third} <measureIn distance> [back]]. (how far|how many {distances}) ^do {A} ({move}|go|travel) [<total>]|{A} ^{move} {first} {distances}[, ^{move3} {third} {distances}][,] and ^{move2} {second} {distances}. (how far|how many {distances}) ^do {A} (go|cover) [<total>]|{A} ^{pastime} for {first} (hours|of an hour)[, ^{pastime3} for {third} (hours|of an hour)][,] and ^{pastime2} for {second} (hours|of an hour). (how long|how many hours) (^be {A} busy|^do that take|is that) [<total>]|{A} ^(make|prepare) a (mix|salad|batch|blend). {A} ^use {first} <measureIn unit> of {substance2}[, {third} <measureIn unit> of {substance3}][,] and {second} <measureIn unit> of {substance4}. how many {units} (of the (mix|salad|blend) ^do {A} make|^do it (weigh|come to)|^do {A} use <total>)|{A} ^(buy|weigh|have|measure) (2|two) {items}. (the first|one|1) [{item}] ^(be|weigh) {first} {units} and the (second|other) [{item}] ^(be|weigh) {second} {units}. (how many {units} [of {items}] (is that|^do {A} have)|what do (they|both|the 2 {items}) (weigh|come to) together)|{A} ^(buy|weigh|have) (3|three) {items}. they ^(are|weigh) {first}, {second} and {third} {units}. <find> the total|{first} {units} of {substance} (leaked|were used|were sold|fell|were collected) {time} and {second} {units} {later}. (how much|how many {units} of) {substance} (leaked|was that|was used) <total>`,
    },
  },
  {
    id: 'basket-total',
    weight: 14,
    ...BASKET,
    isUnordered: true,
    distractors:
      '{A} already (owns|has) {y} {products}|{A} ^(find|have) ${x} in {A.his} pocket|{A} ^(see|want) a {product9} for ${x} but did not get it|that ^be after a ${y} coupon|<aside>',
    questions: {
      [BASKET_COST]:
        '[<total>,] <howMuch> ^do {A} (spend|pay) [on {category}|at the {store}|<total>]|<find> the (total|bill|total cost)|total',
    },
  },
  {
    id: 'basket-and-budget',
    weight: 8,
    ...BASKET,
    variables: { ...BASKET.variables, budget: '20..400/5', saved: 'price' },
    questions: {
      [`budget-(${BASKET_COST})`]:
        "{A} (had|started with|went in with|has a budget of) ${budget}. (<howMuch> (is left|does {A} have left)|what's left)|{A} (paid with|gave the cashier|handed over) ${budget}. how much change [^do {A} get]",
      [`${BASKET_COST}-saved`]:
        '{A} (has saved|only has|has) ${saved}. how much more [money] does {A} need [for all of it|to pay]',
    },
  },
  {
    id: 'two-conditions',
    weight: 9,
    words: {
      'condition opposite': `arrived on time/arrived late, passed/failed, are present/are absent, are indoors/are outdoors,
      were sold/were not sold, are full/are empty, have spots/have no spots, are finished/are unfinished,
      were damaged/were spared, are taken/are free, said yes/said no, are new/are used, were won/were lost,
      are painted/are unpainted, stayed/left, are ripe/are unripe, work/do not work, were attended/were missed,
      are clean/are dirty, are wet/stayed dry, were found/are still missing, are awake/are asleep`,
    },
    variables: { first: 'count', second: 'count', total: '=first+second' },
    facts: [
      '{first} ({items}|{persons}) {condition}(, but|, while| and|. unfortunately,|. the other) {second} {opposite}|(there are|of the|out of|a {business} has|each of the) {total} ({items}|{persons})(,|.) ({first} [of them] {condition}|{second} [of them] {opposite})',
    ],
    distractors: '{y} of them <trait>|<aside>',
    questions: {
      total: '[<total>,] how many (are|were) there [<total>]|<find> the total [number]',
      second: 'how many [of them] {opposite}',
      first: 'how many [of them] {condition}',
      'first/total*100': 'what (percent|percentage) [of them] {condition}',
      'first/total': 'what fraction [of them] {condition}',
    },
  },
  {
    id: 'attendance',
    weight: 3,
    words: { meeting: 'game, lesson, class, practice, show, meeting, rehearsal, concert' },
    variables: { attended: 'count', missed: 'count', total: '=attended+missed' },
    facts: [
      'there were {total} {meetings} [this year|this season][, {y} of them (at night|away|on weekends)]',
      '{A} ((went to|attended|watched|made it to) {attended}|(missed|skipped) {missed}) [{meetings}|of them]',
    ],
    questions: {
      attended: 'how many {meetings} did {A} (go to|attend|watch) [<total>]',
      missed: 'how many {meetings} did {A} (miss|skip)',
    },
  },
  {
    id: 'shared-color',
    weight: 6,
    isUnordered: true,
    variables: ADDENDS,
    facts: [
      '{A} ^have ({first} {color} and {second} {color2}|{second} {color2} and {first} {color}) {items}',
      '{B} ^have ({third} {color} [and {fourth} {color2}]|{fourth} {color2}) {items}',
    ],
    questions: {
      'first+third': 'how many {color} {items} ^do they have [<total>|together]',
      'second+fourth': 'how many {color2} {items} ^do they have [<total>|together]',
      'first-third': 'how many more {color} {items} ^do {A} have than {B}',
      'first+second': 'how many {items} ^do {A} have [<total>]',
    },
  },
  {
    id: 'color-changed',
    weight: 4,
    variables: ADDENDS,
    facts: [
      '({A} ^have|there ^are) ({first} {color} {items} and {second} {color2} {items}|{second} {color2} and {first} {color} {items})',
    ],
    questions: {
      'first-third':
        '{A} ^(<lose>) {third} [of the] {color} (ones|{items}). how many {color} {items} (are left|does {A} have now)',
      'first+third':
        '{A} (^<gain>|will add) {third} [more] {color} (ones|{items}). how many {color} {items} (are there now|does {A} have now|will there be)',
      'first+second-third':
        '{A} ^(<lose>) {third} [of the] {color} (ones|{items}). how many {items} (are left|does {A} have now) <total>',
      'second-(first+third)':
        '{A} ^<gain> {third} more {color} (ones|{items}). how many more {color2} {items} than {color} [ones] (are there|does {A} have) [now]',
    },
  },
  {
    id: 'kinds-of-a-category',
    weight: 5,
    words: {
      'kind sibling category':
        'crow/dove/bird, sparrow/pigeon/bird, boy/girl/child, cat/dog/animal, apple/pear/fruit, car/van/vehicle, rose/daisy/flower, tea/coffee/drink, adult/kid/person, hen/duck/bird, oak/elm/tree, pen/pencil/thing, trout/bass/fish',
    },
    variables: ADDENDS,
    facts: [
      'there ^are {first} {kinds} and {second} {siblings} [(in|at) the {location}]',
      '{third} more {siblings} (came|arrived|were added|landed|joined them)',
    ],
    questions: {
      'first+second+third': 'how many {categorys} are there [now|<total>]',
      'second+third': 'how many {siblings} are there [now|<total>]',
      'second+third-first': 'how many more {siblings} than {kinds} are there [now]',
      'first-(second+third)': 'how many more {kinds} than {siblings} are there [now]',
    },
  },
  {
    id: 'still-to-go',
    weight: 7,
    isUnordered: true,
    variables: {
      first: 'count',
      second: 'count',
      third: 'count',
      missing: 'count',
      goal: '=missing+first+second+third',
    },
    identities: ['missing = goal-first-second-third'],
    optionalTerms: ['second', 'third'],
    facts: [],
    questions: {
      missing: `(the (trip|climb|route|race) is {goal} {distances}. {A} ^(drive|walk|cover|climb) {first} {distances} [and [then] {second} more]|{A} ^(drive|walk|cover|climb) {first} {distances} [before lunch and {second} after]. the (whole way|trip|summit) is {goal} {distances}). how (much (farther|further) (must {A} go|is it)|many {distances} (are left|remain|to go))|{A} ^need \${goal} for a {purchase}. {A} ^have \${first} [and ^(earn|get) \${second} [more|from {A.his} {relative}]]. how much more [money] ^do {A} need|(a tank|a {container}|the hall|the lot|the shelf) (holds|has room for|takes|seats|can fit) {goal} {units}. (it has {first} [{units}] in it|{first} are (already there|taken|filled)) [and {second} more are added]. how (much more (will fit|to fill it)|many more (can it take|are needed to fill it)|much (room|space) is left)|the team ^{act} {goal} {works}. {A} ^{act} {first} [{time} and {second} {later}]. how many ^do the (others|rest of the team) {act}|the challenge is {goal} {items}. {A} has {first} {color} ones [, {third} {color3} ones] [and {second} {color2} ones]. how many [more] (are left|to go|does {A} need)`,
      first:
        '{A} had {goal} {works} to {act} and (has {missing} (to go|left)|still needs to {act} {missing}). how many has {A} ^^{act}',
    },
  },
  {
    id: 'coin-purse',
    weight: 6,
    variables: {
      quarters: 'factor',
      dimes: 'factor',
      nickels: 'factor',
      pennies: 'factor',
      otherDimes: 'factor',
    },
    optionalTerms: ['quarters', 'dimes', 'nickels', 'pennies', 'otherDimes'],
    words: { verb: 'have, find, earn, get, spend, save, receive, count' },
    isUnordered: true,
    facts: [
      '[{A} ^{verb} {quarters} quarters [{time}]]',
      '[{A} ^{verb} {dimes} dimes [{time} and {otherDimes} dimes {later}]]',
      '[{A} ^{verb} {nickels} nickels]',
      '[{A} ^{verb} {pennies} pennies]',
    ],
    questions: {
      '0+quarters*0.25+dimes*0.1+otherDimes*0.1+nickels*0.05+pennies*0.01':
        '(how much money|what amount [of money]|how many dollars) (^do {A} {verb}|is that) [<total>]',
      '0+quarters*25+dimes*10+otherDimes*10+nickels*5+pennies':
        'how many cents (^do {A} {verb}|is that) [<total>]',
    },
  },
  {
    id: 'cents',
    weight: 3,
    variables: {
      cents: '50..9000/50',
      each: '2..95',
      itemCount: 'small',
      total: '=each*itemCount',
    },
    facts: [],
    questions: {
      'cents/100':
        '{A} (has|saved|earned) {cents} (cents|pennies). how many dollars (is that|does {A} have)',
      'cents/10':
        '{A} (has|saved) {cents} cents. how many dimes (is that|can {A} get|does {A} have)',
      'cents/25':
        '{A} (has|saved) {cents} cents. how many quarters (is that|can {A} get|does {A} have)',
      'cents/5':
        '{A} (has|saved) {cents} cents. how many nickels (is that|can {A} get|does {A} have)',
      total:
        '{A} ^(sell|buy) {itemCount} {items} (for|at) {each} cents each. how (many cents|much) (is that|^do {A} (get|pay))',
      itemCount: 'a {item} ^cost {each} cents. how many can {A} buy (with|for) {total} cents',
      each: '(a {itemCount} (ounce|pound) (bag|can|jar) of {substance} (costs|sells for) {total} cents. <find> the (cost|price|unit price) [in cents] per (ounce|pound)|{itemCount} {items} cost {total} cents. how many cents (is one|each))',
    },
  },
];
