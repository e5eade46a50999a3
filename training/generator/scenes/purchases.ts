import { pluralizeNoun } from '../../stories/inflection';
import { askForDifference } from './followUps';
import { addAmounts, combineAmounts, type Amount, type Problem, type Scene } from './scene';

interface Purchase {
  label: string;
  amount: Amount;
  /** Follows "bought". */
  text: string;
}

const CATEGORIES =
  'games|toys|clothes|fruit|supplies|cards|books|gifts|snacks|tools|gear|groceries';
const ASIDES =
  '{who} already ^own {n} {category}|{who} ^find ${n} in {his} pocket|the (trip|shopping) ^take {n} minutes|{who} ^look at {n} other (things|stores)|{his} {relative} ^spend ${n} at another store|{who} ^have {n} (coupons|bags) at home';

function createPurchase(scene: Scene, sharedNoun: string | null, hasCents: boolean): Purchase {
  const noun =
    sharedNoun === null ? scene.pickRow('product')[0] : `${scene.pickRow('item')[0]} ${sharedNoun}`;
  const price = hasCents
    ? scene.createDecimal(scene.random.pick([10, 20, 200]), 2)
    : scene.createCount(40);
  const fields = {
    noun,
    nouns: pluralizeNoun(noun),
    price: scene.render('${price}|${price}|{price} dollars', { price }),
  };
  if (scene.random.nextBoolean(0.75)) {
    const text = scene.render(
      'a {noun} (for|for|for|at|(that|which) ^cost|which was|costing) {price}|{nouns} for {price}|a {price} {noun}',
      fields,
    );
    return { label: `the ${noun}`, amount: price, text };
  }
  const count = scene.createCount(9);
  const text = scene.render('{count} {nouns} (for|at|costing) {price} <each>', {
    ...fields,
    count,
  });
  return { label: `the ${fields.nouns}`, amount: combineAmounts(count, '*', price), text };
}

/** Two to four purchases, and a question about their cost or about the buyer's money. */
export function composePurchases(scene: Scene): Problem | null {
  const { random } = scene;
  const person = scene.pickPerson();
  const category = scene.render(CATEGORIES);
  const sharedNoun = random.nextBoolean(0.15) ? scene.render('game|book|set|kit|toy|card') : null;
  const hasCents = random.nextBoolean(0.6);
  const purchases = Array.from({ length: random.pick([2, 2, 3, 3, 3, 4]) }, () =>
    createPurchase(scene, sharedNoun, hasCents),
  );
  const getFields = (): Record<string, string> => ({
    ...scene.mention(person),
    category: sharedNoun ? pluralizeNoun(sharedNoun) : category,
  });

  if (random.nextBoolean(0.3)) {
    scene.addFact(
      '{who} (went to the {store} [to buy {category}]|^buy some {category}|loves {category}|joined a (club|team|band))',
      getFields(),
    );
  }
  const joinedCount = random.nextInteger(1, purchases.length);
  const list = scene.joinList(purchases.slice(0, joinedCount).map(({ text }) => text));
  scene.addFact('{who} ^<buy> {list}', { ...getFields(), list });
  for (const { text, label, amount } of purchases.slice(joinedCount)) {
    const spent = /^@/.test(amount.source)
      ? '|{who} [also] ^(spend|pay) ${amount} (on|for) {label}'
      : '';
    scene.addFact(`{who} [also] ^(buy|get|rent|order) {text}${spent}`, {
      ...getFields(),
      text,
      label,
      amount,
    });
  }
  if (random.nextBoolean(0.2)) scene.addFact(ASIDES, { ...getFields(), n: scene.createCount(30) });

  const total = addAmounts(purchases.map(({ amount }) => amount));
  const pair = random.shuffle(purchases).slice(0, 2);
  const askTotal = (): Problem => ({
    question: scene.render(
      '[in total,] <howMuch> ^do {name} (spend|pay) [<total>|on {category}|on {category}|at the {store}]|<find> the total [cost]',
      getFields(),
    ),
    answer: total,
  });

  function askBalance(): Problem {
    const cash = scene.createNumber(
      Math.ceil((total.value * random.pick([0.4, 0.7, 1.2, 2])) / 5) * 5,
    );
    const hasEnough = cash.value > total.value;
    const template = hasEnough
      ? '{name} (had|^pay with|^bring|^start with) ${cash}'
      : '{name} (has only|has saved|only ^have) ${cash} [from {his} allowance]';
    scene.facts.splice(
      random.pick([0, scene.facts.length]),
      0,
      scene.render(template, { ...getFields(), cash }),
    );
    const question = hasEnough
      ? '<howMuch> (is left|^do {name} (have left|get back))'
      : 'how much more [money] ^do {name} need [to buy (them all|everything)]';
    return {
      question: scene.render(question, getFields()),
      answer: hasEnough ? combineAmounts(cash, '-', total) : combineAmounts(total, '-', cash),
    };
  }

  return random.pick([
    askTotal,
    askTotal,
    askTotal,
    askBalance,
    askBalance,
    () =>
      askForDifference(
        scene,
        pair,
        'how much {more} did {name} (spend on|pay for) {first} than {second}',
        getFields(),
      ),
    () => ({
      question: scene.render('how much did {first} and {second} cost [together]', {
        first: pair[0].label,
        second: pair[1].label,
      }),
      answer: addAmounts(pair.map(({ amount }) => amount)),
    }),
  ])();
}
