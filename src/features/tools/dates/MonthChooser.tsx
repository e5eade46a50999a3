import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, TextField } from '../../../components/controls';
import {
  type CalendarDate,
  createDate,
  getDateParts,
  MAX_YEAR,
  MIN_YEAR,
  MONTH_NAMES,
} from '../../../math/dates';
import { spacing, useLayout } from '../../../theme';
import { NO_SYMBOLS, useToolField } from '../fields/useToolField';

interface MonthChooserProps {
  monthDate: CalendarDate;
  /** Called with the first day of the chosen month. */
  onSelect: (monthDate: CalendarDate) => void;
}

/** Jumps the calendar to any month of a typed year. */
export function MonthChooser({ monthDate, onSelect }: MonthChooserProps): ReactNode {
  const { isLargeText } = useLayout();
  const current = getDateParts(monthDate);
  const [yearText, setYearText] = useState(String(current.year));
  const year = /^\s*\d+\s*$/.test(yearText) ? Number(yearText) : NaN;
  const monthDates = MONTH_NAMES.map((_, index) => createDate({ year, month: index + 1, day: 1 }));
  const errorMessage = monthDates[0] ? undefined : `Enter a year from ${MIN_YEAR} to ${MAX_YEAR}.`;
  const { inputProps, visibleError } = useToolField(
    { value: yearText, onChangeText: setYearText, errorMessage },
    NO_SYMBOLS,
  );

  return (
    <View>
      <TextField
        {...inputProps}
        label="Year"
        keyboardType="number-pad"
        selectTextOnFocus
        errorMessage={visibleError}
      />
      <View style={styles.months}>
        {monthDates.map((date, index) => (
          <Button
            key={index}
            label={MONTH_NAMES[index].slice(0, 3)}
            variant={year === current.year && index + 1 === current.month ? 'primary' : 'secondary'}
            isSmall
            isDisabled={!date}
            onPress={() => date && onSelect(date)}
            style={[styles.month, isLargeText && styles.wideMonth]}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  months: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.xs,
  },
  month: { flexGrow: 1, flexBasis: '21%' },
  wideMonth: { flexBasis: '30%' },
});
