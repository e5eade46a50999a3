import { capitalize } from '../../src/assistant/labels/words';
import type { Random } from '../generator/template/random';
import { inventWord } from './inventWord';
import { FEMALE_NAMES, MALE_NAMES, OCCUPATIONS, ORGANIZATIONS } from './vocabulary/people';

interface Pronouns {
  subject: string;
  object: string;
  possessive: string;
}

interface Person {
  /** "Ann" or "the baker". Null for a speaker or listener, who is only ever a pronoun. */
  name: string | null;
  pronouns: Pronouns;
}

const HE = { subject: 'he', object: 'him', possessive: 'his' };
const SHE = { subject: 'she', object: 'her', possessive: 'her' };
const IT = { subject: 'it', object: 'it', possessive: 'its' };
const THEY = { subject: 'they', object: 'them', possessive: 'their' };
const I = { subject: 'I', object: 'me', possessive: 'my' };
const WE = { subject: 'we', object: 'us', possessive: 'our' };
const YOU = { subject: 'you', object: 'you', possessive: 'your' };

/** Also matches a preceding word that makes the person no subject of their own: "than {B}". */
const PERSON_PATTERN = /(than |as |to |of |that )?\{([A-F])(?:\.(him|his|s))?\}/g;
const SPEAKER_PROBABILITY = 0.25;
const PRONOUN_PROBABILITY = 0.55;

/** Replaces {A} to {F}. A pronoun appears only where a reader can tell whom it stands for. */
export function insertPeople(text: string, random: Random): string {
  const people = new Map<string, Person>();
  const hasOnePerson = !/\{[B-F]/.test(text);
  let lastSubject: Person | undefined;

  return text.replace(
    PERSON_PATTERN,
    (_, comparison = '', key: string, form: string | undefined, offset: number) => {
      const isInList =
        /^\{.\} (and|than) \{/.test(text.slice(offset)) || text.slice(0, offset).endsWith('} and ');
      const isIntroduced = people.has(key);
      const person =
        people.get(key) ?? createDistinctPerson(key, hasOnePerson, [...people.values()], random);
      people.set(key, person);
      const isClear =
        (person === lastSubject && comparison === '' && !isInList) ||
        hasUniqueGender(person, [...people.values()]);
      if (form === undefined && comparison === '') lastSubject = isInList ? undefined : person;

      const prefersPronoun = form === 'his' || (isClear && random.nextBoolean(PRONOUN_PROBABILITY));
      if (person.name === null || (isIntroduced && prefersPronoun))
        return comparison + getPronoun(person, form);
      const name =
        !isIntroduced && random.nextBoolean(0.6) ? person.name.replace(/^the /, 'a ') : person.name;
      return comparison + (form === 's' || form === 'his' ? `${name}'s` : name);
    },
  );
}

function getPronoun({ pronouns }: Person, form: string | undefined): string {
  if (form === undefined) return pronouns.subject;
  return form === 'him' ? pronouns.object : pronouns.possessive;
}

/** An invented name or an occupation gives no gender away. */
function hasUniqueGender(person: Person, people: Person[]): boolean {
  const isGenderKnown = ({ name }: Person): boolean =>
    name === null || FEMALE_NAMES.includes(name) || MALE_NAMES.includes(name);
  return people.every(
    (other) => isGenderKnown(other) && (other === person || other.pronouns !== person.pronouns),
  );
}

function createDistinctPerson(
  key: string,
  isAlone: boolean,
  others: Person[],
  random: Random,
): Person {
  if (key === 'A' && random.nextBoolean(SPEAKER_PROBABILITY)) {
    return { name: null, pronouns: random.pick([I, I, I, I, WE, YOU]) };
  }
  const person = createPerson(isAlone, random);
  const isDuplicate = others.some(({ name }) => name === person.name);
  return isDuplicate ? createDistinctPerson(key, isAlone, others, random) : person;
}

function createPerson(isAlone: boolean, random: Random): Person {
  const pronouns = random.pick([HE, SHE]);
  const draw = random.nextFloat();
  if (draw < 0.12) return { name: `the ${random.pick(OCCUPATIONS)}`, pronouns };
  if (draw < 0.22)
    return {
      name: `the ${random.pick(ORGANIZATIONS)}`,
      pronouns: isAlone ? random.pick([IT, THEY]) : IT,
    };
  if (draw < 0.27) {
    const title = pronouns === HE ? 'Mr.' : random.pick(['Mrs.', 'Ms.', 'Miss']);
    return { name: `${title} ${capitalize(inventWord(random))}`, pronouns };
  }
  if (draw < 0.6) return { name: capitalize(inventWord(random)), pronouns };
  return { name: random.pick(pronouns === HE ? MALE_NAMES : FEMALE_NAMES), pronouns };
}
