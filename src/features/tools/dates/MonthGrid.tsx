import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { PressedOverlay, Text } from '../../../components/controls';
import {
  type CalendarDate,
  createDate,
  DAYS_PER_WEEK,
  getDateParts,
  getDaysInMonth,
  getWeekdayIndex,
  getWeekdayName,
  MONTH_NAMES,
  WEEKDAY_NAMES,
} from '../../../math/dates';
import { createThemedStyles, MAX_DISPLAY_SCALE, radius, sizes } from '../../../theme';

const DAY_DIAMETER = 36;

interface MonthGridProps {
  /** Any date of the month to show. */
  monthDate: CalendarDate;
  selectedDate: CalendarDate | null;
  /** The days from here to selectedDate are tinted. */
  rangeDate: CalendarDate | null;
  today: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** Returns the month as weeks from Sunday, with null for the days of other months. */
function listWeeks(monthDate: CalendarDate): (CalendarDate | null)[][] {
  const { year, month } = getDateParts(monthDate);
  const dayCount = getDaysInMonth(year, month);
  const leadingCount = getWeekdayIndex(`${monthDate.slice(0, -2)}01`);
  return Array.from(
    { length: Math.ceil((leadingCount + dayCount) / DAYS_PER_WEEK) },
    (_, weekIndex) =>
      WEEKDAY_NAMES.map((_name, weekdayIndex) => {
        const day = weekIndex * DAYS_PER_WEEK + weekdayIndex - leadingCount + 1;
        return day >= 1 && day <= dayCount ? createDate({ year, month, day }) : null;
      }),
  );
}

export function MonthGrid({
  monthDate,
  selectedDate,
  rangeDate,
  today,
  onSelect,
}: MonthGridProps): ReactNode {
  const styles = useStyles();
  const range = selectedDate && rangeDate ? [selectedDate, rangeDate].sort() : null;
  const isInRange = (date: CalendarDate | null | undefined): boolean =>
    Boolean(date && range && date >= range[0] && date <= range[1]);

  function renderDay(date: CalendarDate, hasPrevious: boolean, hasNext: boolean): ReactNode {
    const { year, month, day } = getDateParts(date);
    const isSelected = date === selectedDate;
    const isMarked = date === today || date === rangeDate;
    const unselectedColor = isMarked ? 'accent' : 'textPrimary';
    return (
      <Pressable
        key={date}
        role="button"
        aria-label={`${getWeekdayName(date)}, ${MONTH_NAMES[month - 1]} ${day}, ${year}`}
        aria-selected={isSelected}
        onPress={() => onSelect(date)}
        style={styles.cell}
      >
        {({ pressed }) => (
          <>
            {hasPrevious && <View style={[styles.band, styles.leftBand]} />}
            {hasNext && <View style={[styles.band, styles.rightBand]} />}
            <View
              style={[
                styles.day,
                isInRange(date) && styles.dayInRange,
                isSelected && styles.selectedDay,
              ]}
            >
              {pressed && <PressedOverlay borderRadius={radius.full} />}
              <Text
                weight={isSelected || isMarked ? 600 : 400}
                color={isSelected ? 'onAccent' : unselectedColor}
                maxFontSizeMultiplier={MAX_DISPLAY_SCALE}
              >
                {day}
              </Text>
            </View>
          </>
        )}
      </Pressable>
    );
  }

  return (
    <View>
      <View aria-hidden style={styles.week}>
        {WEEKDAY_NAMES.map((name) => (
          <Text
            key={name}
            variant="captionSmall"
            size={12}
            color="textSecondary"
            align="center"
            style={styles.weekdayName}
          >
            {name[0]}
          </Text>
        ))}
      </View>
      {listWeeks(monthDate).map((week, weekIndex) => (
        <View key={weekIndex} style={styles.week}>
          {week.map((date, index) =>
            date ? (
              renderDay(
                date,
                isInRange(date) && isInRange(week[index - 1]),
                isInRange(date) && isInRange(week[index + 1]),
              )
            ) : (
              <View key={index} style={styles.cell} />
            ),
          )}
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  week: { flexDirection: 'row' },
  weekdayName: { flex: 1 },
  cell: { flex: 1, height: sizes.touchTarget, alignItems: 'center', justifyContent: 'center' },
  band: {
    position: 'absolute',
    top: (sizes.touchTarget - DAY_DIAMETER) / 2,
    height: DAY_DIAMETER,

    backgroundColor: colors.accentSubtle,
  },
  // The bands of neighboring days overlap, or a seam shows at fractional cell widths.
  leftBand: { left: -1, right: '50%' },
  rightBand: { left: '50%', right: 0 },
  day: {
    width: DAY_DIAMETER,
    height: DAY_DIAMETER,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.full,
  },
  dayInRange: { backgroundColor: colors.accentSubtle },
  selectedDay: { backgroundColor: colors.accent },
}));
