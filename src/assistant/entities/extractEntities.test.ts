import { extractEntities } from './extractEntities';

const CONTEXT = { today: '2027-01-10', variables: {}, decimalSeparator: '.' };

function extract(question, overrides = {}) {
  return extractEntities(question, { ...CONTEXT, ...overrides });
}

function extractValues(question, overrides = {}) {
  return extract(question, overrides).flatMap((entity) => entity.value ?? []);
}

function extractUnitIds(question) {
  return extract(question).flatMap((entity) => (entity.unit ?? entity).unitIds?.[0] ?? []);
}

describe('numbers', () => {
  it.each([
    ['1,250.50', '1250.5'],
    ['1.234,56', '1234.56'],
    ['12,34,567', '1234567'],
    ['2 000 000', '2000000'],
    ['.5', '0.5'],
    ['1e-7', '0.0000001'],
    ['350k', '350000'],
    ['$1.2m', '1200000'],
    ['2.5 billion', '2500000000'],
    ['sixty-eight', '68'],
    ['a hundred and five', '105'],
    ['three thousand two hundred fifty', '3250'],
    ['two million five hundred thousand', '2500000'],
    ['nine point two five', '9.25'],
    ['three dozen', '36'],
    ['half a dozen', '6'],
    ['twice', '2'],
    ['negative 4', '-4'],
    ['−4', '-4'],
    ['5 dollars and 20 cents', '5.2'],
    ['18446744073709551615', '18446744073709551615'],
  ])('reads %s as %s', (question, expected) => {
    expect(extractValues(question)).toEqual([expected]);
  });

  it.each([
    ['42/56', '42/56'],
    ['¾', '3/4'],
    ['1 1/2', '3/2'],
    ['2½', '5/2'],
    ['two and a half', '5/2'],
    ['five eighths', '5/8'],
    ['a third of', '1/3'],
  ])('reads the fraction %s as %s', (question, expected) => {
    expect(extractValues(question)).toEqual([expected]);
  });

  it.each([
    ['5,3,8', ['5', '3', '8']],
    ['lcm of 12,18', ['12', '18']],
    ['average of 120,135,150', ['120', '135', '150']],
    ['two hundred and three hundred', ['200', '300']],
    ['30 -12', ['30', '12']],
    ['4$ 10', ['4', '10']],
    ['11 quarters', ['11']],
    ['5 third graders', ['5']],
  ])('does not join the parts of %s', (question, expected) => {
    expect(extractValues(question)).toEqual(expected);
  });

  it('joins groups of bits in a base conversion', () => {
    expect(extractValues('1100 0011 to hex')).toEqual(['11000011']);
  });

  it('does not read the pronoun "one" as a number', () => {
    expect(extract('which one is it for each one')).not.toContainEqual(
      expect.objectContaining({ kind: 'number' }),
    );
  });

  it.each(['log2 of', 'my 401k', 'find Q3'])(
    'does not read the digits of the name in "%s"',
    (question) => {
      expect(extractValues(question)).toEqual([]);
    },
  );

  it('reads a comma as the decimal mark in a decimal-comma locale', () => {
    expect(extractValues('3,75 or 1.250', { decimalSeparator: ',' })).toEqual(['3.75', '1250']);
  });

  it.each([
    ['$8', 'money'],
    ['8 bucks', 'money'],
    ['8€', 'money'],
    ['8 %', 'percent'],
    ['eight per cent', 'percent'],
  ])('classifies %s as %s', (question, kind) => {
    expect(extract(question)).toMatchObject([{ kind, numericValue: 8, text: question }]);
  });
});

describe('units', () => {
  it.each([
    ['5\'11" in cm', ['foot', 'inch', 'centimeter']],
    ['5’11” in cm', ['foot', 'inch', 'centimeter']],
    ['12 in to mm', ['inch', 'millimeter']],
    ['30 cm to in', ['centimeter', 'inch']],
    ['1.2m in feet', ['meter', 'foot']],
    ['300k in celsius', ['kelvin', 'celsius']],
    ['72°F in °C', ['fahrenheit', 'celsius']],
    ['40 m2 in sq. ft', ['square-meter', 'square-foot']],
    ['7 L/100 km in mpg', ['liter-per-100-kilometers', 'mile-per-us-gallon']],
    ['a 30-day trial', ['day']],
    ['5k in miles', ['kilometer', 'mile']],
    ['8 oz to ml', ['us-fluid-ounce', 'milliliter']],
    ['9 kilometres in milimeters', ['kilometer', 'millimeter']],
  ])('finds the units of %s', (question, expected) => {
    expect(extractUnitIds(question)).toEqual(expected);
  });

  it.each(['1 in 8', "Sam's 3 bars", '84 ct', "it's a quarter"])(
    'finds no unit in %s',
    (question) => {
      expect(extractUnitIds(question)).toEqual([]);
    },
  );
});

