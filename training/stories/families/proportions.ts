import type { Story } from '../story';

/** Two things that go together in a fixed ratio: so many `part`s to one `whole`. */
const PAIRS = {
  'part whole': `apple/pie, egg/cake, lemon/jug, minute/mile, minute/lap, mile/gallon, page/hour, bead/necklace,
    screw/hinge, nail/board, point/game, dollar/month, dollar/foot, dollar/ticket, cup/batch, yard/dress,
    brick/wall, seat/bus, fish/seal, stamp/letter, button/coat, sheet/booklet, liter/tank, pound/bag,
    ticket/ride, flower/wreath, slice/guest, tile/row, word/minute, sack/field, orange/glass, peg/tent,
    token/game, hour/job, gram/serving, cup/meal, stick/pack, seed/pot, wheel/wagon, candle/cake`,
};
const UNIT_RATE = `(each|every|one|a|1) {whole} (needs|takes|uses|has|gets|requires|is worth|comes with|calls for) {each} {parts}|it takes {each} {parts} (to make|for|to fill) (one|1|a|each) {whole}|{A} ^(need|use|allow|get|put in|give) {each} {parts} (for each|per|for every|for 1|for one|to each) {whole}|(1|one) {whole} (for|takes|every) {each} {parts}|{wholes} (hold|take|use|have) {each} {parts} (each|apiece)|{each} {parts} (make|go into|fill|are enough for) (a|one|1) {whole}`;
const NAME_LISTS = [
  '{B} and {C}',
  '{B}, {C}[,] and {D}',
  '{B}, {C}, {D}[,] and {E}',
  '{B}, {C}, {D}, {E}[,] and {F}',
];

/** The number of people is written nowhere: it is the number of names. */
function createNamedGroupStory(names: string, index: number): Story {
  const peopleCount = index + 2;
  const outing = `${names} (go|went) (to lunch|fishing|to the {location}|shopping) [together]|${names.replace(/^\{B\}(,| and)/, '{B} (goes|went) (to lunch|fishing|to the {location}|out) with')}`;
  return {
    id: `named-group-of-${peopleCount}`,
    weight: 2,
    variables: { each: 'factor', size: 'small', total: `=each*${peopleCount}` },
    facts: [],
    questions: {
      total: `${names} each (have|own|bought|picked|made) {each} {items}. how many {items} (do they have|is that) [<total>]|(${outing}). (each [person|of them]|everyone) (orders|buys|has) (a|the) \${each} {product}. how much is the (bill|total)`,
      each: `${names} (have|share|collected) {total} {items} [<total>]. (they (split|divide|share) them <evenly>|the {items} are divided <evenly>). how many (does|will) each [person|one] get|(${outing}). (the bill (is|comes to) \${total}|they (get|catch|win) {total} {items}). they (split|share) (it|everything) <evenly>. how (much|many) (each|(does|will) each [person|one] (pay|get))`,
      'total/size': `${names} each (have|bought) {each} {members}. {members} come in {groups} of {size}. how many {groups} do they have [<total>]`,
      [`size*12*${peopleCount}`]: `${names} each (have|bought) {size} dozen {items}. how many {items} do they have [<total>]`,
    },
  };
}

