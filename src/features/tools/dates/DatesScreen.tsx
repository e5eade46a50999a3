import { type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { SegmentedControl, SwitchRow, Text } from '../../../components/controls';
import { ListGroup, ListRow } from '../../../components/structure';
import { type CalendarDate, formatDateWithWeekday } from '../../../math/dates';
import { sizes, spacing, useLayout } from '../../../theme';
import { ChoiceRow } from '../fields/ChoiceRow';
import { NumberField } from '../fields/NumberField';
import { useTool } from '../form/useTool';
import { Footnote } from '../layout/Footnote';
import { ToolLayout } from '../layout/ToolLayout';
import { CalendarPicker } from './CalendarPicker';
import { evaluateDates } from './evaluateDates';

/** Seven days of a full touch target each. On the narrowest phones the form takes from the margins. */
const MIN_CALENDAR_WIDTH = 7 * sizes.touchTarget;

const MODE_OPTIONS = [
  { value: 'between', label: 'Between dates' },
  { value: 'add', label: 'Add or subtract' },
] as const;

const DIRECTION_OPTIONS = [
  { value: 'add', label: 'Add' },
  { value: 'subtract', label: 'Subtract' },
] as const;

const UNIT_OPTIONS = [
  { value: 'days', label: 'Days' },
  { value: 'weeks', label: 'Weeks' },
  { value: 'months', label: 'Months' },
  { value: 'years', label: 'Years' },
] as const;

interface DateRowProps {
  label: string;
  date: CalendarDate | null;
  /** True while the calendar edits this date. */
  isActive: boolean;
  onPress: () => void;
}

function DateRow({ label, date, isActive, onPress }: DateRowProps): ReactNode {
  const dateText = date ? formatDateWithWeekday(date) : 'Pick a date';
  return (
    <ListRow
      title={label}
      accessibleName={`${label}, ${dateText}`}
      onPress={onPress}
      value={
        <Text weight={isActive ? 600 : 500} color={isActive ? 'accent' : 'textPrimary'}>
          {dateText}
        </Text>
      }
    />
  );
}

export function DatesScreen(): ReactNode {
  const { inputs, updateInputs, context, evaluation, bindField } = useTool('dates', evaluateDates);
  const [isPickingStart, setIsPickingStart] = useState(false);
  const { width, screenMargin } = useLayout();
  const widthShortfall = Math.max(0, MIN_CALENDAR_WIDTH - (width - 2 * screenMargin));
  const { today } = context;
  const startDate = inputs.startDate ?? today;
  const isBetweenMode = inputs.mode === 'between';
  const segmentUnit = inputs.unit === 'weekdays' ? 'days' : inputs.unit;

  const startRow = (
    <DateRow
      label="From"
      date={startDate}
      isActive={isPickingStart}
      onPress={() => setIsPickingStart(!isPickingStart)}
    />
  );
  const startCalendar = isPickingStart && (
    <CalendarPicker
      selectedDate={startDate}
      rangeDate={isBetweenMode ? inputs.endDate : null}
      today={today}
      onSelect={(date) => updateInputs({ startDate: date })}
    />
  );

  return (
    <ToolLayout toolId="dates" evaluation={evaluation}>
      <View style={{ gap: spacing.md, marginHorizontal: -widthShortfall / 2 }}>
        <SegmentedControl
          label="Calculation"
          options={MODE_OPTIONS}
          value={inputs.mode}
          onChange={(mode) => updateInputs({ mode })}
        />
        {isBetweenMode ? (
          <ListGroup>
            {startRow}
            <DateRow
              label="To"
              date={inputs.endDate}
              isActive={!isPickingStart}
              onPress={() => setIsPickingStart(false)}
            />
            {startCalendar}
            {!isPickingStart && (
              <CalendarPicker
                selectedDate={inputs.endDate}
                rangeDate={startDate}
                today={today}
                onSelect={(endDate) => updateInputs({ endDate })}
              />
            )}
          </ListGroup>
        ) : (
          <ListGroup>
            {startRow}
            {startCalendar}
            <ChoiceRow
              label="Direction"
              options={DIRECTION_OPTIONS}
              value={inputs.direction}
              onChange={(direction) => updateInputs({ direction })}
            />
            <NumberField label="Amount" {...bindField('amount')} />
            <ChoiceRow
              label="Unit"
              options={UNIT_OPTIONS}
              value={segmentUnit}
              onChange={(unit) => updateInputs({ unit })}
            />
            {segmentUnit === 'days' && (
              <SwitchRow
                title="Skip weekends"
                isOn={inputs.unit === 'weekdays'}
                onChange={(isOn) => updateInputs({ unit: isOn ? 'weekdays' : 'days' })}
              />
            )}
          </ListGroup>
        )}
        {isBetweenMode && <Footnote text="The later date itself isn’t counted." />}
      </View>
    </ToolLayout>
  );
}
