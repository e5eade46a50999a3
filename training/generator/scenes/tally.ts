import { pluralizeNoun } from '../../stories/inflection';
import { askFollowUp, askForDifference, listCounts, pickKinds } from './followUps';
import { addAmounts, combineAmounts, type Amount, type Problem, type Scene } from './scene';

interface Entry {
  label: string;
  amount: Amount;
}

/** One activity, counted separately for several people, times or kinds. */
interface Tally {
  entries: Entry[];
  fields: Record<string, string>;
  /** Question templates. `{labels}` names some of the entries. */
  askAll: string;
  askSome: string;
  askDifference: string;
}

const TIME_SERIES = [
  'on Monday|on Tuesday|on Wednesday|on Thursday',
  'on Friday|on Saturday|on Sunday|on Monday',
  'in the morning|in the afternoon|in the evening|at night',
  'at breakfast|during lunch|during dinner|after that',
  'yesterday|today|the day before|last week',
  'this month|last month|the month before|in the summer',
  'this year|last year|the year before|as a child',
  'in spring|in summer|in the fall|in winter',
  'in the first week|in the second week|in the third week|in the last week',
  'at home|at school|at the park|at the beach',
  'on the way there|on the way back|during the break|before leaving',
  'on time|late|early|at the last minute',
].map((series) => series.split('|'));
const ASIDES =
  '{who} ^(miss|skip) {n} [{things}]|{who} ^(work|practice|stay) for {n} (days|hours|weeks)|{who} ^pay {n} dollars for (lunch|the tickets|supplies)|{who} ^be {n} years old|{who} ^have {n} {extras}|{who} [also] ^{verb} {n} {extras}';

function createAmount(scene: Scene, isMeasured: boolean): Amount {
  return isMeasured
    ? scene.createDecimal(scene.random.pick([1, 1, 10, 30]), scene.random.pick([1, 1, 2, 4]))
    : scene.createCount();
}

function tallyByPerson(
  scene: Scene,
  count: number,
  fields: Record<string, string>,
  isMeasured: boolean,
): Tally {
  const people = scene.pickPeople(count);
  const entries = people.map(({ name }) => ({
    label: name,
    amount: createAmount(scene, isMeasured),
  }));
  const clauses = entries.map(({ label, amount }, index) =>
    scene.render(`{label} ^{verb} {amount} ${index === 0 ? '{things}' : '({things}|{things}|)'}`, {
      ...fields,
      label,
      amount,
    }),
  );
  scene.facts.push(...(scene.random.nextBoolean(0.55) ? [scene.joinList(clauses)] : clauses));
  return {
    entries,
    fields: { ...fields, ...scene.mention(people[0]), who: people[0].name, all: 'they' },
    askAll: 'how many {things} (did they {verb}|were ^^{verb}) (<total>|together)',
    askSome: 'how many {things} did {labels} {verb} [<total>]',
    askDifference: 'how many {more} {things} did {first} {verb} than {second}',
  };
}

function tallyByTime(
  scene: Scene,
  count: number,
  fields: Record<string, string>,
  isMeasured: boolean,
): Tally {
  const person = scene.pickPerson();
  const entries = scene.random
    .pick(TIME_SERIES)
    .slice(0, count)
    .map((label) => ({ label, amount: createAmount(scene, isMeasured) }));
  const joinedCount = scene.random.nextInteger(1, count);
  const list = entries.slice(0, joinedCount).map(({ label, amount }, index) =>
    scene.render(`{amount} ${index === 0 ? '{things}' : '[{things}]'} {label}`, {
      ...fields,
      label,
      amount,
    }),
  );
  scene.addFact('{who} ^{verb} {list}', {
    ...fields,
    ...scene.mention(person),
    list: scene.joinList(list),
  });
  for (const { label, amount } of entries.slice(joinedCount)) {
    scene.addFact(
      '{label}[,] {who} ^{verb} [another] {amount} [{things}]|{who} [also] ^{verb} {amount} {things} {label}',
      { ...fields, ...scene.mention(person), label, amount },
    );
  }
  return {
    entries,
    fields: { ...fields, ...scene.mention(person), all: person.subject },
    askAll: '[in all,] how many {things} (did {name} {verb}|were ^^{verb}) [<total>|<total>]',
    askSome: 'how many {things} did {name} {verb} {labels}',
    askDifference: 'how many {more} {things} did {name} {verb} {first} than {second}',
  };
}

