import { z } from 'zod';

/** Below this confidence the interpretation card says that it is unsure. */
export const LOW_CONFIDENCE_THRESHOLD = 0.5;

export const OUT_OF_SCOPE_INTENT = 'out_of_scope';
export const LIVE_DATA_INTENT = 'needs_live_data';
export const DECLINING_INTENTS = [OUT_OF_SCOPE_INTENT, LIVE_DATA_INTENT];

const spanSchema = z.object({ start: z.int().nonnegative(), end: z.int().nonnegative() });

const quantitySchema = z.object({
  label: z.string(),
  /** Canonical text (`1250.5`, `3/4`, `2027-04-10`), or '' while the status is `missing`. */
  value: z.union([z.number(), z.string()]),
  /** Display suffix, such as `%`, `km` or `years`. */
  unit: z.string().nullable(),
  /** The intent's name for this quantity. */
  role: z.string().optional(),
  /** The kind of entity that the value came from, or that a missing value expects. */
  kind: z.string().optional(),
  unitId: z.string().optional(),
  /** Character range in the question; `end` is exclusive. */
  span: spanSchema.optional(),
  /** Absent for a quantity that was read from the question and is used. */
  status: z.enum(['assumed', 'missing', 'unused']).optional(),
});

const candidateSchema = z.object({
  intent: z.string(),
  quantities: z.array(quantitySchema),
  /** Engine source text. */
  expression: z.string().nullable(),
  /** The expression with `#i` in place of quantities[i], so that a correction can rebuild it. */
  formula: z.string().optional(),
  /** The concept library entry, for the `explain` intent. */
  conceptId: z.string().optional(),
  /** The name of a word problem's result, from the question's own words. */
  caption: z.string().optional(),
  confidence: z.number().min(0).max(1),
});

export const interpretationSchema = candidateSchema.extend({
  alternatives: z.array(candidateSchema).optional(),
});

export type Span = z.infer<typeof spanSchema>;
export type Quantity = z.infer<typeof quantitySchema>;
export type Candidate = z.infer<typeof candidateSchema>;
export type AiInterpretation = z.infer<typeof interpretationSchema>;
