import { z } from 'zod';

import { defineTextField, type ToolDefinition } from '../toolDefinition';

export const MAX_GRAPH_FUNCTION_COUNT = 5;

const functionSchema = z.object({ text: defineTextField(), isVisible: z.boolean().default(true) });

export const graphTool = {
  title: 'Graph Plotter',
  inputSchema: z.object({
    functions: z.array(functionSchema).min(1).max(MAX_GRAPH_FUNCTION_COUNT).prefault([{}]),
    selectedIndex: z.int().nonnegative().default(0),
    angleUnit: z.enum(['deg', 'rad']).default('rad'),
    /** Null is the home view. */
    viewport: z
      .object({
        centerX: z.number(),
        centerY: z.number(),
        /** Graph units per point. */
        xScale: z.number().positive(),
        yScale: z.number().positive(),
      })
      .nullable()
      .default(null),
  }),
  /** The markers of the selected function in the saved view. */
  outputSchema: z.object({
    roots: z.array(z.number()),
    intersections: z.array(z.object({ x: z.number(), y: z.number() })),
  }),
} satisfies ToolDefinition;
