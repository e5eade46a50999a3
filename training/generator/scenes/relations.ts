import { pluralizeNoun } from '../../stories/inflection';
import { askForDifference, listCounts, pickKinds } from './followUps';
import {
  addAmounts,
  combineAmounts,
  createConstantAmount,
  type Amount,
  type Problem,
  type Scene,
} from './scene';

interface Entry {
  label: string;
  amount: Amount;
}

const INVERSE_OPERATORS = { '+': '-', '-': '+', '*': '/' } as const;
const RELATION_PHRASES = {
  '+': '{n} more {things} than|{n} {things} more than|{n} more than',
  '-': '{n} <fewer> {things} than|{n} {things} <fewer> than|{n} <fewer> than',
  '*': '{n} times as many [{things}] as|{n} times (more {things} than|the number of {things} as)',
};

/** States a new person's count relative to known, with either of the two as the subject. */
function addRelation(scene: Scene, known: Entry, fields: Record<string, string>): Entry {
  const label = scene.pickPerson().name;
  const operator = scene.random.pick(['+', '+', '-', '-', '*'] as const);
  const isKnownSubject = scene.random.nextBoolean(0.4);
  const n = scene.createCount(operator === '*' ? 9 : known.amount.value - 1);
  const [subject, object] = isKnownSubject ? [known.label, label] : [label, known.label];
  scene.addFact(`{subject} ^{verb} (${RELATION_PHRASES[operator]}) {object}`, {
    ...fields,
    subject,
    object,
    n,
  });
  return {
    label,
    amount: combineAmounts(
      known.amount,
      isKnownSubject ? INVERSE_OPERATORS[operator] : operator,
      n,
    ),
  };
}

/** Counts that are given relative to each other. */
export function composeComparison(scene: Scene): Problem | null {
  const { random } = scene;
  const [verb, noun] = random.nextBoolean(0.4)
    ? ['have', scene.pickRow('item')[0]]
    : scene.pickRow('act work');
  const fields = { verb, things: pluralizeNoun(noun) };
  const first = { label: scene.pickPerson().name, amount: scene.createCount() };
  const extra = random.nextBoolean(0.3)
    ? `and ${scene.createCount().source} ${scene.pickPlural('item')}`
    : '';
  scene.addFact('{label} ^{verb} {amount} {things} {extra}', { ...fields, ...first, extra });
  const second = addRelation(scene, first, fields);
  const entries = [first, second];
  if (random.nextBoolean(0.3)) entries.push(addRelation(scene, random.pick(entries), fields));
  if (random.nextBoolean(0.25)) scene.facts.reverse();
  if (entries.some(({ amount }) => amount.value <= 0 || !Number.isInteger(amount.value)))
    return null;

  const target = random.pick(entries.slice(1));
  if (second.amount.source.includes('*') && random.nextBoolean(0.2)) {
    return askForDifference(
      scene,
      [first, second],
      'how many {more} {things} ^do {first} {verb} than {second}',
      fields,
    );
  }
  if (random.nextBoolean(0.7)) {
    return {
      question: scene.render('how many [{things}] ^do {label} {verb}', { ...fields, ...target }),
      answer: target.amount,
    };
  }
  return {
    question: scene.render('how many {things} (do|did) they {verb} (<total>|together)', fields),
    answer: addAmounts(entries.map(({ amount }) => amount)),
  };
}

/** Equal groups that each hold one or two kinds. */
export function composeGroups(scene: Scene): Problem | null {
  const { random } = scene;
  const [group, member] = scene.pickRow('group member');
  const kinds = pickKinds(scene, random.pick([1, 2, 2]), pluralizeNoun(member));
  const counts = kinds.names.map((kind) => ({ kind, amount: scene.createCount(30) }));
  const groupCount = scene.createCount(20);
  const extra = random.nextBoolean(0.2)
    ? `and ${scene.createCount().source} ${scene.pickPlural('item')}`
    : '';
  const fields = {
    group,
    groups: pluralizeNoun(group),
    groupCount,
    extra,
    list: listCounts(scene, kinds, counts),
    holder: scene.pickPerson().name,
  };
  scene.addFact(
    '({holder}|a {business}) ^(have|have|buy|prepare|order|fill) {groupCount} {groups} {extra}|there ^are {groupCount} {groups} {extra} [in the {location}]',
    fields,
  );
  scene.addFact(
    '(each|every) {group} (^have|^hold|^contain|^need|will get) {list} [in it]|there ^are {list} (in|on|for) each {group}|it takes {list} to (make|fill) (a|one) {group}',
    fields,
  );
  if (random.nextBoolean(0.25)) scene.facts.reverse();

  const totals = counts.map(({ kind, amount }) => ({ label: kind, amount }));
  if (counts.length > 1 && random.nextBoolean(0.2)) {
    const { question, answer } = askForDifference(
      scene,
      totals,
      'how many {more} {first} than {second} are there <total>',
      {},
    );
    return { question, answer: combineAmounts(groupCount, '*', answer) };
  }
  const asked = random.nextBoolean(0.55) ? counts : [random.pick(counts)];
  const things =
    asked.length > 1
      ? scene.random.pick([
          kinds.collectiveName,
          kinds.sharedNoun ?? scene.render('animals|pieces|objects|people|fruits|birds'),
        ])
      : asked[0].kind;
  return {
    question: scene.render(
      'how many {things} (are there|are needed|are in the {groups}|does that make) [<total>]',
      { ...fields, things },
    ),
    answer: combineAmounts(groupCount, '*', addAmounts(asked.map(({ amount }) => amount))),
  };
}

/** The number of people is not stated: it is the number of names. */
export function composeNamedPeople(scene: Scene): Problem {
  const { random } = scene;
  const [first, ...others] = scene.pickPeople(random.nextInteger(2, 5)).map(({ name }) => name);
  const peopleCount = createConstantAmount(others.length + 1);
  const isSharing = random.nextBoolean(0.4);
  const share = random.nextInteger(2, 60);
  const n = scene.createNumber(isSharing ? share * peopleCount.value : share);
  const fields = {
    n,
    first,
    others: scene.joinList(others),
    all: scene.joinList([first, ...others]),
    things: random.nextBoolean(0.25) ? 'dollars' : scene.pickPlural('item'),
  };
  const isIntroduced = random.nextBoolean(0.35);
  if (isIntroduced)
    scene.addFact(
      '{first} (goes|went) ({hobby}|to the {location}|out to lunch) with {others}',
      fields,
    );
  const subject = isIntroduced ? 'they' : '{all}';
  if (isSharing) {
    scene.addFact(
      `${subject} (have|found|collected|earned|caught|spent) {n} {things} [<total>]`,
      fields,
    );
    scene.addFact(
      'they (split|share|divide) [up] (them|the {things}) <evenly>|the {things} are (equally|evenly) (divided|shared)',
      fields,
    );
    return {
      question: scene.render(
        'how many [{things}] (will|does) each (one|person) (get|have)',
        fields,
      ),
      answer: combineAmounts(n, '/', peopleCount),
    };
  }
  scene.addFact(
    `${subject} (each (have|own|bought|picked|made|spent) {n} {things}|(have|bought|found) {n} {things} each)`,
    fields,
  );
  return {
    question: scene.render('how many {things} (do they have|is that|are there) <total>', fields),
    answer: combineAmounts(n, '*', peopleCount),
  };
}
