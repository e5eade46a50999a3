import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const MIN_EQUATION_COUNT = 2;
export const MAX_EQUATION_COUNT = 4;

const coefficientRowSchema = z.object({
  /** One for each unknown. Missing and blank coefficients are 0. */
  coefficients: z.array(z.string()).max(MAX_EQUATION_COUNT).default([]),
  constant: defineTextField(),
});

export const equationSolverTool = {
  title: 'Equation Solver',
  inputSchema: z.object({
    mode: z.enum(['single', 'simultaneous']).default('single'),
    equation: defineTextField(),
    /** Null follows the settings. */
    angleUnit: z.enum(['deg', 'rad']).nullable().default(null),
    systemEntry: z.enum(['coefficients', 'equations']).default('coefficients'),
    /** Null is the length of equations, or the minimum. Rows past the count are kept but unused. */
    equationCount: z.int().min(MIN_EQUATION_COUNT).max(MAX_EQUATION_COUNT).nullable().default(null),
    rows: z.array(coefficientRowSchema).max(MAX_EQUATION_COUNT).default([]),
    equations: z.array(z.string()).max(MAX_EQUATION_COUNT).default([]),
  }),
  outputSchema: z.object({
    status: z.enum(['solved', 'no_solution', 'all_values']),
    solutions: z.array(
      z.object({
        variableName: z.string(),
        real: storedValueSchema,
        imaginary: storedValueSchema.nullable(),
      }),
    ),
  }),
} satisfies ToolDefinition;
