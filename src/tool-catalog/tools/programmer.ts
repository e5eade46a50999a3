import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const programmerTool = {
  title: 'Programmer',
  inputSchema: z.object({
    base: z.literal([2, 8, 10, 16]).default(10),
    /** Numbers without a prefix are in base. */
    expression: defineTextField(),
  }),
  outputSchema: z.object({ value: storedValueSchema }),
} satisfies ToolDefinition;
