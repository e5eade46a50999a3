import { askFollowUp, askForDifference, listCounts, pickKinds, type Kinds } from './followUps';
import {
  addAmounts,
  combineAmounts,
  type Amount,
  type Person,
  type Problem,
  type Scene,
} from './scene';

/** How many of one kind a person or a location holds. */
interface Holding {
  /** Null when the holder is the scene's location. */
  owner: Person | null;
  kind: string;
  amount: Amount;
  initialAmount: Amount;
  changes: { amount: Amount; isGain: boolean }[];
}

interface Inventory {
  scene: Scene;
  holdings: Holding[];
  kinds: Kinds;
  location: string;
}

const OWNER_GAINS =
  '<then> {who} [also] ^<gain> {n} [<more>] {things}|{who} ^<gain> another {n} {things}|{other} ^(give|bring|hand|send|lend|buy) ({him}|{name}) {n} [<more>] {things}|{other} ^<give> {n} {things} to ({him}|{name})|{who} ^(get|receive|borrow|buy|take|win) {n} [more] {things} from {other}|{who} (will|plans to|is going to) <gain> {n} [more] {things}|{who} ^(increase|grow) {his} (collection|stock|supply) by {n} {things}|a (new|second) (shipment|delivery|batch) (with|of) {n} {things} ^arrive';
const OWNER_LOSSES =
  "<then> {who} [also] ^<lose> {n} [of (the|{his})] {things}|{who} ^<give> {n} [of (the|{his})] {things} to {other}|{who} ^<give> {other} {n} {things}|{other} ^(borrow|take|buy|steal|get|win) {n} {things} [from ({him}|{name})]|{other} ^(borrow|take|buy|eat|break|use) {n} of ({his}|{name}'s|the) {things}|{n} [of the] {things} (^are|got) (lost|stolen|sold|eaten|used|thrown away)|{who} ^(pour|throw|take|hand) out {n} {things}|{who} (will|plans to) (sell|use|donate) {n} {things}";
const LOCATION_GAINS =
  '<then> ({other}|workers|volunteers|the staff) (^(put|place|add|plant|install|set|stack|deliver)|will (put|add|plant|build|install|bring)) {n} [<more>] {things} [(in|to) the {place}|there|today|tomorrow]|{n} [more] {things} ^are (added|delivered|planted|brought in|put in|donated) [to the {place}]|another {n} {things} (arrived|came in|showed up)';
const LOCATION_LOSSES =
  '<then> ({other}|workers|customers|the staff) (^(take|remove|cut down|borrow|buy|carry off|pick)|will (remove|take away|cut down|sell)) {n} [of the] {things} [from the {place}|today]|{n} [of the] {things} ^are (removed|taken|sold|taken out|cut down|shipped|checked out)|{n} {things} (disappeared|went missing|fell out)';
const ASIDES =
  '{n} (^are|of them ^are) ({color}|{flaw}|on sale|gifts)|{n} (had spots|came from the {store})|each one ^(cost|weigh) {n} (dollars|cents|grams)|they (come|are sold) in (packs|packages|boxes) of {n}|{other} ^have (seen|counted|looked at|read|labeled) {n} of them|{other} ^be {n} years old|it ^take {n} (minutes|days|hours) to (sort|count|find) them';

function getFields(
  { scene, location }: Inventory,
  { owner, kind }: Holding,
): Record<string, string> {
  return { ...(owner && scene.mention(owner)), things: kind, place: location };
}

function createInventory(scene: Scene): Inventory {
  const { random } = scene;
  const owners = random.nextBoolean(0.25)
    ? [null]
    : scene.pickPeople(random.pick([1, 1, 1, 2, 2, 3]));
  const kinds = pickKinds(scene, random.pick(owners.length === 1 ? [1, 2, 2, 3] : [1, 1, 2]));
  const inventory: Inventory = {
    scene,
    holdings: [],
    kinds,
    location: scene.render('{location}|{container}'),
  };
  owners.forEach((owner, ownerIndex) => {
    const ownedKinds = random
      .shuffle(kinds.names)
      .slice(0, ownerIndex === 0 ? undefined : random.pick([1, 1, 2]));
    const holdings = ownedKinds.map((kind) => {
      const amount = scene.createCount();
      return { owner, kind, amount, initialAmount: amount, changes: [] };
    });
    scene.addFact(
      owner
        ? '{who} (^have|^have|^have|^own|^start with|^(pick|find|collect|buy|grow|make)) {list} [|||in {his} ({container}|bank|room|collection)|(from|at) the {location}]'
        : 'there ^are [currently] {list} [currently] in the {place}|(the|a) {place} (^have|^contain|^hold) {list} [in stock]',
      { ...getFields(inventory, holdings[0]), list: listCounts(scene, kinds, holdings) },
    );
    inventory.holdings.push(...holdings);
  });
  return inventory;
}

