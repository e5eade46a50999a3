import type { QuestionContext } from '../assistant';
import {
  DECLINING_INTENTS,
  interpretationSchema,
  LIVE_DATA_INTENT,
  OUT_OF_SCOPE_INTENT,
  type AiInterpretation,
  type Candidate,
} from '../interpretation';
import { checkHypothesis } from './checkHypothesis';
import { listHypotheses, type DecodingInput } from './listHypotheses';

interface RankedCandidate {
  candidate: Candidate;
  weight: number;
}

const MAX_CHECKED_COUNT = 10;
const MAX_ALTERNATIVE_COUNT = 2;
/** Hypotheses below this share of the best one's weight are not checked. */
const MIN_RELATIVE_PROBABILITY = 0.001;
/** An alternative needs this share of the best candidate's weight. */
const MIN_ALTERNATIVE_SHARE = 0.002;
/** The weight of all the readings that the model did not propose. */
const UNLISTED_WEIGHT = 0.01;
/** Above 1, lowers every confidence. Fitted on questions that the generator did not write. */
const CONFIDENCE_EXPONENT = 2;
/**
 * The public out-of-scope text includes questions that need live data, so the model underrates
 * that intent. With this share of a declined question's weight, it is given as the reason.
 */
const MIN_LIVE_DATA_SHARE = 0.05;

const NOT_UNDERSTOOD: Candidate = {
  intent: OUT_OF_SCOPE_INTENT,
  quantities: [],
  expression: null,
  confidence: 0,
};

/** Checks the most probable hypotheses, and adds up those that give the same result. */
async function rankCandidates(
  input: DecodingInput,
  context: QuestionContext,
): Promise<RankedCandidate[]> {
  const candidatesByResult = new Map<string, RankedCandidate>();
  let bestWeight = 0;
  for (const hypothesis of listHypotheses(input).slice(0, MAX_CHECKED_COUNT)) {
    if (hypothesis.probability < bestWeight * MIN_RELATIVE_PROBABILITY) break;
    const checked = await checkHypothesis(hypothesis, input, context);
    if (checked === null) continue;
    const ranked = candidatesByResult.get(checked.resultKey) ?? {
      candidate: checked.candidate,
      weight: 0,
    };
    ranked.weight += hypothesis.probability * checked.plausibility;
    candidatesByResult.set(checked.resultKey, ranked);
    bestWeight = Math.max(bestWeight, ranked.weight);
  }
  return [...candidatesByResult.values()].sort((first, second) => second.weight - first.weight);
}

/** Turns the model's output into the best interpretation and its alternatives. */
export async function decodeInterpretation(
  input: DecodingInput,
  context: QuestionContext,
): Promise<AiInterpretation> {
  const rankedCandidates = await rankCandidates(input, context);
  const totalWeight = rankedCandidates.reduce((sum, { weight }) => sum + weight, UNLISTED_WEIGHT);
  const [best = NOT_UNDERSTOOD, ...others] = rankedCandidates
    .filter(({ weight }) => weight >= rankedCandidates[0].weight * MIN_ALTERNATIVE_SHARE)
    .map(({ candidate, weight }) => ({
      ...candidate,
      confidence: (weight / totalWeight) ** CONFIDENCE_EXPONENT,
    }));
  if (DECLINING_INTENTS.includes(best.intent)) {
    const needsLiveData = rankedCandidates.some(
      ({ candidate, weight }) =>
        candidate.intent === LIVE_DATA_INTENT && weight >= totalWeight * MIN_LIVE_DATA_SHARE,
    );
    return needsLiveData ? { ...best, intent: LIVE_DATA_INTENT } : best;
  }
  const alternatives = others
    .filter(({ intent }) => !DECLINING_INTENTS.includes(intent))
    .slice(0, MAX_ALTERNATIVE_COUNT);
  return interpretationSchema.parse({ ...best, alternatives });
}
