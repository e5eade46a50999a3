import { z } from 'zod';

import { storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const memoryVariablesTool = {
  title: 'Memory & Variables',
  // The tool has no form: it shows the calculator's own memory and variables.
  inputSchema: z.object({}),
  outputSchema: z.object({
    memory: storedValueSchema,
    ans: storedValueSchema.nullable(),
    variables: z.record(z.string(), storedValueSchema),
  }),
} satisfies ToolDefinition;
