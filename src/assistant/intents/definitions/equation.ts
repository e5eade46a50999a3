import {
  collectVariableNames,
  evaluateNode,
  formatValue,
  DEFAULT_FORMAT_OPTIONS,
  getSign,
  serializeValue,
  toRational,
} from '../../../engine';
import { runInTimeSlices } from '../../../math/computation';
import type { EquationRoot, QuadraticMethod } from '../../../math/equations/equationSolution';
import { parseFormula, type FormulaError } from '../../../math/equations/formula';
import { solveLinearEquations } from '../../../math/equations/linearSystem';
import { solveEquation } from '../../../math/equations/solveEquation';
import { MAX_EQUATION_COUNT } from '../../../tool-catalog/tools/equationSolver';
import type { AnswerValue } from '../../answer/answer';
import { AnswerError } from '../answerError';
import { createNumber, createText } from '../answerValues';
import type { Calculation, Intent } from '../intent';
import type { IntentInput } from '../intentInput';
import { defineRole, makeOptional } from '../role';

const EQUATIONS = defineRole('equation', 'Equation', 'equation', { isRepeatable: true });
const FUNCTION = defineRole('equation', 'Function', 'equation');
/** The left side of a function definition: `y=` or `f(x)=`. */
const DEFINITION_PATTERN = /^\s*(?:y|[fgh]\*?\([a-z]\))\s*=/i;
/** A value for an unknown: `x=-3`. */
const ASSIGNMENT_PATTERN = /^\s*([a-z])\s*=([^a-z]+)$/i;

function listEquations(input: IntentInput): string[] {
  return input.list('equation').map(({ value }) => String(value));
}

function toEquation(source: string): string {
  return source.includes('=') ? source : `${source}=0`;
}

function createFormulaError(error: FormulaError): AnswerError {
  switch (error.code) {
    case 'engine':
      return new AnswerError('This equation can’t be read', error.error);
    case 'too_many_unknowns':
      return new AnswerError('Each unknown needs an equation of its own');
    case 'not_linear':
      return new AnswerError('Simultaneous equations must be linear');
    case 'no_unknown':
      return new AnswerError('This equation has no unknown');
    default:
      return new AnswerError('This equation can’t be read');
  }
}

function createRoot(
  variableName: string,
  { real, imaginary }: EquationRoot,
  decimalSeparator: '.' | ',',
): AnswerValue {
  if (imaginary === null) return { ...createNumber(real), prefix: `${variableName} = ` };
  const operator = getSign(imaginary) < 0 ? '−' : '+';
  const options = { ...DEFAULT_FORMAT_OPTIONS, groupSeparator: '', decimalSeparator } as const;
  const magnitude = formatValue(toRational(imaginary).abs(), options);
  const prefix = `${variableName} ${magnitude.isRounded ? '≈' : '='} `;
  return { ...createNumber(real, `${operator} ${magnitude.text}i`), prefix };
}

async function solveSingleEquation(input: IntentInput, source: string): Promise<Calculation> {
  const equation = toEquation(source);
  const solution = await runInTimeSlices(solveEquation(equation, input.context));
  if (solution.status === 'invalid') throw createFormulaError(solution.error);
  if (solution.status === 'too_many_roots') {
    throw new AnswerError('This equation has too many solutions to list');
  }
  const { variableName, method } = solution;
  const calculation: Omit<Calculation, 'results'> = {
    caption: 'Solution',
    details:
      method.kind === 'numeric'
        ? [
            {
              label: 'Searched',
              value: createText(`−${method.searchLimit} to ${method.searchLimit}`),
            },
          ]
        : [],
    tool: { toolId: 'equation-solver', inputs: { mode: 'single', equation } },
  };
  if (solution.status !== 'solved') {
    const text =
      solution.status === 'all_values' ? `True for every ${variableName}` : 'No solution';
    return { ...calculation, results: [createText(text)] };
  }
  const intervals = solution.intervals.map(({ start, end }) =>
    createText(`${start} ≤ ${variableName} ≤ ${end}`),
  );
  const roots = solution.roots.map((root) =>
    createRoot(variableName, root, input.context.decimalSeparator),
  );
  const isComplex = solution.roots.some(({ imaginary }) => imaginary !== null);
  const values = isComplex ? ['no real solution'] : undefined;
  return { ...calculation, results: [...roots, ...intervals], values };
}

