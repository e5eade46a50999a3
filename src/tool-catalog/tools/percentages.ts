import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const percentagesTool = {
  title: 'Percentages',
  inputSchema: z.object({
    mode: z.enum(['percent-of', 'what-percent', 'change']).default('percent-of'),
    percent: defineTextField(),
    part: defineTextField(),
    whole: defineTextField(),
    oldValue: defineTextField(),
    newValue: defineTextField(),
  }),
  outputSchema: z.union([
    z.object({ part: storedValueSchema }),
    z.object({ percent: storedValueSchema }),
  ]),
} satisfies ToolDefinition;
