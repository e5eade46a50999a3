import type { Story } from '../story';

const HEADCOUNT_IN =
  '(#N [more|new] {creatures}|#N more|another #N) (came|arrived|joined|got on|moved in|landed|entered|were born|signed up|are expected|will arrive|were added|walked in|were brought in)';
const HEADCOUNT_OUT =
  '#N [{creatures}|of them] (left|went home|got off|moved (away|out)|flew off|quit|dropped out|were adopted|will leave|wandered away|were sent away|are (absent|away|out))';
const MONEY_IN =
  '{A} ^(earn|get|receive|find|win|deposit|make|be paid|be given|borrow|add|collect) $#N [from {A.his} {relative}|for {A.his} birthday|babysitting|at work|in tips|as a bonus]|{A} ^get a $#N (refund|bonus|paycheck|rebate|gift|allowance)|({A.his} {relative}|{B}) ^(give|pay|send|lend) {A.him} $#N|{A} ^sell a {product9} for $#N|a (deposit|refund|payment) of $#N (came in|arrived)';
const MONEY_OUT =
  '{A} ^(spend|pay|use|blow) $#N (on|for) {expense#K}|{A} ^(buy|get|order|rent) ({expense#K}|a {product#K}) for $#N|{A} ^(withdraw|lose|donate|take out|tip) $#N|{A} ^(give|lend|pay|send) ($#N to {C.him}|{C.him} $#N)|{expense#K} ^cost {A.him} $#N|{A} ^(pay|be charged) a $#N (fee|fine|bill)';
const STOCK_IN =
  '({A}|the staff|volunteers|a crew|someone|the owner) (^|will |are going to |plan to )(add|plant|put in|bring|deliver|install|place|build|stock|set up|order|unload|drop in|hang) #N [more|new] {items} [today|tomorrow|inside|this week|there]|#N [more|new] {items} (^are|will be) (added|delivered|planted|brought in|put in|donated)|a (shipment|delivery|load) (of|with) #N {items} (arrived|comes in)|it ^(receive|get) #N [more] [{items}]';
const STOCK_OUT =
  '({A}|the staff|volunteers|a crew|someone|customers) (^|will |are going to |had to )(remove|take out|cut down|sell|haul away|take|use|throw out|buy|borrow|pull out|clear away) #N [of the] {items} [today|tomorrow|this week]|#N {items} (^are|will be) (removed|sold|taken away|shipped|thrown out|stolen|checked out)|it ^(ship|sell|lose) #N [{items}]';
const LEDGER_VARIABLES = { gained: 'count', alsoGained: 'count', lost: 'count', alsoLost: 'count' };
const LEDGER_TERMS = ['gained', 'alsoGained', 'lost', 'alsoLost'];
const LEDGER_CHANGE = '+gained+alsoGained-lost-alsoLost';

/** Lists the optional events of a ledger. In a template, #N is the amount and #K a word's draw number. */
function listEvents(increase: string, decrease: string): string[] {
  const fillEvent = (template: string, name: string, drawNumber: string): string =>
    template.replaceAll('#N', `{${name}}`).replaceAll('#K', drawNumber);
  return [
    `[${fillEvent(increase, 'gained', '2')}]`,
    `[[${fillEvent(increase, 'alsoGained', '3')}]]`,
    `[${fillEvent(decrease, 'lost', '4')}]`,
    `[[${fillEvent(decrease, 'alsoLost', '5')}]]`,
  ];
}

