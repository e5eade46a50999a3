import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const tipSplitTool = {
  title: 'Tip & Split',
  inputSchema: z.object({
    bill: defineTextField(),
    tipPercent: defineTextField('15'),
    people: defineTextField('2'),
    roundsUp: z.boolean().default(false),
  }),
  outputSchema: z.object({
    tip: storedValueSchema,
    total: storedValueSchema,
    largestShare: storedValueSchema,
  }),
} satisfies ToolDefinition;
