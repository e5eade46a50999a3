/** Shared templates. The comment above an entry lists its arguments. */
export const PHRASES: Record<string, string> = {
  gain: 'buy|buy|get|find|receive|win|collect|pick|make|earn|gather|pick up|order|purchase|borrow|add|bring home|obtain|acquire|gain|catch|harvest|bake|grow|adopt|inherit|download|dig up|discover|get hold of|take in|stock up on|print|build|create|save|grab',
  lose: 'lose|lose|sell|sell|eat|use|use up|give away|give away|donate|throw away|throw out|drop|break|misplace|return|hand out|trade away|spend|remove|delete|discard|lend out|pop|burn|crush|spill|waste|recycle|release|let go of|ship|mail|deliver|serve|send off|get rid of|toss|destroy|ruin|smash|tear|cook|drink|archive|pass out|leave behind|cash in|put away|take out|consume|cross off|pay',
  give: 'give|give|give|hand|lend|send|pass|sell|offer',
  buy: 'buy|buy|buy|get|purchase|order|pick up|grab',
  total: 'in all|in total|altogether|all together|total|combined|overall',
  then: '|||then|later|after that,|next,|afterwards|the next day|later on,|today',
  initially:
    'at first|to begin with|to start with|originally|initially|at the start|in the beginning|before|at the beginning',
  now: 'now|now|in the end|at the end|after that|afterwards',
  each: 'each|each|each|apiece|a piece|per item|ea',
  evenly: 'equally|equally|evenly|evenly|fairly|in equal amounts|',
  more: 'more|more|more|extra|additional|new',
  fewer: 'fewer|fewer|less',
  find: "what is|what is|what was|what's|find|calculate|work out",
  howMuch: 'how much|how much|how much money|how many dollars',
  trait:
    '^are {color}|^are {color}|^are (torn|chipped|faded|bent|signed|rare|favorites|a gift|from last year|wrapped)|^have (spots|stripes|labels)',
  // unit
  measureIn: '{#1s}|{#1s}|{#1}|of a {#1}',
  // period
  per: 'a {#1}|per {#1}|each {#1}|every {#1}',

  // person, variable, noun
  owns: '{#1} (^have|^have|^have|^own|^keep|^collect|^hold|^be carrying|has got) {#2?} {#3s} [in {#1.his} (collection|{container}|room|pocket)|at home||]',
  ownsInitially:
    '<owns #1 #2 #3>|<owns #1 #2 #3>|{#1} (^start|^begin|^start out|^start the day) with {#2?} {#3s}|(at first|initially|originally|yesterday|last week) {#1} had {#2?} {#3s}|{#1} had {#2?} {#3s} [<initially>]|{#1} ^(buy|pick|find|make|bake|receive|win|grow) {#2?} {#3s} [(at|from) the {location}|for a party]|there ^are {#2?} {#3s} in {#1.s} {container}',
  gains:
    '<then> {#1} ^<gain> ({#2?} <more> [{#3s}]|{#2?} {#3s}|{#2?} more {#3s}|another {#2} [{#3s}]) [at the {store}|from {#1.his} {relative}|from {B.him}|for {#1.his} birthday|||]|({B}|{#1.s} {relative}) ^(give|give|bring|buy|send|hand|lend) {#1.him} ({#2?} [more] {#3s}|{#2?} more|another {#2})|({B}|{#1.s} {relative}) ^give {#2?} [more] {#3s} to {#1.him}|{#1} ^be given {#2?} more [{#3s}]|{#1} ^(take|get) {#2?} [{#3s}] from {B.him}',
  loses:
    '<then> {#1} ^<lose> {#2?} ({#3s}|{#3s}|of them|of the {#3s}|of {#1.his} {#3s}|)|<then> {#1} ^<give> {#2?} ({#3s}|of them|of the {#3s}|) to ({C.him}|{#1.his} {relative2}|{#1.his} friends)|{#1} ^<give> ({C.him}|{#1.his} {relative2}) {#2?} [{#3s}|of them|of the {#3s}]|({C}|{#1.s} {relative2}|the dog|someone) ^(take|eat|borrow|steal|break|take away|buy) {#2?} (of them|of {#1.s} {#3s}|{#3s} from {#1.him})|{#2?} ({#3s}|of them|of the {#3s}|) (^are (lost|eaten|sold|stolen|used|thrown away|taken [by {C.him}]|given away)|got (lost|broken|ruined|eaten|wet and were tossed)|went (missing|bad)|fell (out|off)|broke|popped|melted|wilted|died|spoiled|rotted|burned|escaped|disappeared|rolled away|blew away|ran out|expired|sank)|{#1} ^share {#2} [{#3s}] with {C.him}',
  ownsFinally:
    '(now|in the end|after that|at the end of the day) {#1} has {#2} [{#3s}] [left]|{#1} (now|still) has {#2} [{#3s}]|{#1} ^have {#2} [{#3s}] (left|now|remaining|left over)|{#1} (^end up with|^be left with|^finish with) {#2} [{#3s}]|there are [only] {#2} [{#3s}] (left|now)|that ^leave {#1.him} with {#2} [{#3s}]',
  ownsMore:
    '(now|in the end|after that) {#1} has {#2} [{#3s}] [<total>]|{#1} now has [a total of] {#2} [{#3s}]|{#1} ^have {#2} [{#3s}] (now|<total>)|{#1} ^end up with {#2} [{#3s}]|that ^(bring|take) {#1.his} total to {#2}',

  // person, noun
  askNow:
    'how many [{#2s}] (does {#1} have <now>|does {#1} now have|^do {#1} have|^do {#1} end [up] with|will {#1} have [<now>]|has {#1} got now|are there now)|<find> the number of {#2s} {#1} has now|how many {#2s} does {#1} have now',
  askLeft:
    'how many [{#2s}] (^do {#1} have left [over]|does {#1} still have|^are left [over]|remain|are remaining|^be {#1} left with|will {#1} have left|^do {#1} keep)|how many {#2s} ^do {#1} have left|<askNow #1 #2>',
  askInitial:
    'how many [{#2s}] (did {#1} have <initially>|did {#1} (start|begin|start out) with|did {#1} (originally|initially) have|were there <initially>)|<find> the (original|starting|initial) number of {#2s}',
  askGained:
    'how many [more|new] {#2s} (did {#1} (get|receive|gain|add|<gain>)|were added|was {#1} given)',
  askLost:
    'how many [{#2s}] (did {#1} (lose|give away|use|<lose>)|were (lost|taken|used|given away|sold|eaten)|are gone|has {#1} ^^<lose>)',

  opening:
    '{A} (loves|likes|enjoys|is into) {hobby}|{A} (is|was) (getting ready for|planning|helping with|organizing|going to) {event}|{A} (went to|visited|works at|is at|stopped by|owns|runs) (a|the) ({business}|{location}) [with {A.his} {relative}|after school|on the weekend]|it (is|was) (a (busy|sunny|rainy|cold|quiet) day|time for {event})|{A} and {A.his} {relative} (are|were) {hobby}|{A} decided to (clean up|count everything|keep track|help out|try something new)|the {business} (is|was) (holding|preparing for|hosting) {event}|there (is|was) {event} (in town|at school|nearby|this week)',
  aside:
    '{D} (^have|^buy|^find|^sell|^want) {x} {item9s}|{D} is {y} years old|it (is|was) {y} degrees outside|there ^are {x} {item9s} in the {location9}|the {store9} is {y} (miles|blocks|minutes) away|{D} ^have been (there|at it) for {y} (years|days|weeks)|it is {y} minutes (to|past) noon|{D} ^live (on floor|at number|in room) {y}|it is day {y} of the (trip|fair|season)',
  // person, noun
  otherStock:
    '{#1} [also] ^(have|buy|find|get|lose|sell|see) {x} {item9s} [at the {store}]|{D} ^(have|have|buy|find|lose|own) {x} {#2s}|{D} ^have {x} {#2s} and {y} {item9s}|{#1} ^give {x} {item9s} to {D.him}|each {#2} ^cost ${y}|the {#2s} ^are (kept|stored) in {y} {container9s}|{#1} ^have {y} friends|{y} of the {#2s} <trait>|{D} ^spend ${x} on {expense9}|<aside>',
};
