import type { Story } from '../story';

/** Comparisons that combine with changes, so that the wording alone does not give the operation. */
export const DIFFERENCE_STORIES: Story[] = [
  {
    id: 'compare-after-gain',
    weight: 4,
    variables: { first: 'count', second: 'count', added: 'count' },
    facts: [
      '({A} ^have|there ^are|a {container} ^hold) {first} {items} and {second} {item2s}',
      '<then> ({A} ^(add|buy|get|find|put in|bring) {added} more {items}|{added} more {items} (^are added|arrived|came))',
    ],
    questions: {
      'first+added': 'how many {items} (are there|does {A} have) [now|<total>]',
      'first+added-second': 'how many more {items} than {item2s} (are there|does {A} have) [now]',
      'second-(first+added)':
        'how many (more {item2s} than {items}|<fewer> {items} than {item2s}) (are there|does {A} have) [now]',
      'first+second+added':
        'how many ({items} and {item2s}|things|items) (are there|does {A} have) [now|<total>]',
      'first-second': 'how many more {items} than {item2s} (were there|did {A} have) <initially>',
    },
  },
  {
    id: 'compare-after-loss',
    weight: 3,
    variables: { kept: 'count', lost: 'count', first: '=kept+lost', second: 'count' },
    facts: [
      '{A} ^have {first} {items} and {B} ^have {second} [{items}]|{B} ^have {second} {items} (and|while) {A} ^have {first} [{items}]',
      '{A} ^<lose> {lost} [{items}|of {A.his} {items}]',
    ],
    questions: {
      'kept-second': 'how many more {items} does {A} have than {B} [now]',
      'second-kept':
        'how many (more {items} does {B} have than {A}|<fewer> {items} does {A} have than {B}) [now]',
      'kept+second': 'how many {items} do they have (now|left) [<total>|together]',
      kept: 'how many {items} does {A} have (left|now)',
    },
  },
  {
    id: 'gap-after-change',
    weight: 3,
    variables: { gap: 'count', moved: 'count', low: 'count' },
    facts: [
      '{A} ^have {gap} more {items} than {B}|{B} ^have {gap} <fewer> {items} than {A}',
      '[{B} ^have {low} {items}]',
    ],
    questions: {
      'gap-moved':
        '({A} ^<lose> {moved}|{B} ^<gain> {moved} more) [{items}]. how many more {items} does {A} have than {B} [now]',
      'gap+moved':
        '({B} ^<lose> {moved}|{A} ^<gain> {moved} more) [{items}]. how many more {items} does {A} have than {B} [now]',
      'low+gap-moved': '{A} ^<lose> {moved} [{items}]. how many {items} does {A} have (now|left)',
    },
  },
  {
    id: 'two-actions',
    weight: 6,
    words: {
      'enter exit':
        'buy/sell, make/sell, bake/eat, find/lose, receive/give away, pick/use, win/spend, collect/throw away, get/lose, catch/release, borrow/return, add/delete, plant/cut down, earn/use, order/serve',
    },
    variables: {
      start: 'count',
      entered: 'count',
      exited: 'count',
      net: '=entered-exited',
      final: '=start+entered-exited',
    },
    identities: ['net = final-start'],
    facts: [
      '[{A} ^have {start?} {items} [<initially>]]',
      '{A} ^{enter} {entered?} [new|more] {items} (and|but|and then) ^{exit} {exited?} [of them|{items}]|{A} ^{exit} {exited?} [old] {items} and ^{enter} {entered?} (new ones|more|{items})',
      '[now {A} has {final} [{items}]]',
    ],
    distractors: '{A} [also] ^{enter} {x} {item9s}|{A} ^{exit} {x} {item9s}|<aside>',
    questions: {
      net: 'how many more {items} (did {A} {enter} than [{A} did] {exit}|does {A} have now than <initially>)|how many <fewer> {items} did {A} {exit} than {enter}',
      final: '<askNow A item>',
      entered: 'how many [new] {items} did {A} {enter}',
      exited: 'how many {items} did {A} {exit}',
      start: '<askInitial A item>',
    },
  },
  {
    id: 'net-loss',
    weight: 4,
    words: {
      'enter exit':
        'buy/sell, make/sell, bake/eat, find/lose, receive/give away, pick/use, win/spend, collect/throw away, get/lose, add/delete, earn/use',
    },
    variables: {
      final: 'count',
      entered: 'count',
      net: 'count',
      exited: '=entered+net',
      start: '=final+net',
    },
    facts: [
      '[{A} ^have {start?} {items} [<initially>]]',
      '{A} ^{exit} {exited?} {items} (and|but|and then) ^{enter} {entered?} (new ones|more|{items})|{A} ^{enter} {entered?} [new|more] {items} and ^{exit} {exited?} [{items}]',
      '[now {A} has {final} [{items}]]',
    ],
    questions: {
      net: 'how many (more {items} did {A} {exit} than [{A} did] {enter}|<fewer> {items} (does {A} have now than <initially>|did {A} {enter} than {exit}))',
    },
  },
  {
    id: 'two-fates',
    weight: 4,
    words: { fate: 'lose, sell, give away, eat, use, break, donate, trade, throw away, keep' },
    variables: { first: 'count', second: 'count', final: 'count', start: '=first+second+final' },
    facts: [
      '<ownsInitially A start item>',
      '{A} ^{fate} {first?} [{items}|of them] and ^{fate2} {second?} [{items}]|{first?} [{items}] ^are ^^{fate} and {second?} ^are ^^{fate2}',
      '[only {final} [{items}] ^are left]',
    ],
    questions: {
      'first-second':
        'how many more {items} (did {A} {fate} than {fate2}|were ^^{fate} than ^^{fate2})',
      'second-first':
        'how many more {items} (did {A} {fate2} than {fate}|were ^^{fate2} than ^^{fate})',
      'first+second': 'how many {items} (did {A} {fate} or {fate2}|were ^^{fate} or ^^{fate2})',
      first: 'how many {items} (did {A} {fate}|were ^^{fate})',
      second: 'how many {items} (did {A} {fate2}|were ^^{fate2})',
    },
  },
  {
    id: 'partly-done',
    weight: 5,
    words: {
      ingredient:
        'flour, sugar, milk, butter, oil, water, oats, rice, cocoa, broth, sand, cement, paint, soil',
    },
    variables: {
      done: 'small',
      missing: 'small',
      first: '=done+missing',
      second: 'small',
      third: 'small',
      otherDone: 'small',
    },
    facts: [
      '(a recipe|the mix|{A.s} (recipe|project|soup)) (needs|takes|requires|calls for|asks for) {first} {units} of {ingredient}( and {second} {units} of {ingredient2}|, {second} {units} of {ingredient2} and {third} {units} of {ingredient3}|)',
      '[{A} (has [already] (added|used|measured|poured in)|already (added|put in)) ({done} {units} of {ingredient} [and {otherDone} {units} of {ingredient2}]|{otherDone} {units} of {ingredient2})]',
      '[{A} still needs {missing} more {units} of {ingredient}]',
    ],
    questions: {
      missing:
        '(how many [more] {units} of|how much [more]) {ingredient} (does {A} [still] (need|have) to add|is still needed|must {A} add)',
      'second-otherDone':
        '(how many [more] {units} of|how much [more]) {ingredient2} (does {A} [still] (need|have) to add|is still needed)',
      'first-second':
        'how many more {units} of {ingredient} than {ingredient2} (does it (need|take)|are needed <total>)',
      'missing-second':
        'how many more {units} of {ingredient} than {ingredient2} (are left to add|does {A} still have to add)',
      done: 'how many {units} of {ingredient} (has {A} added|did {A} put in) [so far|already]',
    },
  },
  {
    id: 'two-tasks',
    weight: 4,
    variables: {
      done: 'factor',
      missing: 'factor',
      first: '=done+missing',
      otherDone: 'factor',
      otherMissing: 'factor',
      second: '=otherDone+otherMissing',
    },
    facts: [
      '{A} (has|needs|wants|plans) to {act} {first} {works} and {act2} {second} {work2s}|there are {first} {works} to {act} and {second} {work2s} to {act2}',
      '[so far] {A} has (^^{act} {done} [of the] {works} [and ^^{act2} {otherDone} [of the] {work2s}]|^^{act2} {otherDone} [of the] {work2s})',
    ],
    questions: {
      missing: 'how many [more] {works} (does {A} still have to {act}|are left)',
      otherMissing: 'how many [more] {work2s} (does {A} still have to {act2}|are left)',
      'done-otherDone': 'how many more {works} has {A} ^^{act} than {work2s}',
      'first-second': 'how many more {works} than {work2s} are there [<total>]',
      'second-first': 'how many more {work2s} than {works} are there [<total>]',
    },
  },
  {
    id: 'contest',
    weight: 4,
    words: {
      racer:
        'rabbit, frog, kangaroo, cricket, squirrel, turtle, snail, dog, cat, goat, robot, red team, blue car, kite, rocket',
      move: 'jump, hop, run, crawl, travel, move, climb, go',
    },
    variables: {
      low: 'count',
      gap: 'count',
      middle: '=low+gap',
      rise: 'count',
      high: '=middle+rise',
    },
    facts: [
      '[the {racer} ^{move} {middle} {lengths}]',
      '[the {racer2} ^{move} {low} {lengths}]',
      '[the {racer2} ^{move} {gap} {lengths} less than the {racer}|the {racer} ^{move} {gap} {lengths} (farther|more) than the {racer2}]',
      '[the {racer3} ^{move} ({high} {lengths}|{rise} {lengths} (farther|more) than the {racer})|the {racer} ^{move} {rise} {lengths} less than the {racer3}]',
    ],
    questions: {
      low: 'how far ^do the {racer2} {move}',
      high: 'how far ^do the {racer3} {move}',
      middle: 'how far ^do the {racer} {move}',
      gap: 'how much (farther|further) ^do the {racer} {move} than the {racer2}',
      rise: 'how much (farther|further) ^do the {racer3} {move} than the {racer}',
    },
  },
  {
    id: 'price-difference',
    weight: 4,
    isUnordered: true,
    variables: { low: 'price', gap: 'price', high: '=low+gap' },
    facts: [
      '[(a|the) {product} ^cost ${high}|{A} ^buy a {product} for ${high}]',
      '[(a|the) {product2} ^cost ${low}|{A} ^buy a {product2} for ${low}]',
      '[the {product} ^cost ${gap} more than the {product2}|the {product2} (^cost ${gap} less|^be ${gap} cheaper) than the {product}]',
    ],
    distractors: '{A} ^have ${x}|a {product3} ^cost ${y}',
    questions: {
      gap: 'how much (more ^do the {product} cost|more expensive ^be the {product}) [than the {product2}]|how much (cheaper ^be the {product2}|less ^do the {product2} cost) [than the {product}]|<find> the (price difference|difference in price)',
      high: 'how much (^do the {product} cost|^be the {product})',
      low: 'how much (^do the {product2} cost|^be the {product2})',
      'high+low':
        'how much (do (both|they|the {product} and the {product2}) cost [together]|for both|did {A} spend on the {product} and the {product2})',
    },
  },
  {
    id: 'left-versus-gone',
    weight: 2,
    variables: { gone: 'count', kept: 'count', start: '=gone+kept' },
    facts: [
      'there ^are {start} {creatures} {venue}',
      '{gone} [of them|{creatures}] (left|went home|went away)|(after some left,|now) [only] {kept} [{creatures}] (remain|are still there|stayed)',
    ],
    questions: {
      'gone-kept': 'how many more {creatures} (left|went away) than (stayed|remained)',
      'kept-gone': 'how many more {creatures} (stayed|remained) than (left|went away)',
    },
  },
  {
    id: 'matching',
    weight: 2,
    words: {
      'holder thing':
        'child/chair, student/pencil, bird/worm, guest/plate, bottle/cap, dog/bone, letter/stamp, player/jersey, flower/bee, car/parking space, worker/helmet',
    },
    variables: { low: 'count', gap: 'count', high: '=low+gap' },
    facts: [
      'there ^are {high} {holders} (and|but only) {low} {things}|there ^are {low} {things} (for|and) {high} {holders}',
    ],
    questions: {
      gap: "how many {holders} (will not get|won't have|go without|are without) a {thing}|how many more {things} (are needed|do we need) [so that each {holder} has one]|how many (more {holders} than {things}|<fewer> {things} than {holders}) ^are there",
    },
  },
  {
    id: 'surplus',
    weight: 3,
    variables: { first: 'count', second: 'count', needed: 'count' },
    facts: [
      '({A}|a {business}) ^(order|make|buy|prepare|bring) {first} {color} {items} and {second} {color2} (ones|{items})|{A} ^(have|make) {first} {items} and {B} ^(have|make|bring) {second}',
      'only {needed} [{items}] ^are (needed|wanted|used|sold|eaten)|they ^(use|sell|eat|give away|lose) {needed} [of them]|{needed} [of them] ^are {flaw} and thrown out',
    ],
    questions: {
      'first+second-needed':
        'how many [{items}] (^are (left [over]|extra|spare|unused)|remain|^do they have left)|how many (extra|spare) {items} ^are there',
      'first+second': 'how many {items} were there <initially>',
    },
  },
  {
    id: 'two-person-change',
    weight: 3,
    variables: { start: 'count', first: 'count', second: 'count' },
    facts: ['there ^are {start} {items} in the {container}'],
    questions: {
      'start+first+second':
        '{A} ^(put in|add|place) {first} [more] [{items}] and {B} ^(put in|add|place) {second} [{items}]. how many {items} are [there] (now|in the {container} now|<total>)',
      'start-first-second':
        '{A} ^(take|remove|eat|use) {first} [{items}] and {B} ^(take|remove|eat|use) {second} [{items}]. how many {items} (are left|remain|are in the {container} now)',
      'start-first+second':
        '{A} ^(take|remove|eat|use) {first} [{items}] and [then] {B} ^(put in|add|put back) {second} [{items}]. how many {items} are (there|in the {container}) now',
      'first+second':
        '{A} ^(take|remove) {first} [{items}] and {B} ^(take|remove) {second} [{items}]. how many {items} (were taken|did they take) [<total>]',
    },
  },
];
