import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const primesTool = {
  title: 'Primes & Factors',
  inputSchema: z.object({ number: defineTextField() }),
  outputSchema: z.object({
    isPrime: z.boolean(),
    factors: z.array(z.object({ prime: storedValueSchema, exponent: z.int().positive() })),
  }),
} satisfies ToolDefinition;
