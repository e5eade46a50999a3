import { z } from 'zod';

import { isUnitId } from '../../math/units';
import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const MIN_BEST_BUY_ITEM_COUNT = 2;
export const MAX_BEST_BUY_ITEM_COUNT = 10;

const itemSchema = z.object({
  name: defineTextField(),
  price: defineTextField(),
  quantity: defineTextField(),
  /** null stands for a plain count. */
  unitId: z.string().refine(isUnitId).nullable().default(null),
});

export const bestBuyTool = {
  title: 'Best Buy',
  inputSchema: z.object({
    items: z
      .array(itemSchema)
      .min(MIN_BEST_BUY_ITEM_COUNT)
      .max(MAX_BEST_BUY_ITEM_COUNT)
      .prefault([{}, {}]),
  }),
  outputSchema: z.object({ cheapestIndexes: z.array(z.int()), lowestUnitPrice: storedValueSchema }),
} satisfies ToolDefinition;