describe('dates', () => {
  it.each([
    ['March 3rd, 2028', '2028-03-03'],
    ['3 mar 2028', '2028-03-03'],
    ['the twenty first of may', '2027-05-21'],
    ['3/15/2027', '2027-03-15'],
    ['25/12/2027', '2027-12-25'],
    ['2027-04-10', '2027-04-10'],
    ['jan 2', '2028-01-02'],
    ['feb 29', '2028-02-29'],
    ['tomorrow', '2027-01-11'],
    ['next friday', '2027-01-15'],
    ['last friday', '2027-01-08'],
    ['easter', '2027-03-28'],
    ['easter 2038', '2038-04-25'],
    ['thanksgiving next year', '2028-11-23'],
    ['end of the month', '2027-01-31'],
  ])('reads %s as %s', (question, value) => {
    expect(extract(question)).toMatchObject([{ kind: 'date', value }]);
  });

  it('marks a date whose year the question omits', () => {
    expect(extract('june 1')).toMatchObject([{ isYearInferred: true }]);
  });

  it('reads a month without a day as a period', () => {
    expect(extract('february 2028')).toMatchObject([{ value: '2028-02-01', precision: 'month' }]);
  });

  it.each(['february 30 2027', 'april 31'])('finds no date in the nonexistent %s', (question) => {
    expect(extract(question).filter(({ kind }) => kind === 'date')).toEqual([]);
  });

  it('does not read an interest rate before "apr" as a date', () => {
    expect(extractValues('9000 at 6 apr')).toEqual(['9000', '6']);
  });

  it('does not read the verb "may" as a month', () => {
    expect(extract('we may go')).toEqual([]);
  });
});

describe('typed math', () => {
  it.each([
    ['solve 2x+y=7 and x-y=2', ['2x+y=7', 'x-y=2']],
    ['2x+y=7 x-y=2', ['2x+y=7', 'x-y=2']],
    ['which x is 3x² − 5 = x', ['3x^2-5=x']],
    ['x squared plus 3x equals ten', ['x^2+3x=10']],
    ['zeros of f(x)=x^2-4', ['x^2-4']],
  ])('finds the equations of %s', (question, expected) => {
    expect(extract(question)).toMatchObject(expected.map((value) => ({ kind: 'equation', value })));
  });

  it.each([
    ['what is (2+3)^4?', '(2+3)^4'],
    ['80 - 25% + 8%', '80-25%+8%'],
    ['sqrt(144)', 'sqrt(144)'],
    ['2^3/4', '2^3/4'],
  ])('finds the expression of %s', (question, value) => {
    expect(extract(question)).toMatchObject([{ kind: 'expression', value }]);
  });

  it.each([
    ['17 x 23', ['17', '23']],
    ['3x4x5 box', ['3', '4', '5']],
    ['cone with r=3', ['3']],
  ])('leaves the numbers of %s separate', (question, expected) => {
    expect(extractValues(question)).toEqual(expected);
  });

  it('reads unprefixed hexadecimal digits when the question names the base', () => {
    expect(extract('hex 1F')).toMatchObject([
      { kind: 'radix', radix: 16 },
      { kind: 'base_literal', value: '1f', radix: 16 },
    ]);
  });
});

describe('references', () => {
  const variables = { rent: '1450', x: '2' };

  it('reads a saved variable as a number', () => {
    expect(extract('rent for us', { variables })).toMatchObject([
      { value: 'rent', numericValue: 1450, notation: 'variable' },
    ]);
  });

  it('ignores a saved variable when the question gives its value', () => {
    expect(extractValues('rent is 900', { variables })).toEqual(['900']);
  });

  it('keeps the unknown of an equation that a variable shares a name with', () => {
    expect(extract('3x=12', { variables })).toMatchObject([{ kind: 'equation' }]);
  });

  it('offers "that" as a reference to the last answer', () => {
    expect(extract('15% of that').map(({ kind }) => kind)).toEqual(['percent', 'ans']);
  });
});
