import type { Story } from '../story';

const ARRIVES =
  '<then> {came?} (more|more {creatures}|new {creatures}|other {creatures}|{creatures}) (came|arrived|joined them|joined|came in|showed up|got on|entered|came to join them|were added|moved in|landed|flew in|swam over|walked in|boarded|climbed aboard|hopped on|were born|hatched|signed up|enrolled|appeared|pulled in|turned up|were brought in|checked in|sat down|came along)';
const DEPARTS =
  '<then> {went?} ({creatures}|of them|of the {creatures}|) (left|went away|went home|got off|flew away|ran off|got out|quit|dropped out|were taken away|moved away|had to leave|flew off|swam away|walked out|drove off|departed|escaped|wandered off|were adopted|were sold|were picked up|checked out|stepped off|went inside|were sent home|died|hopped away|transferred out|were eliminated|exited)';
const PRESENT =
  '[at first|initially|this morning] there (^are|were) {start?} {creatures} {venue}|{start?} {creatures} were [sitting|playing|waiting] {venue}';
const PRESENT_FINALLY =
  '[(now|then|after that) there (are|were) {final} [{creatures}] [{venue}]|there are [now] {final} {creatures} {venue} [now]]';
const ASK_PRESENT =
  'how many [{creatures}] (are {venue} now|are there [{venue}] now|^are [there] {venue} <now>|are there)';
const ASK_PRESENT_INITIALLY = 'how many {creatures} were (there|{venue}) <initially>';
const ASK_ARRIVED =
  'how many [more|new] {creatures} (came|arrived|joined [them]|got on|were added|entered)';
const ASK_DEPARTED =
  'how many {creatures} (left|went away|got off|went home|flew away|quit|have left)';