export const PROPORTION_STORIES: Story[] = [
  ...NAME_LISTS.map(createNamedGroupStory),
  {
    id: 'unit-rate',
    weight: 18,
    words: PAIRS,
    isUnordered: true,
    variables: { each: 'factor', wholeCount: 'count', total: '=each*wholeCount' },
    facts: [UNIT_RATE],
    distractors:
      '{A} [also] ^have {x} {item9s}|each {whole} also (needs|takes|has) {y} {part2s}|it ^take {y} (days|weeks)|<aside>',
    questions: {
      total:
        'how many {parts} (does it take|are needed|does {A} need|would {A} have|are there|) (for|to make|in|after) {wholeCount} {wholes}|({A} (has|wants|wants to make|makes|did)|there are) ({wholeCount} {wholes}|{wholeCount} {wholes} and {y} {whole2s}|{y} {whole2s} and {wholeCount} {wholes}). how many {parts} (is that|does (that take|{A} need)|are needed) [<total>]',
      wholeCount:
        'how many {wholes} (can {A} (make|get|do|fill)|are there|is that|) (with|from|for|out of) {total} {parts}|({A} (has|used|bought|got)|there are) ({total} {parts}|{total} {parts} and {y} {part2s}|{y} {part2s} and {total} {parts}). how many {wholes} (is that [enough for]|can {A} (make|fill)|did {A} (make|use|fill)|does {A} have)',
    },
  },
  {
    id: 'rule-of-three',
    weight: 12,
    words: PAIRS,
    variables: {
      each: 'factor',
      wholeCount: 'small',
      total: '=each*wholeCount',
      otherCount: 'factor',
      otherTotal: '=each*otherCount',
    },
    facts: [
      '{wholeCount} {wholes} (need|take|use|have|give|hold|come to) {total} {parts}|{A} ^(use|get|need|count) {total} {parts} (for|on|in|from|with) {wholeCount} {wholes}|it ^take {total} {parts} (for|to make) {wholeCount} {wholes}|{total} {parts} (make|are enough for|fill) {wholeCount} {wholes}',
    ],
    questions: {
      otherTotal:
        '[at (this|that|the same) rate,] how many {parts} (are needed|would {A} need|are there|would it take|) (for|in) {otherCount} {wholes}',
      otherCount:
        '[at (this|that|the same) rate,] how many {wholes} (can {A} (make|get)|would {A} need|are needed|) (for|with|from) {otherTotal} {parts}',
      each: 'how many {parts} (per {whole}|for (one|each|1) {whole}|does (one|each|a) {whole} (take|need|have))',
    },
  },
  {
    id: 'priced-proportion',
    weight: 5,
    words: { lot: 'foot, pound, month, gallon, lesson, night, meter, ticket, kilo, hour, bottle' },
    variables: {
      each: 'price',
      lotCount: 'small',
      cost: '=each*lotCount',
      otherCount: 'factor',
      otherCost: '=each*otherCount',
    },
    facts: [
      '{A} ^pay ${cost} for {lotCount} {lots} [of {substance}]|{lotCount} {lots} [of {substance}] (cost|are|sell for) ${cost}|the (cost|price) of {lotCount} {lots} is ${cost}|{A} ^buy {lotCount} {lots} for ${cost} [<total>] and {y} {products} for ${x}',
    ],
    questions: {
      otherCost: 'how much (will|would|do) {otherCount} {lots} cost',
      otherCount: 'how many {lots} can (be bought|{A} (get|buy)) (for|with) ${otherCost}',
      each: '(what|how much) (did|does) (one|each|a) {lot} cost',
    },
  },
  {
    id: 'fuel-proportion',
    weight: 2,
    variables: {
      mileage: '12..45',
      fuel: '2..20',
      length: '=mileage*fuel',
      otherFuel: '2..30/0.5',
      otherLength: '=mileage*otherFuel',
    },
    facts: ['{A} ^(drive|travel|go) {length} miles (on|using|with) {fuel} gallons [of gas]'],
    questions: {
      otherFuel:
        '[at (this|that) rate,] how many gallons [(would|will) {A} need] (for|to (drive|go)) {otherLength} miles',
      otherLength: '(how far|how many miles) [can {A} (go|drive)] on {otherFuel} gallons',
    },
  },
  {
    id: 'sample-estimate',
    variables: { sampled: '10..200/5', found: '2..9', population: '200..9000/100' },
    facts: [
      '(in a (sample|survey|test) of|out of) {sampled} ({items}|{persons}), {found} ^are {flaw}',
    ],
    questions: {
      'found/sampled*population':
        '[at that rate,] how many (would be|are likely to be|should be expected to be) {flaw} (out of|among|in a batch of) {population}',
    },
  },
  {
    id: 'travel-time',
    weight: 5,
    words: {
      move: 'walk, run, ride, jog, cycle, stroll, wander, sprint, drive, sail, row, skate',
      span: 'mile, kilometer',
    },
    variables: { length: '2..60', speed: '2..30' },
    facts: [],
    questions: {
      'length/speed':
        '{A} ^{move} {length} {spans} at [a speed of] {speed} {spans} (per|an) hour. how (long|many hours) (^be {A} (out|on the road|moving)|^do (it|that|the trip) take)',
      'length*speed':
        '{A} ^{move} for {length} hours at {speed} {spans} (per|an) hour. how (far|many {spans}) ^do {A} (go|get|{move})',
    },
  },
  {
    id: 'steady-change',
    weight: 4,
    variables: {
      rate: 'factor',
      duration: 'small',
      final: 'count',
      start: '=final+rate*duration',
      grown: '=final+rate*duration',
    },
    facts: [],
    questions: {
      'start-rate*duration':
        '{A} ^have (${start} in the bank|${start}). (every|each) {period} {A} ^(spend|withdraw|use) ${rate}. <howMuch> (is left|will {A} have) after {duration} {periods}|{A} ^have {start} {items}. {A} ^<lose> {rate} <per period>. how many (are left|will {A} have) after {duration} {periods}|{A} ^have {start} {items} and ^give {rate} to each of {duration} {recipients}. <askLeft A item>',
      'final+rate*duration':
        '{A} ^have {final} {items} and ^<gain> {rate} more <per period>. how many will {A} have (after|in) {duration} {periods}|a {item} is {final} {lengths} (tall|long) and grows {rate} {lengths} <per period>. how (tall|long) will it be (after|in) {duration} {periods}|{A} ^give {rate} {items} to each of {duration} {recipients} and ^have {final} left. <askInitial A item>',
      'final+rate*(duration-1)':
        'the first (minute|hour|mile|day) costs ${final} and each (additional|extra|further) one costs ${rate}. <find> the cost of {duration} [<total>]',
    },
  },
  {
    id: 'reduced-price',
    weight: 4,
    isUnordered: true,
    variables: { paid: 'price', saved: 'price', listed: '=paid+saved', itemCount: 'factor' },
    facts: [
      '(each|a|one) ({product}|{container} of {items}) (costs|is|is priced at) ${listed}',
      '(there is|{A} gets|the shop gives) a (discount of ${saved}|${saved} discount) (on each [one]|each|per item)|each [one] is ${saved} (off|cheaper) today',
    ],
    questions: {
      'paid*itemCount':
        'how much (do|will) {itemCount} [of them] cost|how much does {A} pay for {itemCount}',
      paid: 'how much (does {A} pay for|is) (each|one) [now|after the discount]',
      'saved*itemCount': 'how much does {A} save on {itemCount}',
    },
  },
  {
    id: 'part-sold',
    weight: 4,
    variables: {
      sold: 'factor',
      kept: 'factor',
      made: '=sold+kept',
      each: 'price',
      income: '=sold*each',
    },
    facts: [
      '{A} ^(make|have|grow|bake) {made} {items}',
      '{A} ^sell ({sold} [of them]|all but {kept} [of them]) (for|at) ${each} (each|apiece)',
    ],
    questions: {
      income: '<howMuch> ^do {A} (earn|make|take in|get)',
      kept: 'how many [{items}] (are (left|unsold)|does {A} still have)',
      sold: 'how many [{items}] ^do {A} sell',
    },
  },
  {
    id: 'spent-on-one-thing',
    weight: 3,
    isUnordered: true,
    variables: { itemCount: 'factor', each: 'price', cost: '=itemCount*each', other: 'money' },
    facts: [
      '{products} (cost|are) ${each} (each|apiece)',
      '{A} ^spend (${cost} on {products} and ${other} on {expense}|${other} on {expense} and ${cost} on {products})',
    ],
    questions: { itemCount: 'how many {products} ^do {A} (buy|get)' },
  },
  {
    id: 'groups-and-others',
    weight: 6,
    variables: { groupCount: 'small', size: 'factor', other: 'factor' },
    facts: [
      '(there ^are|a {business} ^have|{A} ^have) {groupCount} {groups} (of {size} [{members}]|with {size} {members} (each|in each [{group}]))|each {group} (has|holds) {size} {members} and there are {groupCount} {groups}',
    ],
    questions: {
      'groupCount*size+other':
        '(another {other} {members} are (on their own|standing|loose|waiting)|there are also {other} (single|extra|other) {members}). how many {members} are there [<total>]',
      'groupCount*size-other':
        '{other} (of the places|of them|spaces|{members}) are (taken|used|gone|broken|filled). how many are (free|left|still available|usable|empty)',
      'groupCount*size':
        '(it takes {other} (hours|minutes)|there are also {other} {item9s}|each {group} costs ${other}). how many {members} (are there|fit|can go) [<total>]',
      'other*size':
        '{other} of the {groups} are (full|sold|used|opened). how many {members} are in (those|the (full|sold|used|opened) {groups})',
    },
  },
  {
    id: 'two-kinds-in-each',
    weight: 4,
    words: {
      'holder kind sibling category':
        'tank/guppy/goldfish/fish, cage/finch/canary/bird, table/adult/child/person, basket/apple/pear/fruit, vase/rose/lily/flower, class/boy/girl/student, pen/goat/pig/animal, shelf/novel/atlas/book, van/player/coach/passenger, row/oak/pine/tree',
    },
    variables: { groupCount: 'small', first: 'small', second: 'small', otherCount: 'small' },
    facts: [
      '(a {business} ^have|there ^are) {groupCount} {holders}',
      'each {holder} ^(have|hold) {first} {kinds} and {second} {siblings} [in it]',
    ],
    questions: {
      'groupCount*(first+second)':
        'how many {categorys} (^are there|^do the {business} have) [<total>]',
      'groupCount*second': 'how many {siblings} ^are there [<total>]',
    },
  },
  {
    id: 'stock-then-shelved',
    weight: 3,
    variables: {
      groupCount: 'small',
      size: 'small',
      first: 'factor',
      second: '=groupCount*size-first',
    },
    facts: [
      '{A} ^have {first} {members} [in stock] (when|and then|before) {A} ^(get|receive) (a (delivery|shipment|box) (of|with) {second} [more] [{members}]|{second} more)',
      '{A} ^(put|arrange|stack|pack) (them|the {members}) (on|in|into) {groups}[,] (with {size} (on|in) each [{group}]|{size} to a {group})',
    ],
    questions: { groupCount: 'how many {groups} ^do {A} (use|need|fill)' },
  },
  {
    id: 'transport',
    weight: 5,
    words: {
      carrier: 'bus, van, boat, car, table, elevator trip, tent, raft, room, cable car, taxi',
    },
    isUnordered: true,
    variables: { first: '9..300', second: '2..40', size: '3..60' },
    optionalTerms: ['second'],
    facts: [
      '{first} {persons} [and {second} {person2s}] (are (going|waiting|coming)|need (a ride|seats|a place)|signed up)|{A} is (sending|taking|inviting) {first} {persons} [and {second} {person2s}] [to the {location}]',
      '(each|a|one) {carrier} (seats|holds|takes [at most]|carries|fits|has room for) {size} [people]',
    ],
    distractors:
      'the {business} (opened|was founded) in (1987|1998|2004|2015)|the ride takes {y} minutes|<aside>',
    questions: {
      'ceil((first+second)/size)':
        'how many {carriers} (are needed|(do they|does {A}) need|will it take|should {A} (book|order|rent))',
    },
  },
  {
    id: 'fit-along',
    weight: 2,
    words: { piece: 'panel, tile, board, brick, book, car, step, poster' },
    isUnordered: true,
    variables: { each: 'measure', pieceCount: 'factor', total: '=each*pieceCount' },
    facts: [
      'the (wall|shelf|path|fence|row|gap) is {total} {lengths} (long|wide)',
      'each {piece} is {each} {lengths} (wide|long|thick)',
    ],
    questions: { pieceCount: 'how many {pieces} [fit|are needed|does it take]' },
  },
  {
    id: 'scaled-by-fraction',
    weight: 2,
    variables: { amount: 'measure', share: 'portion', times: 'factor', stock: 'portion' },
    facts: [
      '(a|the|one) (recipe|batch) (calls for|needs|uses) {amount} <measureIn unit> of {substance}',
    ],
    questions: {
      'amount*share':
        'how (much|many {units}) [{substance}] (for|is needed to make|should be used for) {share} of (the|a|that) (recipe|batch)',
      'amount*times':
        '{A} wants to make {times} (recipes|batches). how (much|many {units}) [{substance}] (is needed|will it take)',
      'stock/amount':
        '{A} only has {stock} <measureIn unit>. what (fraction|part) of the recipe can {A} make',
    },
  },
  {
    id: 'share-and-rest',
    weight: 3,
    words: {
      'condition opposite':
        'taken/free, sold/unsold, full/empty, ripe/unripe, used/unused, done/left, booked/available',
    },
    variables: { share: 'fraction', other: 'portion', second: 'portion', total: '12..360/12' },
    facts: [],
    questions: {
      'total-total*share':
        'there are {total} {items}. {share} of them are {condition}. how many are {opposite}',
      'total*share':
        'there are {total} {items}. {share} of them are {condition}. how many are {condition}',
      '1-other-second':
        '(3|three) (people|partners|friends) (own|share) a {purchase}. one (owns|has|pays) {other} [of it] and (the second|another) {second}. (how much|what (part|share)) (does the third (own|have|pay)|is left)',
    },
  },
  {
    id: 'chance',
    weight: 2,
    variables: { first: 'small', second: 'small', third: 'small' },
    facts: [
      'a {container} (holds|contains|has) {first} {color}, {second} {color2} and {third} {color3} {items}',
      '[{A} (picks|draws|takes) (one|1) [{item}] (at random|without looking)]',
    ],
    questions: {
      'second/(first+second+third)':
        '<find> the (probability|chance) (that it is|of getting) {color2}',
      '(second+third)/(first+second+third)':
        '<find> the (probability|chance) that it is (not {color}|{color2} or {color3})',
    },
  },
  {
    id: 'overtime',
    variables: {
      wage: 'price',
      overtimeWage: 'price',
      limit: '35..40/5',
      extra: '1..20/0.5',
      worked: '=limit+extra',
    },
    facts: [
      '{A} (earns|gets|is paid) ${wage} an hour, and ${overtimeWage} (an hour for (anything|every hour) (over|beyond|past)|for each hour after) {limit} [hours]',
      '{A} (works|worked) {worked} hours [this week]',
    ],
    questions: {
      'wage*limit+overtimeWage*extra': '(how much does {A} (earn|get)|<find> {A.his} pay)',
    },
  },
];