function tallyByKind(scene: Scene, count: number, fields: Record<string, string>): Tally {
  const person = scene.pickPerson();
  const kinds = pickKinds(scene, count, fields.things);
  const counts = kinds.names.map((kind) => ({ kind, amount: scene.createCount() }));
  scene.addFact('{who} ^{verb} {list}', {
    ...fields,
    ...scene.mention(person),
    list: listCounts(scene, kinds, counts),
  });
  return {
    entries: counts.map(({ kind, amount }) => ({ label: kind, amount })),
    fields: {
      ...fields,
      ...scene.mention(person),
      all: person.subject,
      things: kinds.collectiveName,
    },
    askAll: 'how many {things} did {name} {verb} [<total>]',
    askSome: 'how many {labels} did {name} {verb}',
    askDifference: 'how many {more} {first} than {second} did {name} {verb}',
  };
}

/** Replaces one entry by "some", and states the total instead. */
function askForMissingEntry(scene: Scene, { entries, fields, askSome }: Tally): Problem {
  const hidden = scene.random.pick(entries);
  const pattern = new RegExp(`(another )?${hidden.amount.source}\\b`);
  // The question alone may reveal that the entry exists.
  const isUnmentioned = (fact: string): boolean =>
    pattern.test(fact) && fact.split('@').length === 2 && scene.random.nextBoolean(0.7);
  const facts = scene.facts.filter((fact) => !isUnmentioned(fact));
  scene.facts.splice(0, Infinity, ...facts.map((fact) => fact.replace(pattern, 'some')));
  const total = scene.createNumber(
    Number(addAmounts(entries.map(({ amount }) => amount)).value.toFixed(4)),
  );
  scene.addFact(
    '(<total>|so far) {all} ^{verb} {total} {things}|{all} ^{verb} a total of {total} {things}|that (makes|comes to) {total} {things} <total>',
    { ...fields, total },
  );
  const known = entries.filter((entry) => entry !== hidden).map(({ amount }) => amount);
  return {
    question: scene.render(askSome, { ...fields, labels: hidden.label }),
    answer: known.reduce((rest, amount) => combineAmounts(rest, '-', amount), total),
  };
}

/** Two to four counts of one activity, with a question about any subset of them. */
export function composeTally(scene: Scene): Problem | null {
  const { random } = scene;
  const [verb, noun] = scene.pickRow('act work');
  const isMeasured = /mile|meter|hour/.test(noun) && random.nextBoolean(0.7);
  const createTally = random.pick(
    isMeasured
      ? [tallyByPerson, tallyByTime]
      : [tallyByPerson, tallyByTime, tallyByTime, tallyByKind],
  );
  const count = random.pick([2, 2, 3, 3, 3, 4]);
  const tally = createTally(scene, count, { verb, things: pluralizeNoun(noun) }, isMeasured);
  const { entries, fields } = tally;
  if (createTally !== tallyByKind && random.nextBoolean(0.3)) {
    const aside = scene.render(ASIDES, {
      ...fields,
      n: scene.createCount(),
      extras: scene.pickPlural('item'),
    });
    scene.facts.splice(random.nextInteger(1, scene.facts.length), 0, aside);
  }

  const total = addAmounts(entries.map(({ amount }) => amount));
  const pair = random.shuffle(entries).slice(0, 2);
  const askAll = (): Problem => ({ question: scene.render(tally.askAll, fields), answer: total });
  const askPair = (): Problem => ({
    question: scene.render(tally.askSome, {
      ...fields,
      labels: scene.joinList(pair.map(({ label }) => label)),
    }),
    answer: addAmounts(pair.map(({ amount }) => amount)),
  });
  return random.pick([
    askAll,
    askAll,
    askAll,
    askPair,
    () => askForDifference(scene, pair, tally.askDifference, fields),
    () => askForMissingEntry(scene, tally),
    () => askForMissingEntry(scene, tally),
    () => (isMeasured ? null : askFollowUp(scene, total, { ...fields, who: fields.all })),
    () => (isMeasured ? null : askFollowUp(scene, total, { ...fields, who: fields.all })),
  ])();
}
