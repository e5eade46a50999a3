import { EMPTY_SCOPE, parseTemplateFile } from './parseTemplateFile';
import { createSeededRandom } from './random';
import { renderTemplate } from './renderTemplate';

function renderExamples(...lines) {
  const [template] = parseTemplateFile('test.txt', lines.join('\n'), EMPTY_SCOPE).templates;
  const random = createSeededRandom(1);
  return Array.from({ length: 60 }, () => renderTemplate(template, random));
}

function listDistinct(examples, key) {
  return [...new Set(examples.map((example) => example[key]))].sort();
}

describe('renderTemplate', () => {
  it('renders each nested alternative', () => {
    expect(listDistinct(renderExamples('(a|b (c|d))'), 'question')).toEqual(['a', 'b c', 'b d']);
  });

  it('leaves no space where an optional part is omitted', () => {
    expect(listDistinct(renderExamples('a [b], c'), 'question')).toEqual(['a b, c', 'a, c']);
  });

  it('renders clauses in both orders', () => {
    const firstLetters = renderExamples('(a && b)').map(({ question }) => question[0]);

    expect(new Set(firstLetters)).toEqual(new Set(['a', 'b']));
  });

  it('repeats a bound phrase in the requested form', () => {
    const examples = renderExamples('@phrases pet = cat~cats|dog~dogs', '<$pet> <$pet.1> <$pet2>');

    expect(listDistinct(examples, 'question')).toEqual(['cat cats dog', 'dog dogs cat']);
  });

  it('annotates a slot with its role and span', () => {
    const [example] = renderExamples('@slot paid:payment digits 20 20', 'gave {paid} back');

    expect(example.roles).toEqual([{ role: 'payment', start: 5, end: 7 }]);
  });

  it('includes a bracketed expression part only when its slot was rendered', () => {
    const examples = renderExamples(
      '@slot a digits 1 1',
      '@slot b digits 2 2',
      '{a} [{b}] => {a}[+{b}]',
    );

    const pairs = new Set(
      examples.map(({ question, expression }) => `${question} => ${expression}`),
    );
    expect(pairs).toEqual(new Set(['1 => 1', '1 2 => 1+2']));
  });

  it('gives equal examples for equal seeds', () => {
    const lines = ['@slot price money 1 900', 'costs {price}'];

    expect(renderExamples(...lines)).toEqual(renderExamples(...lines));
  });

  it('rejects an unclosed group', () => {
    expect(() => renderExamples('(a|b')).toThrow(SyntaxError);
  });
});
