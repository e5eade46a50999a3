import type { Story } from '../story';

export const SCHOOL_STORIES: Story[] = [
  {
    id: 'points',
    weight: 5,
    words: {
      feat: 'goal, basket, target, star, level, question, coin, gem, win, catch, enemy, touchdown, can',
    },
    isUnordered: true,
    variables: { each: 'small', itemCount: 'factor', total: '=each*itemCount' },
    facts: [
      'each {feat} (^be worth|^score|^earn|^give) {each} points|{A} ^(get|earn|score) {each} points (for each|per|for every) {feat}',
      '[{A} ^(get|hit|collect|complete|make) {itemCount} {feats}]',
      '[{A} ^(score|earn|have) {total} points [<total>]]',
    ],
    questions: {
      total: 'how many points ^do {A} (score|earn|get)|<find> {A.his} score',
      itemCount: 'how many {feats} ^do {A} (get|hit|make)',
    },
  },
  {
    id: 'all-but-some',
    weight: 4,
    words: {
      'job task':
        'mow/lawn, wash/car, sell/candy bar, walk/dog, deliver/parcel, sell/painting, fix/bike, sell/ticket, answer/question, recycle/bag',
      reward: 'dollar, dollar, point, token',
    },
    variables: { done: 'small', skipped: 'small', planned: '=done+skipped', each: 'small' },
    facts: [
      '{A} ^(earn|get|make) {each} {rewards} (for each|per|for every) {task}',
      '{A} ^have {planned} {tasks} to {job}',
      '{A} (did not|forgot to|could not|failed to) {job} {skipped} [of them]|{A} ^{job} all (but|except) {skipped} [of them]|{skipped} [of them] ^are (cancelled|skipped|left undone)',
    ],
    questions: {
      'done*each': 'how many {rewards} ^do {A} (earn|get|make)',
      done: 'how many {tasks} ^do {A} {job}',
      'skipped*each': 'how many {rewards} ^do {A} (miss|lose) out on',
    },
  },
  {
    id: 'parts-then-rate',
    weight: 4,
    variables: { first: 'small', second: 'small', each: 'price' },
    facts: [
      '{A} ^(buy|sell|order) {first} {products} ({time} and {second} [more] {later}|for {A.his} {relative} and {second} for {A.his} {relative2})|{A} ^buy {first} {color} {products} and {second} {color2} ones',
      'each [{product}|one] ^(cost|sell for) ${each}|{products} ^are ${each} each',
    ],
    questions: {
      '(first+second)*each': '<howMuch> (^do {A} (spend|pay|make)|is that|^do they cost) [<total>]',
      'first+second': 'how many {products} (is that|^do {A} (buy|sell)) [<total>]',
    },
  },
  {
    id: 'remainder-then-rate',
    weight: 4,
    variables: { done: 'small', missing: 'small', planned: '=done+missing', each: 'small' },
    facts: [
      '{A} (^have|^need) to {act} {planned} {works}',
      'each [{work}|one] ^take {each} (minutes|hours)',
      '{A} (has [already] ^^{act}|already ^{act}) {done} [of them]',
    ],
    questions: {
      'missing*each':
        'how (long|much longer|much more time) will (it take [{A.him}] to (finish|{act} the rest)|the rest take)',
      'done*each': 'how (long|much time) has {A} spent so far',
      missing: 'how many {works} are left',
    },
  },
  {
    id: 'flawed-then-sold',
    weight: 2,
    variables: { good: 'small', bad: 'small', total: '=good+bad', each: 'price' },
    facts: [
      '{A} ^(have|make) {total} {products}, but {bad} [of them] ^are {flaw}',
      '{A} ^sell the (rest|good ones|others|remaining ones) (for|at) ${each} each',
    ],
    questions: { 'good*each': '<howMuch> ^do {A} (make|earn|get)' },
  },
  {
    id: 'change-then-group',
    weight: 3,
    variables: {
      groupCount: 'small',
      size: 'small',
      lost: 'factor',
      gained: 'factor',
      start: '=groupCount*size+lost-gained',
    },
    facts: [
      '{A} ^have {start} {members}',
      '{A} ^<lose> {lost} [of them] and [then] ^<gain> {gained} more',
      'each {group} (holds|takes) {size} {members}',
    ],
    questions: {
      '(start-lost+gained)/size': 'how many {groups} (can {A} fill|does {A} need)',
      'start-lost+gained': '<askNow A member>',
    },
  },
  {
    id: 'loose-and-grouped',
    weight: 3,
    words: {
      'carrier rider':
        'bus/student, van/player, boat/tourist, table/guest, cabin/camper, tent/scout, coach/fan',
    },
    variables: {
      groupCount: 'small',
      size: 'factor',
      loose: 'small',
      total: '=groupCount*size+loose',
    },
    facts: [
      '[{total} {riders} (went on a trip|came|signed up)]',
      '{groupCount} {carriers} ^are (filled|full) [with {size} {riders} each]|the {riders} filled some {carriers} of {size}',
      '{loose} {riders} (went by car|had to stand|stayed behind|did not fit|walked)',
    ],
    questions: {
      size: 'how many {riders} ^are (in|on|at) each {carrier}',
      groupCount: 'how many {carriers} ^are (filled|used|there)',
      total: 'how many {riders} ^are there <total>',
    },
  },
  {
    id: 'fixed-counts',
    weight: 3,
    words: {
      walker: 'dog, cat, horse, cow, goat, table, chair, pig',
      biped: 'chicken, duck, bird, person, hen',
    },
    variables: { first: 'factor', second: 'factor' },
    facts: [],
    questions: {
      'first*4':
        'how many (legs do {first} {walkers}|(wheels|tires) do {first} cars|sides do {first} squares) have|there are {first} {walkers}. how many legs are there',
      'first*2':
        'how many (legs do {first} {bipeds}|wheels do {first} bicycles|(eyes|hands|ears) do {first} people) have|{A} has {first} pairs of (socks|shoes|gloves). how many (is that|single ones are there)',
      'first*4+second*2':
        'there are {first} {walkers} and {second} {bipeds}. how many legs are there [<total>]|there are {first} cars and {second} (bikes|bicycles). how many wheels are there [<total>]',
      'first*3': 'how many (wheels do {first} tricycles|sides do {first} triangles) have',
      'first*6': 'how many legs do {first} (insects|ants|bees) have',
      'first*8': 'how many legs do {first} spiders have',
    },
  },
  {
    id: 'coins',
    weight: 5,
    words: { coin: 'penny, nickel, dime, quarter' },
    variables: { start: 'count', other: 'count', moved: 'count', otherMoved: 'count' },
    facts: [
      '{A} ^have {start} {coins} [and {other} {coin2s}] [in {A.his} (jar|bank|purse|pocket)]',
    ],
    questions: {
      'start+moved':
        '{A.his} {relative} ^give {A.him} {moved} {coins} [and {otherMoved} {coin2s}]. <askNow A coin>',
      'start-moved':
        '({A} ^(spend|lose|give away)|{A.his} {relative} ^(borrow|take)) {moved} [of the] {coins} [and {otherMoved} {coin2s}]. <askLeft A coin>',
      'other+otherMoved':
        '{A} ^(find|get) {moved} {coins} and {otherMoved} {coin2s}. <askNow A coin2>',
      'start+moved+otherMoved':
        '{A.his} {relative} ^give {A.him} {moved} {coins} and {A.his} {relative2} ^give {A.him} {otherMoved} {coins}. <askNow A coin>',
    },
  },
  {
    id: 'coin-values',
    weight: 2,
    variables: { first: 'factor', second: 'factor', third: 'factor' },
    facts: [],
    questions: {
      'first*0.25+second*0.1':
        '{A} ^(have|find) {first} quarters and {second} dimes. <howMuch> (^do {A} have|is that)',
      'first*0.25+second*0.1+third*0.05':
        '{A} ^(have|find) {first} quarters, {second} dimes[,] and {third} nickels. <howMuch> (^do {A} have|is that)',
      'first*0.05+second*0.01':
        '{A} ^(have|find) {first} nickels and {second} pennies. <howMuch> (^do {A} have|is that)',
      'first*0.25': 'how (much|many dollars) (is|are) {first} quarters [worth]',
      'first*10': 'how many cents (is|are) {first} dimes [worth]',
    },
  },
  {
    id: 'calendar-rates',
    weight: 4,
    variables: { rate: 'factor', duration: 'small' },
    facts: [],
    questions: {
      'rate*7':
        '{A} ^{act} {rate} {works} (a|per|each|every) day. how many [{works}] (is that|^do {A} {act}) (in a|per|each) week',
      'rate*7*duration':
        '{A} ^{act} {rate} {works} (a|per|each|every) day. how many [{works}] [will {A} {act}] in {duration} weeks',
      'rate*12':
        '{A} ^{act} {rate} {works} (a|per|each|every) month. how many [{works}] (is that|^do {A} {act}) (in a|per) year',
      'rate*60':
        'a machine can {act} {rate} {works} (a|per) minute. how many [{works}] (in an|per) hour',
      'rate*60*duration':
        'a machine can {act} {rate} {works} (a|per) minute. how many [{works}] in {duration} hours',
      'rate*24':
        'a machine can {act} {rate} {works} (an|per) hour. how many [{works}] in a (full|whole) day',
      'rate*2*duration':
        '{A} ^{act} {rate} {works} twice a day. how many [{works}] in {duration} days',
      'rate/7':
        '{A} ^{act} {rate} {works} (a|per|in a) week. how many [{works}] (is that|) (a|per) day',
      'duration*60+rate':
        '{A} ^(work|read|practice|drive) for {duration} hours and {rate} minutes. how many minutes is that',
      'duration*7+rate':
        'the trip (lasts|is in) {duration} weeks and {rate} days. how many days is that',
    },
  },
  {
    id: 'two-rates',
    weight: 4,
    variables: { rate: 'factor', otherRate: 'factor', duration: 'small' },
    facts: [
      '{A} ^{act} {rate} {works} <per period> and {B} ^{act} {otherRate} [{works}] [<per period>]',
    ],
    questions: {
      '(rate+otherRate)*duration':
        'how many {works} (do|will) they {act} [together] in {duration} {periods}',
      'rate*duration': 'how many {works} (does|will) {A} {act} in {duration} {periods}',
      'otherRate*duration': 'how many {works} (does|will) {B} {act} in {duration} {periods}',
      '(rate-otherRate)*duration':
        'how many more {works} (does|will) {A} {act} than {B} in {duration} {periods}',
      'rate+otherRate':
        'they keep it up for {duration} {periods}. how many {works} do they {act} together <per period>',
    },
  },
  {
    id: 'two-supplies',
    weight: 4,
    variables: {
      rate: 'small',
      duration: 'factor',
      total: '=rate*duration',
      otherRate: 'small',
      otherDuration: 'factor',
      otherTotal: '=otherRate*otherDuration',
    },
    facts: [
      '{A} ^(buy|have) {total} {items} [and {otherTotal} {item2s}]|{A} ^(buy|have) {otherTotal} {item2s} and {total} {items}',
      '{A} ^(use|eat|sell) {rate} {items} [and {otherRate} {item2s}] <per period>|{A} ^(use|eat|sell) {otherRate} {item2s} and {rate} {items} <per period>',
    ],
    questions: {
      duration: 'how many {periods} (will|do) the {items} last',
      otherDuration: 'how many {periods} (will|do) the {item2s} last',
      'rate-otherRate': 'how many more {items} than {item2s} ^do {A} (use|eat|sell) <per period>',
    },
  },
  {
    id: 'two-products-grouped',
    weight: 4,
    variables: {
      groupCount: 'small',
      size: 'factor',
      total: '=groupCount*size',
      otherCount: 'small',
      otherSize: 'factor',
      otherTotal: '=otherCount*otherSize',
    },
    facts: [
      '({A} ^have|there ^are) ({total} {items} and {otherTotal} {item2s}|{otherTotal} {item2s} and {total} {items})',
      'the {items} ^are (put|sorted|divided|packed) into ({groupCount} [equal] {containers}|{containers} of {size}) [and the {item2s} into ({otherCount} {containers}|{containers} of {otherSize})]',
    ],
    questions: {
      size: 'how many {items} ^are in each {container}',
      groupCount: 'how many {containers} of {items} ^are there',
      otherSize: 'how many {item2s} ^are in each {container}',
      otherCount: 'how many {containers} of {item2s} ^are there',
    },
  },
  {
    id: 'each-gets-two-things',
    weight: 3,
    variables: { people: 'factor', first: 'small', second: 'small' },
    facts: [
      '({A} ^(have|invite)|there ^are) {people} {recipients}',
      'each [{recipient}|one|of them] ^(have|get|bring|eat|need|buy) {first} {items} [and {second} {item2s}]',
    ],
    distractors: 'there ^are {x} {container9s}|<aside>',
    questions: {
      'people*first': 'how many {items} (^do they (have|get|need)|^are (there|needed)) [<total>]',
      'people*second': 'how many {item2s} (^do they (have|get|need)|^are (there|needed)) [<total>]',
      'people*(first+second)': 'how many ({items} and {item2s}|items) ^do they (have|get) <total>',
    },
  },
  {
    id: 'including-self',
    weight: 2,
    variables: { friends: '2..9', share: 'price', total: '=(friends+1)*share' },
    facts: [
      '{A} and {friends} (friends|others|coworkers) (^buy lunch|go to a show|share a taxi|order food|win a prize|run a stall)',
      'they (split|share) (the ${total} (bill|cost)|${total}) <evenly>|(each [of them] pays|a ticket costs) ${share}',
    ],
    questions: {
      share:
        'how much does each [person] (pay|get)|{A} and {friends} friends (split|share) ${total} <evenly>. how much (each|does each get)',
      total: '<howMuch> do they (pay|spend) <total>',
    },
  },
  {
    id: 'occasions',
    weight: 4,
    words: {
      occasion:
        'trip, visit, game, round, session, lesson, shift, load, practice, meeting, run, delivery',
    },
    isUnordered: true,
    variables: { times: 'small', each: 'factor', total: '=times*each' },
    facts: [
      '[{A} ^(make|do|have|play) {times} {occasions} [last month|this week]|{A} ^go {times} times]',
      '[{A} ^{act} {each} {works} (each time|<per occasion>|on each {occasion})]',
      '[{A} ^{act} {total} {works} <total>]',
    ],
    questions: {
      total: 'how many {works} ^do {A} {act} [<total>]',
      times: 'how many (times ^do {A} go|{occasions} (^do it take|^do {A} (make|do)))',
      each: 'how many {works} ^do {A} {act} (each time|<per occasion>)',
    },
  },
  {
    id: 'attribute-each',
    weight: 5,
    words: {
      'bearer trait':
        'cookie/calorie, sandwich/calorie, book/page, car/seat, flower/petal, ladybug/spot, house/window, tree/branch, shirt/button, cake/candle, brick/pound, box/kilogram, song/minute, episode/minute, photo/megabyte, ride/ticket, bracelet/bead, orange/slice, pill/milligram, lap/meter, floor/step, bottle/ounce, chapter/page, worksheet/problem, bulb/watt',
    },
    variables: { itemCount: 'factor', each: 'count', total: '=itemCount*each' },
    facts: [
      '(each|a|one|every) {bearer} (has|is|takes|uses|comes to) {each} {traits}|there are {each} {traits} (in|on|per) (a|each|one) {bearer}|{itemCount} [identical] {bearers} (have|take|come to) {total} {traits} [<total>]',
    ],
    distractors: '(each|a) {bearer2} has {x} {trait2s}|<aside>',
    questions: {
      total:
        'how many {traits} (are [there] in|do|for|is) {itemCount} {bearers} [have]|{A} has {itemCount} {bearers}. how many {traits} is that [<total>]',
      each: 'how many {traits} (does (each|one|a) {bearer} have|per {bearer}|is (each|one))',
      itemCount:
        'how many {bearers} (make|add up to|is|for) {total} {traits}|there are {total} {traits} <total>. how many {bearers} are there',
    },
  },
  {
    id: 'average-needed',
    weight: 2,
    variables: { first: '60..100', second: '60..100', third: '60..100', goal: '70..95' },
    facts: ['{A} ^(score|get) {first}, {second} and {third} on {A.his} (tests|quizzes|games)'],
    questions: {
      'goal*4-(first+second+third)':
        'what (does {A} need|must {A} score) on the (next|last) one (to average|for an average of) {goal}',
      'first+second+third': 'how many points is that <total>',
    },
  },
  {
    id: 'two-numbers',
    weight: 2,
    variables: { total: '20..300', gap: '2..19', times: '2..6' },
    facts: [],
    questions: {
      '(total+gap)/2':
        '(two numbers (add up to|have a sum of) {total} and differ by {gap}|the sum of two numbers is {total} and their difference is {gap}). <find> the (larger|bigger|greater) [number|one]|{A} and {B} have {total} {items} together. {A} has {gap} more than {B}. how many does {A} have',
      '(total-gap)/2':
        '(two numbers (add up to|have a sum of) {total} and differ by {gap}|the sum of two numbers is {total} and their difference is {gap}). <find> the (smaller|lesser) [number|one]|{A} and {B} have {total} {items} together. {A} has {gap} more than {B}. how many does {B} have|twice a number (plus|increased by) {gap} (is|equals) {total}. <find> the number',
      'total/(times+1)':
        '{A} and {B} have {total} {items} together. {A} has {times} times as many as {B}. how many does {B} have|one number is {times} times another and their sum is {total}. <find> the smaller [number]',
      '(total-1)/2':
        'the sum of two consecutive (numbers|integers) is {total}. <find> the (smaller|first) [one]',
      'total/3-1':
        'the sum of three consecutive (numbers|integers) is {total}. <find> the (smallest|first) [one]',
      'total/3+1':
        'the sum of three consecutive (numbers|integers) is {total}. <find> the (largest|last) [one]',
      '(total-gap)*times':
        '(a number divided by {times}, plus {gap},|{gap} more than the quotient of a number and {times}) (is|equals) {total}. <find> the number',
      'total/times-gap':
        '({times} times the sum of a number and {gap} is|I add {gap} to a number, multiply by {times} and get) {total}. <find> the number',
    },
  },
  {
    id: 'signed-changes',
    weight: 3,
    isSigned: true,
    variables: { start: '-20..30', rise: '2..40', fall: '2..40', other: '2..30', low: '-40..-1' },
    facts: [],
    questions: {
      'start-fall':
        'the temperature (was|is) {start} degrees [at noon] and [then] (fell|drops|dropped|went down) [by] {fall} [degrees]. what is (it|the temperature) now',
      'start+rise':
        'the temperature (was|is) {start} degrees [at dawn] and [then] (rose|rises|went up) [by] {rise} [degrees]. what is (it|the temperature) now',
      'start+rise-fall':
        '(the temperature|the score|the balance) was {start}. it (rose|went up) [by] {rise} and then (fell|dropped) [by] {fall}. what is it now',
      'rise-fall+other':
        '(a stock|a team|a player) (gains|gained|wins) {rise} points, (loses|lost) {fall} [points][,] and [then] (gains|gained) {other} [points]. <find> the (net|overall|total) (change|gain|result)',
      'rise-low':
        'the (low|night temperature) was {low} degrees and the (high|day temperature) was {rise} [degrees]. (<find> the difference|how much warmer did it get)',
      'other-fall-rise':
        '{A} ^have ${other} in {A.his} account and ^spend ${fall} and ${rise}. <find> the balance',
    },
  },
];
