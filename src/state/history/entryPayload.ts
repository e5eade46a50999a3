import { z } from 'zod';

import { interpretationSchema } from '../../assistant/interpretation';
import type { HistoryEntry } from '../../db/history/historyEntry';
import { parseJson } from '../../db/parseJson';

/** What Ans, the variables and the angle unit were when the entry was computed. */
const contextSchema = z.object({
  angleUnit: z.enum(['deg', 'rad']),
  ans: z.string().nullish(),
  variables: z.record(z.string(), z.string()).optional(),
});

/** A line of the detail view, as display text. */
const detailRowSchema = z.object({ label: z.string(), value: z.string() });

/** The tool catalog validates these against the tool's own schema when the tool is opened. */
const toolFieldsSchema = z.record(z.string(), z.unknown());

const calcPayloadSchema = z.object({ context: contextSchema });

const aiPayloadSchema = z.object({
  context: contextSchema,
  /** The interpretation that the user confirmed. */
  candidate: interpretationSchema.omit({ alternatives: true }),
  caption: z.string(),
  rows: z.array(detailRowSchema),
  /** The text of an explained concept. */
  explanation: z.string().optional(),
  /** Present when the entry has a `toolId`. */
  toolInputs: toolFieldsSchema.optional(),
});

const toolPayloadSchema = z.object({
  /** Present when a field can refer to Ans, a variable or an angle. */
  context: contextSchema.optional(),
  inputs: toolFieldsSchema,
  outputs: toolFieldsSchema,
  caption: z.string(),
  rows: z.array(detailRowSchema),
});

const entryPayloadSchema = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('calc'), payload: calcPayloadSchema }),
  z.object({ kind: z.literal('ai'), payload: aiPayloadSchema }),
  z.object({ kind: z.literal('tool'), payload: toolPayloadSchema }),
]);

export type EntryPayload = z.infer<typeof entryPayloadSchema>;

/** Returns null when the payload is absent or malformed. */
export function parseEntryPayload(entry: HistoryEntry): EntryPayload | null {
  const parsed = entryPayloadSchema.safeParse({
    kind: entry.kind,
    payload: parseJson(entry.payloadJson),
  });
  return parsed.success ? parsed.data : null;
}
