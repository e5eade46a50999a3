import type { Story } from '../story';

const BILLS = {
  bill: 'rent, internet, insurance, my phone plan, the gym, daycare, streaming, parking, the subscription, electricity, storage',
};

export const EVERYDAY_STORIES: Story[] = [
  {
    id: 'split-cost',
    weight: 4,
    words: {
      shared:
        'dinner, the bill, the rent, the cabin, the taxi, the gift, the pizza, the hotel, gas, the trip, the boat rental',
    },
    isUnordered: true,
    variables: { people: '2..14', share: 'money', total: '=people*share' },
    facts: [
      '[{shared} (^cost|^be|came to) ${total}]',
      '[{people} (people|friends|roommates|coworkers|of us|families) (split|share|are splitting|chip in for) (it|the cost) [<evenly>]|it is split {people} ways]',
      '[each [person] (pays|paid|puts in|chips in) ${share}]',
    ],
    questions: {
      share: 'how much (each|does each [person|one] (pay|owe)|per person|is each share)',
      total: '(how much was|<find>) (the total|{shared} <total>)',
      people: 'how many people (split it|are there|chipped in)',
    },
  },
  {
    id: 'split-several-costs',
    weight: 2,
    variables: { people: '2..9', first: 'money', second: 'money', third: 'money' },
    facts: [
      '{people} (friends|of us|people|roommates) (share|split|are splitting) ${first} for {expense}(, ${second} for {expense2} and ${third} for {expense3}| and ${second} for {expense2})',
    ],
    questions: {
      '(first+second+third)/people': 'how much (each|per person|does each pay) for all three',
      '(first+second)/people':
        'how much (each|per person|does each pay) for {expense} and {expense2}',
    },
  },
  {
    id: 'recurring-bill',
    weight: 3,
    words: BILLS,
    variables: {
      monthly: 'money',
      duration: '2..36',
      yearly: '=monthly*12',
      total: '=monthly*duration',
    },
    facts: [
      '({bill} (is|costs)|{A} pays) ${monthly} (a|per|every) month|({bill} (is|costs)|{A} pays) ${yearly} (a|per) year',
    ],
    questions: {
      total: 'how much [is that|will {A} pay] (for|over|in) {duration} months',
      yearly: 'how much [is that] (a|per|for a|in a|for the whole) year',
      monthly: 'how much [is that] (a|per|each) month',
    },
  },
  {
    id: 'installments',
    weight: 3,
    variables: {
      deposit: 'money',
      each: 'money',
      duration: '2..24',
      total: '=deposit+each*duration',
    },
    facts: [
      '[a {purchase} ^cost ${total}]',
      '{A} ^(pay|put) ${deposit} (down|up front|as a deposit|now)',
      '{A} ^pay the rest (in {duration} [equal|monthly] (payments|installments) [of ${each}]|at ${each} a month)',
    ],
    questions: {
      each: 'how much is each (payment|installment)',
      duration: 'how many (months will it take|payments are there)',
      total: '<find> the total (cost|price)|how much ^do the {purchase} cost',
    },
  },
  {
    id: 'coupon',
    weight: 3,
    variables: { quantity: 'small', price: 'price', coupon: '1..15' },
    facts: ['{A} ^<buy> {quantity} {products} (at|for) ${price} each'],
    questions: {
      'quantity*price-coupon':
        '{A} (^use|^have) a ${coupon} (coupon|voucher|gift card). <howMuch> ^do {A} (pay|owe)|{A} ^get ${coupon} off the (total|order). <find> the total',
      'quantity*(price-coupon)':
        'there is (a ${coupon} discount on each [one]|${coupon} off each). <howMuch> ^do {A} pay [<total>]',
    },
  },
  {
    id: 'amount-off',
    weight: 3,
    variables: { paid: 'money', saved: 'money', listed: '=paid+saved' },
    facts: [
      '[a {product} (normally costs|is priced at|was|usually sells for) ${listed}]',
      '[(it is|the sale takes) ${saved} off|{A} ^(use|have) a ${saved} coupon|the price was (cut|reduced|marked down) by ${saved}|{A} ^get a ${saved} (discount|rebate|refund)]',
      '[{A} ^pay ${paid}|it is on sale for ${paid}]',
    ],
    questions: {
      paid: 'how much (^do {A} pay|is it now|does it cost after the discount)',
      saved: 'how much (^do {A} save|was the discount)',
      listed: '<find> the (original|regular|full) price',
    },
  },
  {
    id: 'resale',
    weight: 3,
    variables: {
      cost: 'price',
      gain: 'price',
      sale: '=cost+gain',
      itemCount: 'factor',
      overhead: 'money',
    },
    facts: ['{A} ^(buy|make) {products} for ${cost} each and ^sell them for ${sale} [each]'],
    questions: {
      'gain*itemCount':
        'how much (profit ^do {A} make|^do {A} gain) (on|by selling) {itemCount} [{products}]',
      'sale*itemCount':
        'how much money ^do {A} (take in|collect) (from|by selling) {itemCount} [{products}]',
      'gain*itemCount-overhead':
        'the (stall|booth) ^cost ${overhead}. <find> the profit on {itemCount} [{products}]',
    },
  },
  {
    id: 'earn-then-spend',
    weight: 4,
    words: {
      chore:
        'mowing lawns, babysitting, washing cars, walking dogs, raking leaves, tutoring, selling lemonade, shoveling snow, delivering papers',
    },
    variables: {
      rate: 'price',
      duration: 'small',
      first: 'price',
      second: '=rate*duration-first',
      spent: 'price',
    },
    facts: ['{A} ^(earn|make) ${first} {chore} and ${second} {chore2}'],
    questions: {
      duration:
        '{A} ^spend ${rate} a week. how many weeks (will|does) (the money|it) last|{products} cost ${rate} each. how many can {A} buy',
      'first+second': '<howMuch> ^do {A} (earn|make) [<total>]',
      'first+second-spent':
        '{A} ^spend ${spent} on {expense}. <howMuch> (is left|^do {A} have left)',
      'first-second': 'how much more ^do {A} (earn|make) {chore} than {chore2}',
    },
  },
  {
    id: 'money-before-and-after',
    weight: 3,
    words: {
      chore:
        'mowing lawns, babysitting, washing cars, walking dogs, tutoring, selling lemonade, the weekend, payday',
    },
    variables: {
      start: 'money',
      earned: 'money',
      final: '=start+earned',
      otherStart: 'money',
      otherEarned: 'money',
      otherFinal: '=otherStart+otherEarned',
    },
    facts: [
      '[last week] {A} had ${start} [and {B} had ${otherStart}]',
      'after {chore}[,] {A} (has|had|now has) ${final} [and {B} has ${otherFinal}]|{A} ^(earn|get|receive) ${earned} [and {B} ^earn ${otherEarned}]',
    ],
    questions: {
      earned: '<howMuch> did {A} (earn|make|get)',
      otherEarned: '<howMuch> did {B} (earn|make|get)',
      final: '<howMuch> does {A} have now',
    },
  },
  {
    id: 'money-together',
    weight: 3,
    isUnordered: true,
    variables: { first: 'money', second: 'money', total: '=first+second' },
    facts: [
      '{A} ^(have|save|raise|earn) ${first}',
      '{B} ^(have|save|raise|earn) ${second}',
      '[together they have ${total}]',
    ],
    questions: {
      total: '<howMuch> do they have (together|<total>|between them)',
      second: '<howMuch> does {B} have',
      'first-second': 'how much more [money] does {A} have than {B}',
      'second-first':
        'how much (less [money] does {A} have than {B}|more [money] does {B} have than {A})',
    },
  },
  {
    id: 'admission',
    weight: 3,
    variables: {
      adults: '2..8',
      adultPrice: 'price',
      children: '2..12',
      childPrice: 'price',
      payment: '50..200/50',
    },
    facts: [
      '(tickets|admission|entry|meals) (is|are|cost) ${adultPrice} (for adults|per adult) and ${childPrice} (for (kids|children)|per child)|adult tickets are ${adultPrice} and (child|kids|student) tickets are ${childPrice}',
      '({A} ^(bring|pay for)|there are|the group has) ({adults} adults and {children} (kids|children)|{children} (kids|children) and {adults} adults)',
    ],
    questions: {
      'adults*adultPrice+children*childPrice':
        '<find> the total [cost]|how much (is it|does it cost|for everyone) [<total>]',
      'payment-(adults*adultPrice+children*childPrice)': 'how much change from ${payment}',
      'children*childPrice': 'how much (is it|does it cost) for [just] the (kids|children)',
    },
  },
  {
    id: 'change-for-basket',
    weight: 2,
    variables: {
      first: '2..6',
      firstPrice: 'price',
      second: '2..6',
      secondPrice: 'price',
      payment: '20..200/10',
    },
    facts: [
      '{A} ^<buy> {first} {products} (at|for) ${firstPrice} each',
      '{A} ^pay with ${payment}',
    ],
    questions: {
      'payment-(first*firstPrice+secondPrice)':
        '{A} also ^<buy> a {product2} for ${secondPrice}. how much change [^do {A} get]',
      'payment-(first*firstPrice+second*secondPrice)':
        '{A} also ^<buy> {second} {product2s} (at|for) ${secondPrice} each. how much change [^do {A} get]',
    },
  },
  {
    id: 'packs-needed',
    weight: 3,
    variables: { people: 'factor', each: '2..5', size: '4..24/2', price: 'price' },
    facts: [
      '{people} (guests|people|kids) [are coming and] (will eat|need|get|want) {each} {foods} each',
      '{foods} come in (packs|boxes|bags) of {size}|(a|each) (pack|box) has {size} [{foods}]',
    ],
    questions: {
      'ceil(people*each/size)':
        'how many (packs|boxes|bags) (should {A} (buy|order|get)|does {A} need|are needed)',
      'people*each': 'how many {foods} (is that|are needed) <total>',
    },
  },
  {
    id: 'cost-of-packs',
    weight: 3,
    variables: {
      groupCount: 'small',
      size: 'small',
      total: '=groupCount*size',
      each: 'price',
      cost: '=groupCount*each',
    },
    facts: [
      'a {group} of {size} {members} costs ${each}|{members} are sold in {groups} of {size} for ${each} [a {group}]',
    ],
    questions: {
      cost: 'how much (do|for|will) ({total} {members}|{groupCount} {groups}) [cost]',
      total:
        'how many {members} (can {A} (buy|get) (for|with) ${cost}|are in {groupCount} {groups})',
    },
  },
  {
    id: 'weekly-schedule',
    weight: 3,
    variables: { daily: 'small', days: '2..7', weeks: '2..52', wage: 'price' },
    facts: [
      '{A} (works|trains|studies|practices|volunteers) {daily} hours a day[,] {days} days a week',
    ],
    questions: {
      'daily*days': 'how many hours (is that|) (a|per) week',
      'daily*days*weeks': 'how many hours (is that|) (in|over) {weeks} weeks',
      'daily*days*wage': 'at ${wage} an hour, how much (does {A} (make|earn)|is that) (a|per) week',
    },
  },
  {
    id: 'round-trips',
    weight: 2,
    variables: { length: 'measure', times: '2..22' },
    facts: [
      '{A.s} (commute|drive to work|walk to school|ride to the gym) is {length} {distances} (each|one) way|{A} (walks|drives|bikes) {length} {distances} to (work|school) and [the same] back',
    ],
    questions: {
      'length*2*times':
        'how (far|many {distances}) [is that|does {A} travel] (in {times} days, there and back|for {times} round trips|in {times} days)',
      'length*2': 'how (far|long) is the round trip',
    },
  },
  {
    id: 'meter-reading',
    weight: 2,
    words: { meter: 'odometer, electricity meter, water meter, step counter, page counter' },
    variables: {
      start: '100..90000',
      used: '20..900',
      final: '=start+used',
      fuel: '5..30/0.5',
      rate: '0.1..0.7/0.01',
    },
    facts: [
      'the {meter} (read|showed|was at) {start} (at the start|last month|before the trip) and {final} (at the end|now|after)',
    ],
    questions: {
      used: 'how (much was used|far did {A} go|many units is that)|<find> the difference',
      'used*rate': 'at ${rate} (a|per) (unit|mile|kWh), (what does it cost|how much is owed)',
      'used/fuel': '{A} used {fuel} gallons. <find> the (mpg|miles per gallon)',
    },
  },
  {
    id: 'coverage',
    weight: 2,
    words: {
      'supply extent':
        'can of paint/square foot, bag of seed/square meter, box of tiles/square foot, roll of wallpaper/square meter, bag of mulch/square foot',
    },
    isUnordered: true,
    variables: { each: '10..400/10', total: '100..3000/10' },
    facts: [
      '(a|one|each) {supply} covers {each} {extents}',
      '{A} (has|needs) to cover {total} {extents}',
    ],
    questions: {
      'ceil(total/each)':
        'how many (whole {supplys}|{supplys} should {A} buy|{supplys} does {A} have to buy)',
    },
  },
  {
    id: 'workers',
    weight: 2,
    variables: { workers: '2..12', duration: '2..30', others: '2..20' },
    facts: [],
    questions: {
      'workers*duration/others':
        '{workers} (workers|painters|people|pumps|machines) (take|need|can finish a job in) {duration} (days|hours). how long (would|will) {others} [of them] take',
      'duration*others/(duration+others)':
        '{A} can (paint a room|do a job|fill the pool) in {duration} hours and {B} [can do it] in {others} [hours]. how long (will it take|do they take) (together|working together)',
    },
  },
  {
    id: 'scale',
    weight: 2,
    variables: { each: 'factor', length: 'measure', real: '=each*length' },
    facts: [
      'on a (map|plan|drawing)[,] (1|one|each) (inch|centimeter) (is|represents|stands for|equals) {each} {distances}',
    ],
    questions: {
      real: 'how (far|many {distances}) is {length} [inches|centimeters] on it',
      length: 'how long is a {real} {distance} road on it',
    },
  },
  {
    id: 'over-the-years',
    weight: 3,
    variables: {
      year: '1950..2020',
      span: '1..12',
      laterYear: '=year+span',
      first: 'count',
      growth: 'count',
      second: '=first+growth',
    },
    facts: [
      'in {year}[,] a (town|school|club|company) had {first} {persons}',
      'in {laterYear}[,] (it had {second} [{persons}]|there were {growth} more [{persons}] [than in {year}])',
    ],
    questions: {
      growth:
        'how many more {persons} were there in {laterYear} [than in {year}]|by how much did it grow',
      second: 'how many {persons} (were there|did it have) in {laterYear}',
      'growth/span': '<find> the average (growth|increase) per year',
    },
  },
  {
    id: 'two-measured-things',
    weight: 3,
    words: {
      'thing verb scale':
        'parcel/weighs/pound, pumpkin/weighs/kilogram, puppy/weighs/ounce, board/measures/foot, fish/measures/inch, jug/holds/liter, trail/is/mile, song/lasts/minute, ribbon/is/meter',
    },
    variables: { low: 'measure', gap: 'measure', high: '=low+gap' },
    facts: [
      '[{A} has (2|two) {things}]',
      '(1|one|the first) {thing} {verb} ({high} {scales} and the (other|second) {verb} {low}|{low} {scales} and the (other|second) {verb} {high}) [{scales}]',
    ],
    questions: {
      'high+low':
        'how (much|many {scales}) is that (<total>|together)|<find> (the total|their combined (weight|length|amount))',
      gap: 'how much (more|bigger|longer|heavier) is the (bigger|longer|heavier) (one|{thing})|<find> the difference',
    },
  },
  {
    id: 'weather',
    weight: 2,
    words: { 'fall matter': 'rain/rain, snow/snow' },
    variables: { first: 'measure', second: 'measure', third: 'measure' },
    facts: [
      'it ^{fall} {first} {lengths} on {weekday}(, {second} [{lengths}] on {weekday2} and {third} [{lengths}] on {weekday3}| and {second} [{lengths}] on {weekday2})',
    ],
    questions: {
      'first+second+third':
        'how much (^do it {fall}|{matter} fell) (over the three days|on {weekday}, {weekday2} and {weekday3})',
      'first+second':
        'how much (^do it {fall}|{matter} fell) on {weekday} and {weekday2} [combined]',
      'first-second': 'how much more (^do it {fall}|{matter} fell) on {weekday} than on {weekday2}',
    },
  },
  {
    id: 'long-lists',
    weight: 4,
    variables: { first: 'count', second: 'count', third: 'count', fourth: 'count' },
    facts: [],
    questions: {
      'first+second+third':
        '{A} ^{act} {first} {works}, {B} ^{act} {second} [{works}][,] and {C} ^{act} {third} [{works}]. [{D} ^{act2} {fourth} {work2s}.] how many {works} (^are ^^{act}|^do they {act}) [<total>]|a {business} ^{act} {first} {works} in the morning, {second} in the afternoon and {third} in the evening. how many {works} (is that|^are ^^{act}) [<total>|that day]',
      'first+second+third+fourth':
        '{A} ^{act} {first}, {second}, {third} and {fourth} {works} (over four days|in four weeks). how many [{works}] (is that|^do {A} {act}) <total>|{A} ^have {first} {color}, {second} {color2}, {third} {color3} and {fourth} {color4} {items}. how many {items} ^do {A} have [<total>]',
      'first+third':
        '{A} ^{act} {first} {works}, {B} ^{act2} {second} {work2s}[,] and {C} ^{act} {third} {works}. how many {works} (^are ^^{act}|^do they {act}) [<total>]',
      'first-second-third-fourth':
        '{A} ^have {first} {items}. {A} ^give {second} to {B.him}, {third} to {C.him} and {fourth} to {D.him}. <askLeft A item>',
      'first+second-third+fourth':
        '{A} ^have {first} {items}. {A} ^<gain> {second} more, ^<lose> {third} and then ^<gain> another {fourth}. <askNow A item>',
    },
  },
];