function recordChange(holding: Holding, amount: Amount, isGain: boolean): void {
  holding.amount = combineAmounts(holding.amount, isGain ? '+' : '-', amount);
  holding.changes.push({ amount, isGain });
}

function addTransfer(inventory: Inventory, giver: Holding, receiver: Holding): void {
  const { scene } = inventory;
  const givesAll = scene.random.nextBoolean(0.2);
  const amount = givesAll ? giver.amount : scene.createCount(giver.amount.value - 1);
  scene.addFact(
    givesAll
      ? '{name} ^give all [of] {his} {things} to {other}'
      : '{name} ^<give> ({n} [of {his}] {things} to {other}|{other} {n} {things})|{other} ^(take|get|borrow|buy|receive) {n} {things} from {name}',
    { ...getFields(inventory, giver), n: amount, other: receiver.owner?.name ?? '' },
  );
  recordChange(giver, amount, false);
  recordChange(receiver, amount, true);
}

function addEvent(inventory: Inventory, holding: Holding): void {
  const { scene, holdings } = inventory;
  const receiver = holdings.find((other) => other !== holding && other.kind === holding.kind);
  if (receiver && scene.random.nextBoolean(0.4)) return addTransfer(inventory, holding, receiver);
  const isGain = scene.random.nextBoolean(0.5);
  const amount = isGain ? scene.createCount() : scene.createCount(holding.amount.value - 1);
  const [gains, losses] = holding.owner
    ? [OWNER_GAINS, OWNER_LOSSES]
    : [LOCATION_GAINS, LOCATION_LOSSES];
  const isRelative = holding.owner !== null && scene.random.nextBoolean(0.4);
  const other = isRelative
    ? scene.render(`${holding.owner?.possessive} {relative}`)
    : scene.pickPerson().name;
  const event = scene.render(isGain ? gains : losses, {
    ...getFields(inventory, holding),
    n: amount,
    other,
  });
  const continuesSentence = /^ ?s?he /.test(event) && scene.random.nextBoolean(0.4);
  scene.facts.push(
    continuesSentence ? `${scene.facts.pop()} ${scene.render('and|and|but')} ${event}` : event,
  );
  recordChange(holding, amount, isGain);
}

function askForTotal(
  inventory: Inventory,
  target: Holding,
  holdings: readonly Holding[],
  things: string,
): Problem {
  const hasSeveralOwners = holdings.some(({ owner }) => owner !== target.owner);
  const ownerTemplate = hasSeveralOwners
    ? 'how many {things} (do they have|are there) (<total>|together|between them|now)'
    : 'how many {things} (^do {name} have [<now>|left|<total>]|does {name} (now|still) have|^do {name} end [up] with|will {name} have)';
  const template = target.owner
    ? ownerTemplate
    : 'how many {things} (are (there|in the {place}) [now|<total>]|are (now|left) in the {place}|(will|does) the {place} have [now|when they are (done|finished)]|remain)';
  return {
    question: inventory.scene.render(template, { ...getFields(inventory, target), things }),
    answer: addAmounts(holdings.map(({ amount }) => amount)),
  };
}

function askToCompare(inventory: Inventory, target: Holding): Problem | null {
  const { scene, holdings } = inventory;
  const other = holdings.find(
    (holding) => (holding.owner === target.owner) !== (holding.kind === target.kind),
  );
  if (!other) return null;
  const comparesOwners = other.kind === target.kind;
  const pair = [target, other].map(({ owner, kind, amount }) => ({
    label: comparesOwners ? (owner?.name ?? '') : kind,
    amount,
  }));
  const kindTemplate = `how many {more} {first} than {second} ${target.owner ? '^do {name} have' : 'are (there|in the {place})'} [now]`;
  const template = comparesOwners
    ? 'how many {more} {things} (^do {first} have than {second}|than {second} ^do {first} have) [now]'
    : kindTemplate;
  return askForDifference(scene, pair, template, getFields(inventory, target));
}

