import { z } from 'zod';

import { defineTextField, storedValueSchema, type ToolDefinition } from '../toolDefinition';

export const discountTaxMarginTool = {
  title: 'Discount, Tax & Margin',
  inputSchema: z.object({
    mode: z.enum(['discount', 'tax', 'margin']).default('discount'),
    discountTarget: z.enum(['final-price', 'original-price']).default('final-price'),
    taxTarget: z.enum(['gross-price', 'net-price']).default('gross-price'),
    marginTarget: z.enum(['margin', 'price-for-margin', 'price-for-markup']).default('margin'),
    /** The known price, whose meaning depends on the mode and its target. */
    price: defineTextField(),
    discountPercent: defineTextField(),
    taxPercent: defineTextField(),
    cost: defineTextField(),
    marginPercent: defineTextField(),
    markupPercent: defineTextField(),
  }),
  outputSchema: z.union([
    z.object({
      originalPrice: storedValueSchema,
      discount: storedValueSchema,
      tax: storedValueSchema,
      finalPrice: storedValueSchema,
    }),
    z.object({
      netPrice: storedValueSchema,
      tax: storedValueSchema,
      grossPrice: storedValueSchema,
    }),
    z.object({
      price: storedValueSchema,
      profit: storedValueSchema,
      marginPercent: storedValueSchema,
    }),
  ]),
} satisfies ToolDefinition;