/** A starting amount and any mix of increases and decreases, in any order. */
export const LEDGER_STORIES: Story[] = [
  {
    id: 'item-ledger',
    weight: 22,
    variables: { start: 'count', ...LEDGER_VARIABLES, final: `=start${LEDGER_CHANGE}` },
    optionalTerms: LEDGER_TERMS,
    introduction:
      '<ownsInitially A start item>|{A} ^(have|own|collect) ({start} {items} and {x} {item9s}|{x} {item9s} and {start} {items})|{A} ^have {start} {items}(, and|.| of which) {y} <trait>|{D} ^have {x} {items}. {A} ^have {start} {items}',
    isUnordered: true,
    facts: [
      '[<gains A gained item>]',
      '[[<gains A alsoGained item>]]',
      '[<loses A lost item>]',
      '[[<loses A alsoLost item>]]',
    ],
    questions: {
      final: '<askNow A item>|<askLeft A item>|how many {items} ^do {A} have [now]',
      start: '(<ownsFinally A final item>). <askInitial A item>',
    },
  },
  {
    id: 'compact-ledger',
    weight: 6,
    variables: { start: 'count', ...LEDGER_VARIABLES, final: `=start${LEDGER_CHANGE}` },
    optionalTerms: LEDGER_TERMS,
    facts: [
      '{A} ^(have|start with|pick|bake|catch|buy|collect) {start} {items} [from the {location}][, ^<gain> {gained} [more]][, ^<lose> {lost}][,] and [then] (^<lose> {alsoLost} [{items}]|^<give> {alsoLost} [{items}] to {B.him}|^<give> {B.him} {alsoLost} [of the {items}]|^let {alsoLost} go|^<gain> {alsoGained} [more]|^(get|take|borrow|buy) {alsoGained} [{items}] from {B.him})|{A} ^<lose> {lost} {items} and ^<gain> {gained}. {A} (started|began) with {start}',
    ],
    questions: { final: '<askNow A item>|<askLeft A item>' },
  },
  {
    id: 'stock-ledger',
    weight: 10,
    variables: { start: 'count', ...LEDGER_VARIABLES, final: `=start${LEDGER_CHANGE}` },
    optionalTerms: LEDGER_TERMS,
    introduction:
      '(there ^are [currently]|the {location} ^have) ({start} {items}|{start} {items}|{start} {items} and {x} {item9s}|{x} {item9s} and {start} {items}) [in the {location}|in stock|right now|on display]',
    isUnordered: true,
    facts: listEvents(STOCK_IN, STOCK_OUT),
    distractors:
      '(the staff|a crew) (will add|removed|sold) {y} {item9s}|{items} are sold in {container9s} of {y}|{y} of them <trait>|<aside>',
    questions: {
      final:
        'how many {items} (will (there be|the {location} have)|are (there|in the {location})|does the {location} have) [now|in the end|afterwards|once (the work is done|they finish|it is over)]',
      start:
        '(afterwards|when it is all done) there (are|will be) {final} {items}. how many were there <initially>',
    },
  },
  {
    id: 'headcount-ledger',
    weight: 7,
    variables: { start: 'count', ...LEDGER_VARIABLES, final: `=start${LEDGER_CHANGE}` },
    optionalTerms: LEDGER_TERMS,
    introduction:
      'there ^are ({start} {creatures}|{start} {creatures} and {x} {creature2s}) {venue}|(a|the) (town|village|school|club|class|farm|shelter) ^have {start} {creatures}',
    isUnordered: true,
    facts: listEvents(HEADCOUNT_IN, HEADCOUNT_OUT),
    distractors: '{y} [of them] <trait>|{y} {creature2s} (came|left) too|<aside>',
    questions: {
      final:
        'how many {creatures} (are there [now]|are {venue} [now]|remain|are present)|<find> the (population|number of {creatures}|headcount) now',
    },
  },
  {
    id: 'money-ledger',
    weight: 12,
    variables: {
      start: 'money',
      gained: 'money',
      alsoGained: 'price',
      lost: 'price',
      alsoLost: 'price',
      final: `=start${LEDGER_CHANGE}`,
    },
    optionalTerms: LEDGER_TERMS,
    introduction:
      '[{A}] (had|^have|started [the (day|week|month)] with|^bring|^save|left home with) ${start?} [in {A.his} (wallet|account|pocket|purse|savings)]|{A.s} (balance|budget|allowance|gift card) (was|is) ${start}',
    isUnordered: true,
    facts: listEvents(MONEY_IN, MONEY_OUT),
    questions: {
      final:
        "<howMuch> (does {A} have [now|left]|is left|remains)|[<find> (the|{A.his})] [new] balance|what's left|where does that leave {A.him}",
      start:
        '{A} (now has|has|came home with|ended up with) ${final} [left]. <howMuch> did {A} (have <initially>|start with|take along)',
    },
  },
  {
    id: 'measure-ledger',
    weight: 6,
    variables: {
      start: 'measure',
      gained: 'measure',
      alsoGained: 'measure',
      lost: 'measure',
      alsoLost: 'measure',
      final: `=start${LEDGER_CHANGE}`,
    },
    optionalTerms: LEDGER_TERMS,
    introduction:
      '{A} ^(fill|load) a {container} with {start} {units} of {substance}|a {container} ^(hold|contain|have) {start} {units} of {substance}',
    isUnordered: true,
    facts: listEvents(
      '<then> {A} ^(add|pour in|put in|top it up with|mix in) [another] #N ({units}|{unit}) [of {substance}]',
      '<then> {A} ^(pour out|use|take out|spill|drain|scoop out|remove|drink) #N ({units}|{unit}) [of the {substance}]|#N {units} (leaked [out]|evaporated|spilled|drained away)',
    ),
    questions: {
      final:
        '(how much {substance}|how many {units}) (is in (the {container}|it) [now]|is left|is there now|remains)',
    },
  },
  {
    id: 'level-ledger',
    weight: 3,
    isSigned: true,
    words: {
      'gauge scale':
        'elevator/floor, balloon/foot, temperature/degree, share price/point, submarine/meter, river/inch, drone/meter, score/point',
    },
    variables: {
      start: 'factor',
      gained: 'factor',
      alsoGained: 'factor',
      lost: 'factor',
      alsoLost: 'factor',
      final: `=start${LEDGER_CHANGE}`,
    },
    optionalTerms: LEDGER_TERMS,
    introduction: 'the {gauge} (was|starts|started|is) at {start} [{scales}]',
    isUnordered: true,
    facts: listEvents(
      '[then] it ^(rise|climb|go up|gain|increase|warm up) [by] #N [{scales}]',
      '[then] it ^(fall|drop|go down|lose|descend|sink|cool) [by] #N [{scales}]',
    ),
    questions: {
      final: '(where|what) is (it|the {gauge}) now',
      [`0${LEDGER_CHANGE}`]: '<find> the (net|overall) change',
    },
  },
];