/** Replaces one stated number by "some", states the final amount, and asks for the hidden number. */
function askForHiddenNumber(inventory: Inventory, target: Holding): Problem | null {
  const { scene } = inventory;
  if (target.changes.length === 0) return null;
  const initial = { amount: target.initialAmount, isGain: true };
  const terms = [initial, ...target.changes];
  const hidden = scene.random.pick(terms);
  const isAmbiguous = target.changes.some(
    (change) => change !== hidden && hidden !== initial && change.isGain === hidden.isGain,
  );
  const pattern = new RegExp(`(another )?${hidden.amount.source}\\b`);
  const isStated =
    /^@\d+$/.test(hidden.amount.source) &&
    terms.filter(({ amount }) => amount === hidden.amount).length === 1;
  if (isAmbiguous || !isStated) return null;
  scene.facts.splice(0, Infinity, ...scene.facts.map((fact) => fact.replace(pattern, 'some')));

  // "Mia lost 5 and has 22 left" needs no opening "Mia had some".
  const canOmitOpening = !scene.facts[0].includes('@') && !/^ ?s?he /.test(scene.facts[1] ?? '');
  if (canOmitOpening && hidden === initial && scene.random.nextBoolean(0.7)) scene.facts.shift();
  const finalAmount = scene.createNumber(target.amount.value);
  const fields = { ...getFields(inventory, target), n: finalAmount };
  scene.addFact(
    target.owner
      ? 'now {name} has {n} {things}|{who} has {n} [{things}] (left|now)|{name} (now has|ends up with|is left with) {n} {things}'
      : '(now there are|there are now|that makes) {n} {things} [in the {place}]',
    fields,
  );
  const knownTerms = terms.filter((term) => term !== hidden);
  const [first, ...others] = knownTerms;
  const answer = hidden.isGain
    ? knownTerms.reduce(
        (sum, term) => combineAmounts(sum, term.isGain ? '-' : '+', term.amount),
        finalAmount,
      )
    : combineAmounts(
        others.reduce(
          (sum, term) => combineAmounts(sum, term.isGain ? '+' : '-', term.amount),
          first.amount,
        ),
        '-',
        finalAmount,
      );
  const holder = target.owner ? 'did {name} have' : 'were there';
  const changeTemplate = hidden.isGain
    ? 'how many {things} were (added|gained|received)'
    : 'how many {things} (are gone|were (taken|lost|removed))';
  const ownerTemplate = `how many {things} did {name} ${hidden.isGain ? '(get|gain|receive|add)' : '(lose|give up|part with|use)'}`;
  const template =
    hidden === initial
      ? `how many {things} ${holder} <initially>`
      : target.owner
        ? ownerTemplate
        : changeTemplate;
  return { question: scene.render(template, fields), answer };
}

/** Asks about what was there at the start, or about the losses alone, and not about what remains. */
function askAboutHistory(inventory: Inventory, target: Holding): Problem | null {
  const { scene, holdings } = inventory;
  const losses = target.changes.filter(({ isGain }) => !isGain).map(({ amount }) => amount);
  if (!target.owner || losses.length === 0) return null;
  const fields = getFields(inventory, target);
  const other = holdings.find((holding) => holding !== target && holding.owner === target.owner);
  if (!other) {
    const question = scene.render(
      'how many {things} (did {name} (lose|part with|get rid of)|are gone) [<total>]',
      fields,
    );
    return { question, answer: addAmounts(losses) };
  }
  const pair = [target, other].map(({ kind, initialAmount }) => ({
    label: kind,
    amount: initialAmount,
  }));
  return askForDifference(
    scene,
    pair,
    'how many {more} {first} than {second} did {name} (have <initially>|start with)',
    fields,
  );
}

/** People or a location hold things of several kinds, which then change in any order. */
export function composeInventory(scene: Scene): Problem | null {
  const inventory = createInventory(scene);
  const { holdings, kinds } = inventory;
  const { random } = scene;
  const target = random.pick(holdings);
  if (holdings.length === 1 && random.nextBoolean(0.3)) {
    scene.addFact(ASIDES, {
      n: scene.createCount(target.amount.value - 1),
      other: scene.pickPerson().name,
    });
  }
  const eventCount = random.pick(holdings.length === 1 ? [1, 2, 2, 2, 3] : [0, 0, 1, 1, 1, 2]);
  for (let index = 0; index < eventCount; index++)
    addEvent(inventory, random.nextBoolean(0.7) ? target : random.pick(holdings));
  if (holdings.some(({ amount }) => amount.value < 0)) return null;

  const sameKind = holdings.filter(({ kind }) => kind === target.kind);
  const sameOwner = holdings.filter(({ owner }) => owner === target.owner);
  return random.pick([
    () => askForTotal(inventory, target, [target], target.kind),
    () => askForTotal(inventory, target, [target], target.kind),
    () => askForTotal(inventory, target, sameKind, target.kind),
    () => askForTotal(inventory, target, sameKind, target.kind),
    () =>
      sameOwner.length === kinds.names.length
        ? askForTotal(inventory, target, sameOwner, kinds.collectiveName)
        : null,
    () => askToCompare(inventory, target),
    () => askAboutHistory(inventory, target),
    () => askForHiddenNumber(inventory, target),
    () => askForHiddenNumber(inventory, target),
    () =>
      target.owner && holdings.length === 1
        ? askFollowUp(scene, target.amount, getFields(inventory, target))
        : null,
  ])();
}