export const CHANGE_STORIES: Story[] = [
  {
    id: 'gain',
    weight: 6,
    variables: { start: 'count', gained: 'count', final: '=start+gained' },
    facts: ['<ownsInitially A start item>', '<gains A gained item>', '[<ownsMore A final item>]'],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askNow A item>|how many {items} ^do {A} have <total>',
      gained: '<askGained A item>',
      start: '<askInitial A item>',
    },
  },
  {
    id: 'loss',
    weight: 7,
    variables: { lost: 'count', final: 'count', start: '=lost+final' },
    facts: ['<ownsInitially A start item>', '<loses A lost item>', '[<ownsFinally A final item>]'],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askLeft A item>',
      lost: '<askLost A item>',
      start: '<askInitial A item>',
    },
  },
  {
    id: 'loss-then-gain',
    weight: 5,
    variables: {
      lost: 'count',
      kept: 'count',
      start: '=lost+kept',
      gained: 'count',
      final: '=start-lost+gained',
    },
    facts: [
      '<ownsInitially A start item>',
      '<loses A lost item>',
      '<gains A gained item>',
      '[<ownsMore A final item>]',
    ],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askNow A item>',
      start: '<askInitial A item>',
      gained: '<askGained A item>',
      lost: '<askLost A item>',
      'gained-lost': 'how many more {items} did {A} (get|<gain>) than [{A} did] (lose|<lose>)',
      'lost-gained': 'how many more {items} did {A} (lose|<lose>) than [{A} did] (get|<gain>)',
    },
  },
  {
    id: 'gain-then-loss',
    weight: 4,
    variables: { start: 'count', gained: 'count', lost: 'count', final: '=start+gained-lost' },
    facts: [
      '<ownsInitially A start item>',
      '<gains A gained item>',
      '<loses A lost item>',
      '[<ownsFinally A final item>]',
    ],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askLeft A item>',
      start: '<askInitial A item>',
      lost: '<askLost A item>',
      gained: '<askGained A item>',
    },
  },
  {
    id: 'two-losses',
    weight: 4,
    variables: {
      first: 'count',
      second: 'count',
      final: 'count',
      gone: '=first+second',
      start: '=final+first+second',
    },
    identities: ['final = start-first-second', 'gone = start-final'],
    facts: [
      '<ownsInitially A start item>',
      '<loses A first item>. <loses A second item>|{A} ^<give> {first} [{items}] to {B.him} and {second} [{items}] to {C.him}|{A} ^<lose> {first} [{items}] {time} and {second} [more] {later}|{A} ^<lose> {first} and ^<lose> {second}',
      '[<ownsFinally A final item>]',
    ],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askLeft A item>',
      start: '<askInitial A item>',
      gone: '<askLost A item> [<total>]|how many <fewer> {items} does {A} have now than <initially>',
    },
  },
  {
    id: 'two-recipients',
    weight: 3,
    variables: { first: 'count', second: 'count', final: 'count', start: '=final+first+second' },
    facts: [
      '<ownsInitially A start item>',
      '{A} ^give {first?} [{items}] to {B.him} and {second?} [{items}] to {C.him}|{A} ^give {B.him} {first?} {items} and {C.him} {second?} {items}',
      '[<ownsFinally A final item>]',
    ],
    questions: {
      'first+second':
        'how many {items} did {A} give (away|to {B.him} and {C.him}|to {A.his} friends) [<total>]',
      first: 'how many [{items}] did ({A} give [to] {B.him}|{B} get)',
      second: 'how many [{items}] did ({A} give [to] {C.him}|{C} get)',
      'first-second':
        'how many more {items} did ({A} give to {B.him} than to {C.him}|{B} get than {C})',
      'second-first':
        'how many (more {items} did {C} get than {B}|<fewer> {items} did {B} get than {C})',
    },
  },
  {
    id: 'two-gains',
    weight: 3,
    variables: { start: 'count', first: 'count', second: 'count', final: '=start+first+second' },
    facts: [
      '<ownsInitially A start item>',
      '<gains A first item>. <gains A second item>|{A.s} {relative} ^give {A.him} {first} [{items}] and {A.his} {relative2} ^give {A.him} {second} [{items}|more]|{A} ^<gain> {first} [more] {time} and {second} [more] {later}',
      '[<ownsMore A final item>]',
    ],
    distractors: '<otherStock A item>',
    questions: {
      final: '<askNow A item>',
      start: '<askInitial A item>',
      'first+second':
        '<askGained A item> [<total>]|how many more {items} does {A} have now than <initially>',
    },
  },
  {
    id: 'transfer',
    weight: 3,
    variables: {
      moved: 'count',
      giverFinal: 'count',
      giver: '=giverFinal+moved',
      taker: 'count',
      takerFinal: '=taker+moved',
    },
    facts: [
      '<owns A giver item>. <owns B taker item>|<owns B taker item> and <owns A giver item>',
      '{A} ^<give> ({moved} [{items}] to {B.him}|{B.him} {moved} [{items}|of them])|{B} ^(take|borrow|get|win|buy) {moved} [{items}] from {A.him}',
    ],
    questions: {
      giverFinal: '<askLeft A item>',
      takerFinal: 'how many {items} (does {B} have [now]|^do {B} end [up] with|will {B} have)',
    },
  },
  {
    id: 'two-stocks',
    weight: 4,
    variables: {
      lost: 'count',
      kept: 'count',
      first: '=lost+kept',
      otherLost: 'count',
      otherKept: 'count',
      second: '=otherLost+otherKept',
    },
    facts: [
      '{A} ^(have|have|make|buy|get) {first} {items} and {second} {item2s}',
      '{A} ^<lose> {lost} [of the] {items} [and {otherLost} [of the] {item2s}]|{A} ^<lose> {otherLost} {item2s} [and {lost} {items}]|(now|afterwards) {A} has [only] {kept} {items} [and {otherKept} {item2s}] left',
    ],
    questions: {
      kept: 'how many {items} (^do {A} have left|^are left|does {A} still have|does {A} have now)',
      otherKept:
        'how many {item2s} (^do {A} have left|^are left|does {A} still have|does {A} have now)',
      lost: 'how many {items} did {A} <lose>',
      otherLost: 'how many {item2s} did {A} <lose>',
      'lost-otherLost': 'how many more {items} than {item2s} did {A} <lose>',
      'otherLost-lost': 'how many more {item2s} than {items} did {A} <lose>',
      'first-second': 'how many more {items} than {item2s} did {A} have <initially>',
      'first+second-lost': 'how many {items} and {item2s} ^do {A} have left <total>',
    },
  },
  {
    id: 'arrivals',
    weight: 3,
    variables: { start: 'count', came: 'count', final: '=start+came' },
    facts: [PRESENT, ARRIVES, PRESENT_FINALLY],
    distractors:
      '{x} {creature2s} (are|were|came) [there|nearby] too|{x} {creature2s} left|<aside>',
    questions: {
      final: `${ASK_PRESENT}|how many {creatures} ^are [there] {venue} <total>`,
      came: ASK_ARRIVED,
      start: ASK_PRESENT_INITIALLY,
    },
  },
  {
    id: 'departures',
    weight: 3,
    variables: { final: 'count', went: 'count', start: '=final+went' },
    facts: [PRESENT, DEPARTS, PRESENT_FINALLY],
    distractors:
      '{x} {creature2s} (are|were|came) [there|nearby] too|{x} {creature2s} left|<aside>',
    questions: {
      final: `${ASK_PRESENT}|how many {creatures} (^are left|stayed|remain|are still) [{venue}]`,
      went: ASK_DEPARTED,
      start: ASK_PRESENT_INITIALLY,
    },
  },
  {
    id: 'turnover',
    weight: 4,
    variables: {
      stayed: 'count',
      went: 'count',
      start: '=stayed+went',
      came: 'count',
      final: '=start-went+came',
      growth: '=came-went',
    },
    identities: ['growth = final-start'],
    facts: [
      PRESENT,
      `(${DEPARTS}) (and|while|but) (${ARRIVES})|(${ARRIVES}) (and|while|but) (${DEPARTS})`,
      PRESENT_FINALLY,
    ],
    questions: {
      final: ASK_PRESENT,
      came: ASK_ARRIVED,
      went: ASK_DEPARTED,
      start: ASK_PRESENT_INITIALLY,
      growth:
        'how many more {creatures} ((came|arrived|got on) than (left|got off|went away)|are there now than <initially>)',
    },
  },
  {
    id: 'container-added',
    weight: 3,
    variables: { start: 'count', added: 'count', final: '=start+added' },
    facts: [
      'there (^are|are [currently]) {start?} {items} (in|on) (the|a) {container}|(the|a) {container} ^(hold|have|contain) {start?} {items}',
      '({A}|the workers|someone) (^put|^place|^add|^drop|^stack|will put|will add|^plant|^store) {added?} [more] [{items}] [(in|into) the {container}|there|today]|{added?} more [{items}] ^are (added|put in|delivered)',
      '[(now|when that is done) (there are|it holds|the {container} has) {final} [{items}] [<total>]]',
    ],
    distractors:
      'there ^are [also] {x} {item9s} in the {container}|{D} ^have {x} {items} in a {container9}|{D} ^(put|take) {x} {item9s}|<aside>',
    questions: {
      final:
        'how many {items} (are [there] in the {container} [now]|are [there] now [<total>]|will (there be|the {container} have) [when that is done])',
      added:
        'how many {items} (were (added|put in the {container})|did {A} (add|put in|place in the {container}))',
      start: 'how many {items} were in the {container} <initially>',
    },
  },
  {
    id: 'container-removed',
    weight: 3,
    variables: { final: 'count', taken: 'count', start: '=final+taken' },
    facts: [
      'there ^are {start?} {items} in (the|a) {container}|(the|a) {container} ^(hold|have|contain) {start?} {items}|{start?} {items} ^are in a {container}',
      '{A} ^(take|remove|pull|eat|grab|use|pick) {taken?} [{items}] [(out of|from) the {container}|out|away]|{taken?} [{items}] ^are (taken [out|away]|removed|sold|eaten|cut down|checked out)',
      '[{final} [{items}] (^are left|remain|are still there) [in the {container}]|now there are {final} [{items}] in the {container}]',
    ],
    distractors:
      'there ^are [also] {x} {item9s} in the {container}|{D} ^have {x} {items} in a {container9}|{D} ^(put|take) {x} {item9s}|<aside>',
    questions: {
      final: 'how many {items} (^are left|remain|are still|are now|will be) [in the {container}]',
      taken: 'how many {items} (were (taken|removed)|did {A} (take|remove|take out))',
      start: 'how many {items} were (in the {container}|there) <initially>',
    },
  },
  {
    id: 'shortfall',
    weight: 4,
    variables: { have: 'count', missing: 'count', goal: '=have+missing' },
    facts: [
      '{A} (^need|^want|^plan|^have|^be asked|^hope) to {act} {goal} {works} [<total>|this week|to win]|{A.s} (goal|target) ^be [to {act}] {goal} {works}|there ^are {goal} {works} to {act}',
      '{A} (has [already] ^^{act}|[already] ^{act}|has finished|^manage to {act}) {have?} [{works}|of them] [so far|already]',
      '[{A} still (has|needs) {missing} [more] [{works}] to (go|{act})]',
    ],
    distractors: '{A} ^{act2} {x} {work2s}|{D} ^{act} {x} {works}|<aside>',
    questions: {
      missing:
        'how many (more|more {works}|{works}) (does {A} [still] (need|have) to {act}|must {A} {act}|are left [to {act}]|to go|are needed)',
      have: 'how many {works} (has {A} ^^{act}|did {A} {act}) [so far|already]',
      goal: 'how many {works} (did {A} have to {act}|are there) <total>',
    },
  },
  {
    id: 'shortfall-two-parts',
    weight: 2,
    variables: { first: 'count', second: 'count', missing: 'count', goal: '=first+second+missing' },
    facts: [
      '{A} (^need|^want|^have) to {act} {goal} {works}|{A.s} goal ^be {goal} {works}',
      '{A} ^{act} {first} [{works}] {time} and {second} [{works}|more] {later}',
    ],
    questions: {
      missing:
        'how many more [{works}] (does {A} [still] (need|have) to {act}|are left|are needed)',
      'first+second': 'how many {works} has {A} ^^{act} [so far|<total>]',
    },
  },
  {
    id: 'measure-used',
    weight: 4,
    variables: { used: 'measure', final: 'measure', start: '=used+final' },
    facts: [
      '({A} ^(have|buy|make|start with)|a (tank|bucket|jug|bag|container|barrel) ^(hold|contain|have)|there ^are) {start} {units} of {substance}|{A} had some {substance}',
      '{A} ^(use|use up|spill|pour out|sell|give away|cut off|take out|eat|drink|waste) {used} {units} [of it|of {substance}|of the {substance}] [for a (project|recipe|party)]|{used} {units} (leaked out|^are used|spilled|evaporated|^are sold)|{A} used some [of it]',
      '[{final} {units} (^are left|remain)|{A} has {final} {units} left]',
    ],
    distractors: '{A} [also] ^(have|use|buy) {x} {unit2s} of {substance2}|<aside>',
    questions: {
      final:
        '(how much [{substance}]|how many {units} [of {substance}]) (is left [over]|remains|^do {A} have left|does {A} have now|is there now)',
      used: '(how much [{substance}]|how many {units} [of {substance}]) (did {A} use|was used|is gone)',
      start: '(how much {substance}|how many {units}) (did {A} have|was there) <initially>',
    },
  },
  {
    id: 'measure-added',
    weight: 3,
    variables: { start: 'measure', added: 'measure', final: '=start+added' },
    facts: [
      '({A} ^(have|use|buy|pour|put in)|a (tank|bucket|bowl|container|truck) ^(hold|contain|have)) {start} {units} of {substance}',
      '<then> {A} ^(add|pour in|buy|get|put in|mix in) ({added} more {units}|another {added} {units}|{added} {units} [more]) [of {substance}]|{A} added some more',
      '[now there (is|are) {final} {units} [<total>]]',
    ],
    distractors: '{A} [also] ^(have|use|buy) {x} {unit2s} of {substance2}|<aside>',
    questions: {
      final:
        '(how much {substance}|how many {units} [of {substance}]) (is there now|is that <total>|does {A} have [now|<total>]|^do it hold now)',
      added: '(how much [{substance}]|how many {units}) (did {A} add|was added)',
    },
  },
  {
    id: 'level-change',
    weight: 3,
    words: {
      'gauge scale':
        "temperature/degree, plant's height/inch, tree's height/foot, water level/meter, score/point, population/person, dog's weight/pound, baby's weight/ounce, odometer/mile, enrollment/student, price/dollar, snow depth/inch, attendance/person, hair length/inch, balance/dollar, altitude/foot",
    },
    variables: { low: 'measure', change: 'measure', high: '=low+change' },
    facts: [
      'the {gauge} was {low} {scales} [{time}]. (it (rose|grew|increased|went up|climbed|gained) [by] {change} [{scales}]|(now it is|it (rose|grew|went up) to) {high} [{scales}])|the {gauge} (rose|increased|went up|grew) (by {change} [{scales}] to|from {low} to) {high} {scales}',
    ],
    questions: {
      high: 'what is (the {gauge}|it) now|<find> the new {gauge}',
      change:
        '[by] (how much|how many {scales}) did (it|the {gauge}) (rise|grow|increase|go up|change)|<find> the (increase|change)',
      low: 'what was (it|the {gauge}) <initially>',
    },
  },
  {
    id: 'level-drop',
    weight: 2,
    words: {
      'gauge scale':
        'temperature/degree, water level/meter, score/point, population/person, weight/pound, price/dollar, snow depth/inch, attendance/person, hair length/inch, balance/dollar, altitude/foot, pencil length/centimeter',
    },
    variables: { low: 'measure', change: 'measure', high: '=low+change' },
    facts: [
      'the {gauge} was {high} {scales} [{time}]. (it (fell|dropped|decreased|went down|shrank|was cut|was reduced) [by] {change} [{scales}]|(now it is|it (fell|dropped|went down) to) {low} [{scales}])|the {gauge} (fell|dropped|decreased|went down) (by {change} [{scales}] to|from {high} to) {low} {scales}',
    ],
    questions: {
      low: 'what is (the {gauge}|it) now|<find> the new {gauge}',
      change:
        '[by] (how much|how many {scales}) did (it|the {gauge}) (fall|drop|decrease|go down)|<find> the (decrease|drop)',
      high: 'what was (it|the {gauge}) <initially>',
    },
  },
];
