import { createFormatOptions, parseSettings } from './settings';

describe('parseSettings', () => {
  it('returns the defaults when nothing is stored', () => {
    expect(parseSettings({}, ',')).toEqual({
      precision: 10,
      notation: 'auto',
      thousandsSep: 'comma',
      fractions: true,
      liveAnswers: true,
      haptics: true,
      angleUnit: 'deg',
      aiEnabled: true,
      retentionDays: null,
    });
  });

  it.each([
    ['.', 'period'],
    ['\u202f', 'space'],
    ['', 'none'],
  ])('starts with the locale’s group separator %j', (groupSeparator, expectedSetting) => {
    expect(parseSettings({}, groupSeparator).thousandsSep).toBe(expectedSetting);
  });

  it.each([0, -7, 1, '7'])('keeps history forever when retentionDays is %j', (retentionDays) => {
    expect(parseSettings({ retentionDays }, ',').retentionDays).toBeNull();
  });
});

describe('createFormatOptions', () => {
  it.each([
    ['period', '.', ','],
    ['comma', ',', '.'],
    ['space', ',', ','],
    ['none', ',', ','],
    ['space', '.', '.'],
  ])(
    'with %s grouping and the locale’s mark %j, uses %j',
    (thousandsSep, localeMark, expectedMark) => {
      const settings = { precision: 10, notation: 'auto', thousandsSep };

      expect(createFormatOptions(settings, localeMark).decimalSeparator).toBe(expectedMark);
    },
  );
});
