import type { z } from 'zod';

import { bestBuyTool } from './tools/bestBuy';
import { datesTool } from './tools/dates';
import { discountTaxMarginTool } from './tools/discountTaxMargin';
import { equationSolverTool } from './tools/equationSolver';
import { fractionsTool } from './tools/fractions';
import { graphTool } from './tools/graph';
import { loanTool } from './tools/loan';
import { memoryVariablesTool } from './tools/memoryVariables';
import { percentagesTool } from './tools/percentages';
import { primesTool } from './tools/primes';
import { programmerTool } from './tools/programmer';
import { savingsTool } from './tools/savings';
import { statisticsTool } from './tools/statistics';
import { tipSplitTool } from './tools/tipSplit';
import { unitConverterTool } from './tools/unitConverter';

/** The keys are route segments and are stored in history entries, so they never change. */
export const TOOL_CATALOG = {
  'unit-converter': unitConverterTool,
  percentages: percentagesTool,
  'tip-split': tipSplitTool,
  'discount-tax-margin': discountTaxMarginTool,
  loan: loanTool,
  savings: savingsTool,
  statistics: statisticsTool,
  'equation-solver': equationSolverTool,
  graph: graphTool,
  programmer: programmerTool,
  dates: datesTool,
  fractions: fractionsTool,
  primes: primesTool,
  'best-buy': bestBuyTool,
  'memory-variables': memoryVariablesTool,
};

export type ToolId = keyof typeof TOOL_CATALOG;

/** Every field of a tool's form. */
export type ToolInputs<Id extends ToolId> = z.output<(typeof TOOL_CATALOG)[Id]['inputSchema']>;

/** Some fields of a tool's form; the others take their defaults. */
export type PartialToolInputs<Id extends ToolId> = z.input<
  (typeof TOOL_CATALOG)[Id]['inputSchema']
>;

export type ToolOutputs<Id extends ToolId> = z.output<(typeof TOOL_CATALOG)[Id]['outputSchema']>;

/** A tool and the inputs to open it with. */
export type ToolLink = { [Id in ToolId]: { toolId: Id; inputs: PartialToolInputs<Id> } }[ToolId];

export function isToolId(text: string): text is ToolId {
  return Object.keys(TOOL_CATALOG).includes(text);
}

export function getToolTitle(toolId: ToolId): string {
  return TOOL_CATALOG[toolId].title;
}

/** Fills in defaults. Returns null when inputs do not match the tool's schema. */
export function parseToolInputs<Id extends ToolId>(
  toolId: Id,
  inputs: unknown,
): ToolInputs<Id> | null {
  const parsed = TOOL_CATALOG[toolId].inputSchema.safeParse(inputs);
  return parsed.success ? (parsed.data as ToolInputs<Id>) : null;
}

export function createDefaultInputs<Id extends ToolId>(toolId: Id): ToolInputs<Id> {
  return TOOL_CATALOG[toolId].inputSchema.parse({}) as ToolInputs<Id>;
}
