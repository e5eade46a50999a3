import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const fractionsTool = {
  title: 'Exact Fractions',
  inputSchema: z.object({ text: defineTextField() }),
  outputSchema: z.object({ result: storedValueSchema }),
} satisfies ToolDefinition;