function solveSystem(input: IntentInput, equations: string[]): Calculation {
  if (equations.length > MAX_EQUATION_COUNT) {
    throw new AnswerError(`Up to ${MAX_EQUATION_COUNT} equations can be solved together`);
  }
  const solution = solveLinearEquations(equations, input.context);
  if (solution.status === 'invalid') throw createFormulaError(solution.error);
  const results =
    solution.status === 'solved'
      ? solution.values.map((value, index) => ({
          ...createNumber(value),
          prefix: `${solution.variableNames[index]} = `,
        }))
      : [createText('No unique solution')];
  const inputs = { mode: 'simultaneous', systemEntry: 'equations', equations } as const;
  return { caption: 'Solution', results, tool: { toolId: 'equation-solver', inputs } };
}

async function readQuadratic(input: IntentInput): Promise<QuadraticMethod> {
  const source = listEquations(input)[0].replace(DEFINITION_PATTERN, '');
  const solution = await runInTimeSlices(solveEquation(toEquation(source), input.context));
  if (solution.status === 'invalid') throw createFormulaError(solution.error);
  if (solution.method.kind !== 'quadratic') throw new AnswerError('This is not a quadratic');
  return solution.method;
}

async function calculateVertex(input: IntentInput): Promise<Calculation> {
  const { a, center, squaredOffset } = await readQuadratic(input);
  const height = a.multiply(squaredOffset).negate();
  const results = [
    { ...createNumber(center), prefix: 'x = ' },
    { ...createNumber(height), prefix: 'y = ' },
  ];
  return { caption: 'Vertex', results };
}

function evaluateFunction(input: IntentInput): Calculation {
  const equations = listEquations(input);
  const definition = equations.find((equation) => !ASSIGNMENT_PATTERN.test(equation)) ?? '';
  const parsed = parseFormula(definition.replace(DEFINITION_PATTERN, ''), input.context);
  if (!parsed.ok) throw createFormulaError(parsed.error);

  const variables = { ...input.context.variables };
  if (input.has('input')) {
    variables[collectVariableNames(parsed.node)[0]] = serializeValue(input.getNumber('input'));
  }
  for (const equation of equations) {
    const [, name, source] = ASSIGNMENT_PATTERN.exec(equation) ?? [];
    if (name) variables[name] = serializeValue(input.evaluate(source));
  }
  const result = evaluateNode(parsed.node, { ...input.context, variables });
  if (!result.ok) throw new AnswerError('This can’t be calculated', result.error);
  return { caption: 'Value', results: [createNumber(result.value)] };
}

export const EQUATION_INTENTS: Intent[] = [
  {
    id: 'solve_equation',
    title: 'Solve an equation',
    roles: [EQUATIONS],
    calculate: (input) => {
      const equations = listEquations(input);
      if (equations.length > 1) return solveSystem(input, equations);
      return solveSingleEquation(input, equations[0]);
    },
  },
  {
    id: 'equation_roots',
    title: 'Roots of a function',
    roles: [FUNCTION],
    calculate: (input) =>
      solveSingleEquation(input, listEquations(input)[0].replace(DEFINITION_PATTERN, '')),
  },
  {
    id: 'discriminant',
    title: 'Discriminant',
    roles: [FUNCTION],
    calculate: async (input) => ({
      caption: 'Discriminant',
      results: [createNumber((await readQuadratic(input)).discriminant)],
    }),
  },
  { id: 'vertex', title: 'Vertex of a parabola', roles: [FUNCTION], calculate: calculateVertex },
  {
    id: 'number_pair',
    title: 'Two numbers',
    roles: [defineRole('sum', 'Sum', 'number'), defineRole('difference', 'Difference', 'number')],
    calculate: (input) => ({
      caption: 'The numbers',
      results: ['({sum}+{difference})/2', '({sum}-{difference})/2'].map((template) =>
        createNumber(input.evaluate(input.fillTemplate(template))),
      ),
    }),
  },
  {
    id: 'evaluate_function',
    title: 'Value of an expression',
    roles: [{ ...EQUATIONS, label: 'Given' }, makeOptional(defineRole('input', 'Input', 'number'))],
    calculate: evaluateFunction,
  },
];
