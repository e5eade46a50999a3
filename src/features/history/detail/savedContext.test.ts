import { DEFAULT_FORMAT_OPTIONS } from '../../../engine';
import { describeSavedContext, inlineSavedValues } from './savedContext';

const CONTEXT = { angleUnit: 'rad', ans: '1/3', variables: { rent: '1450', unused: '1' } };

describe('inlineSavedValues', () => {
  it('replaces every use of Ans', () => {
    expect(inlineSavedValues('Ans^Ans', CONTEXT, {})).toBe('{1/3}^{1/3}');
  });

  it('keeps the name of an unchanged variable', () => {
    expect(inlineSavedValues('rent*12', CONTEXT, { rent: '1450' })).toBe('rent*12');
  });

  it.each([{ rent: '1500' }, {}])(
    'replaces a variable when the variables are now %j',
    (variables) => {
      expect(inlineSavedValues('rent*12', CONTEXT, variables)).toBe('{1450}*12');
    },
  );
});

describe('describeSavedContext', () => {
  it('lists each referenced value once', () => {
    expect(describeSavedContext('rent+rent', CONTEXT, DEFAULT_FORMAT_OPTIONS)).toEqual([
      { label: 'rent', value: '1,450' },
    ]);
  });

  it.each([
    ['asin(1)', [{ label: 'Angle unit', value: 'Radians' }]],
    ['sinh(1)', []],
  ])('names the angle unit only when %s depends on it', (source, expectedRows) => {
    expect(describeSavedContext(source, CONTEXT, DEFAULT_FORMAT_OPTIONS)).toEqual(expectedRows);
  });
});
