import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { type ReactNode, useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Button, Icon, IconButton, Text } from '../../../components/controls';
import { addToDate, type CalendarDate, getDateParts, MONTH_NAMES } from '../../../math/dates';
import { MAX_DISPLAY_SCALE, MaxFontScaleContext, sizes, spacing, useLayout } from '../../../theme';
import { MonthChooser } from './MonthChooser';
import { MonthGrid } from './MonthGrid';

interface CalendarPickerProps {
  selectedDate: CalendarDate | null;
  /** The other end of the range, if there is one. */
  rangeDate: CalendarDate | null;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function CalendarPicker({
  selectedDate,
  rangeDate,
  today,
  onSelect,
}: CalendarPickerProps): ReactNode {
  const { isCompact } = useLayout();
  // The user's own paging applies until the selection changes, by a tap or by Reset.
  const [paging, setPaging] = useState<{
    selectedDate: CalendarDate | null;
    monthDate: CalendarDate;
  } | null>(null);
  const [isChoosingMonth, setIsChoosingMonth] = useState(false);
  if (paging && paging.selectedDate !== selectedDate) setPaging(null);
  const monthDate = paging?.monthDate ?? selectedDate ?? rangeDate ?? today;
  const { year, month } = getDateParts(monthDate);
  const title = `${MONTH_NAMES[month - 1]} ${year}`;

  function showMonth(date: CalendarDate | null): void {
    if (date) setPaging({ selectedDate, monthDate: date });
    setIsChoosingMonth(false);
  }

  function selectToday(): void {
    showMonth(today);
    onSelect(today);
  }

  return (
    <View style={styles.calendar}>
      <View style={styles.header}>
        <Pressable
          role="button"
          aria-label={title}
          aria-expanded={isChoosingMonth}
          accessibilityHint="Chooses a month and year"
          onPress={() => setIsChoosingMonth(!isChoosingMonth)}
          style={({ pressed }) => [styles.titleButton, pressed && styles.pressed]}
        >
          <Text
            weight={600}
            aria-live="polite"
            maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
            style={styles.title}
          >
            {isCompact ? `${MONTH_NAMES[month - 1].slice(0, 3)} ${year}` : title}
          </Text>
          <Icon icon={isChoosingMonth ? ChevronUp : ChevronDown} size={17} color="accent" />
        </Pressable>
        <MaxFontScaleContext value={MAX_DISPLAY_SCALE}>
          <Button label="Today" variant="plain" isSmall onPress={selectToday} />
        </MaxFontScaleContext>
        <IconButton
          icon={ChevronLeft}
          label="Previous month"
          color="accent"
          onPress={() => showMonth(addToDate(monthDate, -1, 'months'))}
        />
        <IconButton
          icon={ChevronRight}
          label="Next month"
          color="accent"
          onPress={() => showMonth(addToDate(monthDate, 1, 'months'))}
        />
      </View>
      {isChoosingMonth ? (
        <MonthChooser monthDate={monthDate} onSelect={showMonth} />
      ) : (
        <View style={!isCompact && styles.grid}>
          <MonthGrid
            monthDate={monthDate}
            selectedDate={selectedDate}
            rangeDate={rangeDate}
            today={today}
            onSelect={onSelect}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  calendar: { paddingBottom: spacing.sm },
  header: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  titleButton: {
    flex: 1,
    minHeight: sizes.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.lg,
  },
  title: { flexShrink: 1 },
  pressed: { opacity: 0.6 },
  grid: { paddingHorizontal: spacing.xs },
});
