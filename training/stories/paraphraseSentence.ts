import type { Random } from '../generator/template/random';
import { expandTemplate } from './expandTemplate';
import { FACT_PREFIX, FACT_SUFFIX, NUMBER_PREFIX, PARAPHRASES } from './vocabulary/paraphrases';

const PARAPHRASE_PROBABILITY = 0.12;
const PREFIX_PROBABILITY = 0.04;
const SUFFIX_PROBABILITY = 0.07;
const NUMBER_PREFIX_PROBABILITY = 0.03;

const PARAPHRASE_PATTERN = new RegExp(
  `(?<=^| )(?:${Object.keys(PARAPHRASES)
    .join('|')
    .replace(/[\^{}]/g, '\\$&')})(?= |$)`,
  'g',
);

export function paraphraseSentence(sentence: string, random: Random): string {
  return sentence
    .replace(/ +/g, ' ')
    .replace(PARAPHRASE_PATTERN, (phrase) =>
      random.nextBoolean(PARAPHRASE_PROBABILITY)
        ? expandTemplate(PARAPHRASES[phrase], random)
        : phrase,
    );
}

/** Surrounds a fact with the incidental detail that people's stories have. */
export function embellishFact(fact: string, variableNames: string[], random: Random): string {
  const expandSometimes = (template: string, probability: number): string =>
    random.nextBoolean(probability) ? ` ${expandTemplate(template, random)} ` : '';

  const hedgedFact = fact.replace(/(?<=\^\S+ )\$?\{(\w+)\}/g, (placeholder, name) =>
    variableNames.includes(name)
      ? expandSometimes(NUMBER_PREFIX, NUMBER_PREFIX_PROBABILITY) + placeholder
      : placeholder,
  );
  return (
    expandSometimes(FACT_PREFIX, PREFIX_PROBABILITY) +
    hedgedFact +
    expandSometimes(FACT_SUFFIX, SUFFIX_PROBABILITY)
  );
}
