import type { Story } from '../story';

const BUYS_SEVERAL =
  '[{A}] (bought|^<buy>) {quantity} {products} ((at|for|at|costing|that cost|priced at|@) ${price} (<each>|<each>|per {product})|at ${price})|{A} ^<buy> {quantity} {products}. (each [one|{product}] ^cost ${price}|they ^are ${price} <each>|the price of one ^be ${price})|{products} (^are|cost|sell for) ${price} <each>(.| and|,) {A} ^<buy> {quantity} [of them]|(a|one|each) {product} (^cost|^be) ${price}(.| and|,) {A} ^(<buy>|want|need) {quantity} [{products}|of them]|{quantity} {products} ((at|@|x) ${price} [<each>]|for ${price} <each>)';
const PAYS =
  '[{A}] (paid|^pay) with (${payment}|a ${payment} (bill|note)|a {payment})|{A} ^(give|hand) the (cashier|clerk|seller) ${payment}|{A} ^(hand over|pay|give them) ${payment} [in cash]|[{A}] paid [with] ${payment}';
const ASK_CHANGE =
  'how much change [^do {A} (get|receive) [back]|should {A} get|is due|will {A} get]|how much change|<find> (the|{A.his}) change|how much [money] (^do|should) {A} get back|change [due|back]';
const ASK_COST =
  '<howMuch> (^do {A} (spend|pay|owe)|^do (it|that|they) cost|is that|will {A} pay) [<total>]|<find> the (total|total cost|total price|bill|cost)|total [cost]|what does (it|that) come to';
const ASK_MONEY_LEFT =
  "<howMuch> (^do {A} have left [over]|is left [over]|does {A} have now|remains|does {A} still have|will {A} have left)|what's left";

