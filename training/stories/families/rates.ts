import type { Story } from '../story';

export const RATE_STORIES: Story[] = [
  {
    id: 'work-rate',
    weight: 9,
    isUnordered: true,
    variables: { rate: 'factor', duration: 'small', total: '=rate*duration' },
    facts: [
      '({A}|{A}|a (machine|{business})) (^{act}|can {act}) {rate} {works} <per period>|(each|every) {period} {A} ^{act} {rate} {works}|{A} ^{act} {total} {works} in {duration} {periods}|it ^take {A.him} {duration} {periods} to {act} {total} {works}',
    ],
    distractors:
      '{A} [also] ^{act2} {x} {work2s} <per period>|{D} ^{act} {x} {works} <per period>|<aside>',
    questions: {
      total:
        'how many {works} (will|can|^do|would) {A} {act} (in|over|after) {duration} {periods}|how many [{works}] (is that|) in {duration} {periods}|{A} ^do this for {duration} {periods}. how many {works} ^do {A} {act} [<total>]',
      duration:
        '(how many {periods}|how long) (will|does|would) it take [{A.him}] to {act} {total} [{works}]|{A} (has|needs|wants) to {act} {total} {works}. how many {periods} (will it take|does {A} need)|{A} has ^^{act} {total} {works}. how many {periods} did (it|that) take',
      rate: '[on average] how many [{works}] (^do {A} {act}|is that|) <per period>',
    },
  },
  {
    id: 'proportion',
    weight: 4,
    variables: {
      rate: 'small',
      duration: 'small',
      total: '=rate*duration',
      otherDuration: 'factor',
      otherTotal: '=rate*otherDuration',
    },
    identities: ['otherDuration = otherTotal/rate'],
    facts: ['({A}|a machine) (^{act}|can {act}) {total} {works} (in|every) {duration} {periods}'],
    questions: {
      otherTotal:
        '[at (this|that|the same) rate,] how many [{works}] [(will|can|would) {A} {act}] in {otherDuration} {periods}',
      otherDuration:
        '[at (this|that|the same) rate,] (how long|how many {periods}) (will it take to {act}|for|to {act}) {otherTotal} [{works}]',
    },
  },
  {
    id: 'time-each',
    weight: 4,
    words: { tick: 'minute, minute, hour, second, day' },
    isUnordered: true,
    variables: { each: 'factor', itemCount: 'small', total: '=each*itemCount' },
    facts: [
      '[each {work} ^take {each} {ticks} [to {act}]|it ^take {A.him} {each} {ticks} to {act} (a|one|each) {work}]',
      '[{A} (^have to {act}|^{act}) {itemCount} {works}]',
      '[{A} ^(have|spend) {total} {ticks} [<total>]]',
    ],
    questions: {
      total: '(how long|how many {ticks}) (^do it take|will it take|^do {A} spend) [<total>]',
      itemCount: 'how many {works} (can|^do) {A} {act}',
      each: '(how long|how many {ticks}) (^do (each|one) {work} take|per {work})',
    },
  },
  {
    id: 'remaining-work',
    weight: 3,
    variables: { done: 'factor', rate: 'small', duration: 'small', total: '=done+rate*duration' },
    facts: [
      '{A} (^have|^need|^want) to {act} {total} {works}',
      '{A} (has [already] ^^{act}|already ^{act}) {done} [of them]',
    ],
    questions: {
      duration:
        '(at {rate} [{works}] <per period>,|{A} can {act} {rate} <per period>.) how many [more] {periods} (will it take [to finish]|does {A} need [for the rest])',
      rate: 'how many [{works}] <per period> (must {A} {act}|does {A} need) to finish [the rest] in {duration} {periods}',
    },
  },
  {
    id: 'supply-lasts',
    weight: 3,
    isUnordered: true,
    variables: { rate: 'small', duration: 'factor', total: '=rate*duration' },
    facts: [
      '{A} ^(have|buy) {total} {items}|a {container} ^(have|hold) {total} {items}',
      '{A} ^(use|eat|take|sell|give away|go through) {rate} [{items}] <per period>',
    ],
    questions: {
      duration:
        '(how long|how many {periods}) (will|do) (they|the {items}) last|(after|in) how many {periods} will they (run out|be gone)',
    },
  },
  {
    id: 'speed',
    weight: 6,
    words: {
      move: 'drive, drive, travel, run, walk, ride, fly, cycle, go',
      vehicle: 'car, train, bus, plane, boat, truck, cyclist, runner',
      'span pace':
        'mile/mph, mile/miles per hour, mile/miles an hour, kilometer/km per hour, km/kph, kilometer/kilometers per hour',
    },
    variables: { speed: '3..120', duration: '0.5..12/0.5', length: '=speed*duration' },
    facts: [
      '({A}|a {vehicle}) ^{move} (at [a speed of] {speed} {pace} for {duration} hours|for {duration} hours at {speed} {pace}|{length} {spans} in {duration} hours|{length} {spans} at [an average of] {speed} {pace})|{length} {spans} (at {speed} {pace}|in {duration} hours)|{duration} hours at {speed} {pace}|the (trip|drive|route) is {length} {spans}. ({A} ^average {speed} {pace}|it ^take {duration} hours)',
    ],
    questions: {
      length:
        '(how far|how many {spans}) [^do ({A}|it) (go|travel|{move})|is that]|<find> the distance [covered|traveled]',
      duration: '(how long|how many hours) [(^do|will) it take|is the trip]',
      speed:
        'how fast [^do ({A}|it) {move}|is that]|[<find> the] [average] speed|how many {spans} per hour',
    },
  },
  {
    id: 'fuel',
    weight: 4,
    words: {
      'span tank economy':
        'mile/gallon/mpg, mile/gallon/miles per gallon, mile/gallon/miles to the gallon, km/liter/km per liter, kilometer/litre/kilometers per litre',
    },
    variables: {
      mileage: '8..55',
      fuel: '2..30/0.5',
      length: '=mileage*fuel',
      cost: '1.2..5.5/0.01',
    },
    facts: [
      '[({A.s}|the|a) (car|truck|van) (gets|does|averages)] {mileage} {economy}|{A} ^(drive|go) {length} {spans} (on|using|with) {fuel} {tanks} [of (gas|fuel)]',
    ],
    questions: {
      fuel: 'how (many {tanks}|much (gas|fuel)) [(does it take|does {A} need|is needed)] (for|to (drive|go)) {length} {spans}',
      length: '(how far|how many {spans}) [can (it|{A}) (go|drive)] (on|with) {fuel} {tanks}',
      mileage: '[<find> the] ({economy}|mileage|fuel economy)|how many {spans} per {tank}',
      'length/mileage*cost':
        '(gas|fuel) (is|costs) ${cost} (a|per) {tank}. (how much (is|does it cost for)|[<find> the] [fuel] cost (of|for)) (a {length} {span} trip|{length} {spans})',
    },
  },
  {
    id: 'wages',
    weight: 6,
    words: { shift: 'hour, hour, hour, day, week, month, lawn, shift, lesson, delivery' },
    isUnordered: true,
    variables: { wage: 'price', duration: '2..48', pay: '=wage*duration' },
    facts: [
      '[{A} (^earn|^make|^get|^be paid|^charge) ${wage} <per shift>|{A.s} (rate|pay|wage) is ${wage} <per shift>]',
      '[{A} ^(work|do|put in) {duration} {shifts} [this week|last month]]',
      '[{A} (^earn|^make|^be paid|^want to earn|^need) ${pay} [<total>]]',
    ],
    questions: {
      pay: '<howMuch> (^do|will) {A} (earn|make|get [paid]) [<total>]|<find> {A.his} (pay|earnings|paycheck)',
      duration: 'how many {shifts} (^do|must|does) {A} [have to] work',
      wage: '<howMuch> (^do {A} (earn|make)|is that) <per shift>|<find> {A.his} (rate|pay per {shift})',
    },
  },
  {
    id: 'fee-and-rate',
    weight: 4,
    words: {
      'service tick':
        'taxi/mile, plumber/hour, gym/month, bike rental/hour, car rental/day, phone plan/minute, parking garage/hour, electrician/hour, caterer/guest, bowling alley/game, fair/ride, printer/page, moving company/hour, hotel/night',
    },
    variables: { fee: 'money', rate: 'price', duration: 'small', total: '=fee+rate*duration' },
    facts: [
      '(a|the) {service} (charges|costs|is) (${fee} [up front|to start|flat] (plus|and then|and) ${rate} <per tick>|${rate} <per tick> (plus|and) a ${fee} (fee|deposit|base charge))',
    ],
    questions: {
      total:
        '(how much (is it|does it cost|will {A} pay) for|[<find> the] (cost|total) (of|for)) {duration} {ticks}',
      duration:
        '({A} paid|the bill was|{A} has) ${total}. how many {ticks} (was that|did {A} pay for|can {A} get)',
    },
  },
  {
    id: 'regular-saving',
    weight: 3,
    variables: { start: 'money', rate: 'price', duration: 'factor', final: '=start+rate*duration' },
    facts: [
      '{A} (has|already has|starts with) ${start} [saved]',
      '{A} (saves|adds|puts away|earns) ${rate} <per period>',
    ],
    questions: {
      final: '<howMuch> will {A} have (after|in) {duration} {periods}',
      duration:
        'how many {periods} (until {A} has|to reach|will it take to (get to|afford a {purchase} for)) ${final}',
      'rate*duration': 'how much [more] will {A} (save|add) in {duration} {periods}',
    },
  },
  {
    id: 'recipe',
    weight: 4,
    words: { dish: 'cake, batch, loaf, pie, pizza, serving, dress, pot, wall, costume' },
    variables: { each: 'measure', itemCount: 'small', total: '=each*itemCount' },
    facts: [
      '(each|one|a) {dish} (needs|takes|uses|requires|calls for) {each} {units} of {substance}|{A} ^(use|need) {each} {units} of {substance} (for each|per|to make one) {dish}|{A} ^use {total} {units} of {substance} (for|to make) {itemCount} {dishs}',
    ],
    distractors: 'each {dish} also (needs|takes) {y} {unit2s} of {substance2}|<aside>',
    questions: {
      total:
        '(how much [{substance}]|how many {units} [of {substance}]) [(does {A} need|is needed)] (for|to make) {itemCount} {dishs}',
      itemCount: 'how many {dishs} can {A} make (with|from) {total} {units}',
      each: '(how much {substance}|how many {units}) (per|for each|goes into one) {dish}',
    },
  },
  {
    id: 'scaled-recipe',
    weight: 2,
    words: { portion: 'person, serving, cookie, pancake, guest, muffin, portion' },
    variables: { amount: 'measure', serves: '2..24/2', other: '2..40' },
    facts: [
      '(a|the|{A.s}) recipe (for {serves} {portions} (needs|uses|calls for|takes) {amount} {units} of {substance}|(needs|uses|calls for) {amount} {units} of {substance} (for|and makes|to make) {serves} {portions})|{amount} {units} of {substance} (makes|for|feeds) {serves} {portions}',
    ],
    questions: {
      'amount/serves*other':
        '(how much [{substance}]|how many {units}) [(does {A} need|is needed)] for {other} [{portions}]',
    },
  },
  {
    id: 'fraction-of',
    weight: 5,
    variables: { share: 'fraction', total: '12..360/12', part: '=total*share' },
    facts: [
      '({A} ^have|there ^are) {total} {items}. {share} of (them|the {items}) ^are {color}|{share} of (the|{A.s}) {total} {items} ^are {color}|{share} of (the|{A.s}) {items} ^are {color}. {part} [{items}] ^are {color}',
    ],
    questions: {
      part: 'how many ([{items}] ^are {color}|{color} {items} ^are there)',
      'total-part': 'how many [{items}] ^are not {color}',
      total: 'how many {items} ^are there <total>',
    },
  },
  {
    id: 'fraction-used',
    weight: 3,
    variables: { share: 'fraction', total: '12..360/12', part: '=total*share' },
    facts: ['{A} ^(have|buy|make) {total} {items}', '{A} ^<lose> {share} of (them|the {items})'],
    questions: { 'total-part': '<askLeft A item>', part: '<askLost A item>' },
  },
  {
    id: 'number-puzzle',
    weight: 3,
    variables: {
      unknown: 'factor',
      times: 'small',
      gap: 'factor',
      raised: '=unknown*times+gap',
      lowered: '=unknown*times-gap',
    },
    facts: [
      '({times} times a number (plus|increased by) {gap}|{gap} more than {times} times a number|the sum of {gap} and {times} times a number) (is|equals|gives) {raised}|({times} times a number (minus|decreased by|less) {gap}|{gap} less than {times} times a number) (is|equals|gives) {lowered}|{A} ^think of a number, ^multiply it by {times} and (^add {gap} to get {raised}|^subtract {gap} to get {lowered})',
    ],
    questions: { unknown: '<find> (the|that) number|what number is it' },
  },
  {
    id: 'one-step-puzzle',
    weight: 3,
    variables: {
      unknown: 'count',
      other: 'factor',
      added: '=unknown+other',
      reduced: '=unknown-other',
      multiplied: '=unknown*other',
      divided: '=unknown/other',
    },
    facts: [
      '(a number (plus|increased by) {other}|{other} more than a number|the sum of a number and {other}|{other} added to a number) (is|equals|gives) {added}|(a number (minus|decreased by) {other}|{other} less than a number|{other} subtracted from a number) (is|equals|leaves) {reduced}|(a number (times|multiplied by) {other}|{other} times a number|the product of a number and {other}) (is|equals|gives) {multiplied}|a number divided by {other} (is|equals|gives) {divided}|the (sum of two numbers is {added}|product of two numbers is {multiplied}) and one of them is {other}',
    ],
    questions: { unknown: '<find> (the|that|the missing|the other) number' },
  },
];
