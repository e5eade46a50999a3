import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const statisticsTool = {
  title: 'Statistics',
  inputSchema: z.object({
    /** The list as typed or pasted. */
    values: defineTextField(),
    /** The decimal mark of values. Null follows the settings. */
    decimalSeparator: z.enum(['.', ',']).nullable().default(null),
  }),
  outputSchema: z.object({
    count: z.int().positive(),
    mean: storedValueSchema,
    median: storedValueSchema,
    sampleStdev: storedValueSchema.nullable(),
    populationStdev: storedValueSchema,
  }),
} satisfies ToolDefinition;