export const SHOPPING_STORIES: Story[] = [
  {
    id: 'change-for-several',
    weight: 6,
    variables: {
      quantity: '2..12',
      price: 'price',
      payment: '10..100/10',
      change: '=payment-quantity*price',
    },
    facts: [BUYS_SEVERAL, PAYS],
    questions: { change: ASK_CHANGE },
  },
  {
    id: 'change-inverse',
    weight: 2,
    variables: {
      quantity: '2..12',
      price: 'price',
      payment: '10..100/10',
      change: '=payment-quantity*price',
    },
    facts: [
      `${BUYS_SEVERAL}|{A} ^<buy> {quantity} {products}|{A} ^<buy> some {products} at \${price} each`,
      PAYS,
      '[{A} ^(get|receive) ${change} (back|in change|change)]',
    ],
    questions: {
      price: 'how much ^(do (each|one) {product} cost|be each {product})',
      quantity: 'how many {products} ^do {A} buy',
      'quantity*price': 'how much ^do the {products} cost [<total>]',
    },
  },
  {
    id: 'change-for-one',
    weight: 3,
    variables: { price: 'price', payment: '5..100/5', change: '=payment-price' },
    facts: [
      '{A} ^<buy> a {product} [for ${price}]|(a|the) {product} ^cost ${price}|the (bill|total) (^be|came to) ${price}',
      PAYS,
      '[{A} ^(get|receive) ${change} (back|in change|change)]',
    ],
    questions: {
      change: ASK_CHANGE,
      price: 'how much ^(do (it|the {product}) cost|be the {product})',
    },
  },
  {
    id: 'cost-of-several',
    weight: 6,
    variables: { quantity: 'small', price: 'price' },
    facts: [BUYS_SEVERAL],
    distractors:
      'a {product2} ^cost ${y}|{A} ^have ${x} [in {A.his} wallet]|the {store} ^have {x} {products} in stock|<aside>',
    questions: { 'quantity*price': ASK_COST },
  },
  {
    id: 'unit-price',
    weight: 5,
    variables: { quantity: 'small', price: 'price', cost: '=quantity*price', other: 'small' },
    facts: [
      '{quantity} {products} (cost|for|are|sell for|came to) ${cost} [<total>]|{A} ^(pay|spend) ${cost} (for|on) {quantity} {products}|{A} ^<buy> {quantity} {products} for [a total of] ${cost}|a (pack|box|case|set) of {quantity} {products} (^cost|^be) ${cost}|${cost} for {quantity} {products}',
    ],
    questions: {
      price:
        'how much (^do (each|one|a) [{product}] cost|^be (each|one) [{product}]|each|per {product}|is that each|for one)|[<find> the] (price|cost) (per {product}|of (one|each) [{product}]|each)',
      'price*other':
        'how much (would|do|will) {other} [{products}] cost|(how much|what) for {other}|[<find> the] (cost|price) of {other} [{products}]',
    },
  },
  {
    id: 'how-many-affordable',
    weight: 4,
    isUnordered: true,
    variables: { quantity: 'small', price: 'price', budget: '=quantity*price' },
    facts: [
      '{A} ^(have|spend|save|bring) ${budget} [to spend|on {products}]',
      '(each|a|one) {product} ^cost ${price}|{products} (^are|cost) ${price} <each>',
    ],
    questions: { quantity: 'how many [{products}] (can|could|^do) {A} (buy|get|afford)' },
  },
  {
    id: 'whole-items-affordable',
    isUnordered: true,
    variables: { price: 'price', budget: '20..200/5' },
    facts: [
      '{A} ^have ${budget}|{A.s} budget is ${budget}',
      '(each|a|one) {product} ^cost ${price}|{products} (^are|cost) ${price} <each>',
    ],
    questions: {
      'floor(budget/price)':
        'how many (whole {products} can {A} buy|[{products}] can {A} (buy|afford) at most)|<find> the (most|greatest number of|maximum number of) {products} {A} can buy',
    },
  },
  {
    id: 'spend-then-buy',
    weight: 3,
    variables: {
      quantity: 'small',
      price: 'price',
      spent: 'money',
      start: '=quantity*price+spent',
    },
    facts: ['{A} ^(have|earn|get|save) ${start}', '{A} ^spend ${spent} on {expense}'],
    questions: {
      quantity:
        'how many (${price} {products}|{products} at ${price} each) (can|could) {A} buy with (the rest|what is left|the money left)|{products} cost ${price} each. how many can {A} buy with the (rest|remaining money)',
    },
  },
  {
    id: 'money-left-after-several',
    weight: 3,
    variables: {
      quantity: 'small',
      price: 'price',
      final: 'money',
      start: '=final+quantity*price',
    },
    facts: [
      '{A} (^have|^start with|^bring|went shopping with) ${start?}',
      BUYS_SEVERAL,
      '[{A} ^have ${final} left]',
    ],
    questions: {
      final: ASK_MONEY_LEFT,
      start: '<howMuch> did {A} (have <initially>|start with)',
      'quantity*price': '<howMuch> ^do {A} spend',
    },
  },
  {
    id: 'two-expenses',
    weight: 6,
    variables: { first: 'money', second: 'money', total: '=first+second' },
    facts: [
      '{A} ^(spend|pay) ${first} (on|for) {expense}[,] and (${second}|the rest|some more) (on|for) {expense2}|{expense} ^cost ${first} and {expense2} ^cost ${second}|{A} ^buy {expense} for ${first} and {expense2} [for ${second}]',
      '[{A} ^(spend|pay) ${total} <total>|the total ^be ${total}]',
    ],
    distractors:
      '{A} ^look at a {product} (for|that cost) ${x} but did not buy it|{D} ^spend ${x} on {expense3}|{A} ^have ${x} in the bank|<aside>',
    questions: {
      total: ASK_COST,
      second: 'how much ^do ({A} (spend on|pay for) {expense2}|{expense2} cost)',
      'first-second': 'how much more ^do {A} (spend on|pay for) {expense} than [on] {expense2}',
      'second-first':
        'how much (more ^do {expense2} cost than {expense}|less ^do {A} spend on {expense} than on {expense2})',
    },
  },
  {
    id: 'three-expenses',
    weight: 3,
    variables: { first: 'money', second: 'money', third: 'money' },
    facts: [
      '{A} ^(spend|pay) ${first} (on|for) {expense}, ${second} (on|for) {expense2}[,] and ${third} (on|for) {expense3}|{expense} ${first}, {expense2} ${second}, {expense3} ${third}',
    ],
    questions: {
      'first+second+third': ASK_COST,
      'first+third': 'how much ^do {A} spend on {expense} and {expense3}',
      'first+second': 'how much ^do {A} spend on {expense} and {expense2}',
    },
  },
  {
    id: 'money-spent',
    weight: 5,
    variables: { spent: 'money', final: 'money', start: '=spent+final' },
    facts: [
      '{A} (^have|^start with|^get|^earn|^save|^receive) ${start?} [in {A.his} (wallet|account|piggy bank)]',
      '{A} ^(spend|pay|use) ${spent?} [(on|for) {expense}]|{A} ^buy a {product} [for ${spent}]|{A} ^(give|lend|pay) ${spent} to {B.him}|{A} ^(lose|withdraw|donate) ${spent}',
      '[[now] {A} ^have ${final} left]',
    ],
    questions: {
      final: ASK_MONEY_LEFT,
      spent: '<howMuch> (did {A} (spend|pay|use)|did it cost)',
      start: '<howMuch> did {A} (have <initially>|start with)',
    },
  },
  {
    id: 'money-spent-twice',
    weight: 3,
    variables: { first: 'money', second: 'money', final: 'money', start: '=final+first+second' },
    identities: ['final = start-first-second'],
    facts: [
      '{A} (^have|^start with|^get|^earn) ${start?}|{A.s} (budget|paycheck|balance) ^be ${start}',
      '{A} ^(spend|pay) ${first} (on|for) {expense} and ${second?} (on|for) {expense2}|{A} ^buy {expense} for ${first} and {expense2} for ${second}',
      '[{A} ^have ${final} left]',
    ],
    questions: {
      final: ASK_MONEY_LEFT,
      start: '<howMuch> did {A} (have <initially>|start with)',
      'first+second': '<howMuch> ^do {A} spend [<total>]',
      second: 'how much ^do {A} spend on {expense2}',
    },
  },
  {
    id: 'money-in-and-out',
    weight: 3,
    variables: { start: 'money', spent: 'money', earned: 'money', final: '=start-spent+earned' },
    facts: [
      '{A} ^have ${start?} [in {A.his} account|saved]',
      '{A} ^(spend|withdraw|pay out|lose) ${spent} [on {expense}] and [then] ^(earn|get|deposit|receive|find|win) ${earned?} [for {A.his} allowance|from work]|{A} ^(earn|get|deposit|receive) ${earned?} and [then] ^(spend|withdraw) ${spent}',
      '[now {A} has ${final}]',
    ],
    questions: {
      final: '<howMuch> does {A} have [now]|<find> (the|{A.his}) [new] balance',
      earned: '<howMuch> did {A} (earn|get|receive|deposit)',
      start: '<howMuch> did {A} have <initially>',
    },
  },
  {
    id: 'two-products',
    weight: 4,
    variables: { first: 'small', firstPrice: 'price', second: 'small', secondPrice: 'price' },
    facts: [
      '[{A} ^<buy>] {first} {products} (at|for) ${firstPrice} [each] and {second} {product2s} (at|for) ${secondPrice} [each]|{products} cost ${firstPrice} [each] and {product2s} cost ${secondPrice} [each]. {A} ^<buy> {first} {products} and {second} {product2s}',
    ],
    questions: {
      'first*firstPrice+second*secondPrice': ASK_COST,
      'first*firstPrice': 'how much ^do ({A} spend on [the] {products}|the {products} cost)',
      'second*secondPrice': 'how much ^do ({A} spend on [the] {product2s}|the {product2s} cost)',
    },
  },
  {
    id: 'several-and-one',
    weight: 3,
    variables: {
      quantity: 'small',
      price: 'price',
      extra: 'price',
      total: '=quantity*price+extra',
    },
    facts: [
      `${BUYS_SEVERAL}|{A} ^<buy> {quantity} {products}|{A} ^<buy> some {products} at \${price} each`,
      '{A} also ^<buy> a {product2} for ${extra}|(shipping|delivery|the booking fee|a bag) (^be|^cost|adds) ${extra}|there is a ${extra} (delivery|service|booking) (fee|charge)',
      '[the total ^be ${total}|{A} ^(spend|pay) ${total} <total>]',
    ],
    questions: {
      total: ASK_COST,
      price: 'how much ^do (each|one) {product} cost',
      quantity: 'how many {products} ^do {A} buy',
    },
  },
  {
    id: 'change-for-two',
    weight: 2,
    variables: { first: 'price', second: 'price', payment: '10..100/10' },
    facts: [
      '{A} ^<buy> a {product} for ${first} and a {product2} for ${second}|a {product} ^cost ${first} and a {product2} ^cost ${second}. {A} ^buy both',
      PAYS,
    ],
    questions: {
      'payment-first-second': ASK_CHANGE,
      'first+second': '<howMuch> ^do {A} spend [<total>]|<find> the total cost',
    },
  },
  {
    id: 'saving-up',
    weight: 3,
    isUnordered: true,
    variables: { saved: 'money', missing: 'money', price: '=saved+missing' },
    facts: [
      '{A} ^want [to buy] a {purchase} (that costs|for|priced at) ${price}|(a|the) {purchase} ^cost ${price}',
      '{A} (^have|has saved|only has|already has) ${saved}',
      '[{A} (still needs ${missing} [more]|is ${missing} short)]',
    ],
    questions: {
      missing: 'how much more [money] (^do {A} need [to save]|is needed)|how much is {A} short',
      price: 'how much ^do the {purchase} cost',
    },
  },
  {
    id: 'price-by-weight',
    weight: 4,
    variables: { quantity: '0.5..15/0.25', price: 'price', cost: '=quantity*price' },
    facts: [
      '{substance} (^cost|^be|sells for) ${price} (a|per) {unit}. {A} ^(buy|need|want|spend) ({quantity} {units}|${cost} worth)|[{A} ^buy] {quantity} {units} of {substance} (at ${price} (a|per) {unit}|(for|cost) ${cost})',
    ],
    questions: {
      cost: ASK_COST,
      price:
        '[<find> the] (price|cost) per {unit}|how much (is|does) (one|a) {unit} [cost]|how much per {unit}',
      quantity: 'how many {units} (^do {A} (get|buy)|is that)',
    },
  },
];
