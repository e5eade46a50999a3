import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { SegmentedControl, Stepper, SwitchRow, Text, type Option } from '../../components/controls';
import { ListRow } from '../../components/structure';
import { MAX_PRECISION, MIN_PRECISION, type Settings } from '../../state/settings/settings';
import { useSettings, useUpdateSetting } from '../../state/settings/useSettings';
import { spacing } from '../../theme';
import { SettingsSection } from './SettingsSection';

const NOTATION_OPTIONS: Option<Settings['notation']>[] = [
  { value: 'auto', label: 'Auto' },
  { value: 'scientific', label: 'Scientific' },
  { value: 'fixed', label: 'Fixed' },
];

const SEPARATOR_OPTIONS: Option<Settings['thousandsSep']>[] = [
  { value: 'none', label: 'None' },
  { value: 'comma', label: 'Comma' },
  { value: 'space', label: 'Space' },
  { value: 'period', label: 'Period' },
];

const ANGLE_UNIT_OPTIONS: Option<Settings['angleUnit']>[] = [
  { value: 'deg', label: 'Degrees' },
  { value: 'rad', label: 'Radians' },
];

/** The Numbers, Calculator and Assistant sections. */
export function PreferenceSections(): ReactNode {
  const settings = useSettings((allSettings) => allSettings);
  const updateSetting = useUpdateSetting();
  return (
    <>
      <SettingsSection title="Numbers">
        <ListRow
          title="Decimal places"
          value={
            <View style={styles.trailingControl}>
              <Stepper
                label="decimal places"
                value={settings.precision}
                min={MIN_PRECISION}
                max={MAX_PRECISION}
                onChange={(value) => updateSetting('precision', value)}
              />
            </View>
          }
        />
        <SegmentedRow
          label="Notation"
          options={NOTATION_OPTIONS}
          value={settings.notation}
          onChange={(value) => updateSetting('notation', value)}
        />
        <SegmentedRow
          label="Thousands separator"
          options={SEPARATOR_OPTIONS}
          value={settings.thousandsSep}
          onChange={(value) => updateSetting('thousandsSep', value)}
        />
        <SwitchRow
          title="Show fractions"
          isOn={settings.fractions}
          onChange={(isOn) => updateSetting('fractions', isOn)}
        />
      </SettingsSection>
      <SettingsSection title="Calculator">
        <ListRow
          title="Angle unit"
          value={
            <SegmentedControl
              label="Angle unit"
              options={ANGLE_UNIT_OPTIONS}
              value={settings.angleUnit}
              onChange={(value) => updateSetting('angleUnit', value)}
              style={styles.trailingControl}
            />
          }
        />
        <SwitchRow
          title="Live answers"
          isOn={settings.liveAnswers}
          onChange={(isOn) => updateSetting('liveAnswers', isOn)}
        />
        <SwitchRow
          title="Haptics"
          isOn={settings.haptics}
          onChange={(isOn) => updateSetting('haptics', isOn)}
        />
      </SettingsSection>
      <SettingsSection title="Assistant">
        <SwitchRow
          title="AI assistant"
          subtitle="Plain-English questions, on this phone"
          isOn={settings.aiEnabled}
          onChange={(isOn) => updateSetting('aiEnabled', isOn)}
        />
      </SettingsSection>
    </>
  );
}

interface SegmentedRowProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

function SegmentedRow<Value>(props: SegmentedRowProps<Value>): ReactNode {
  return (
    <View style={styles.segmentedRow}>
      <Text aria-hidden>{props.label}</Text>
      <SegmentedControl {...props} />
    </View>
  );
}

const styles = StyleSheet.create({
  trailingControl: { marginRight: -spacing.sm },
  segmentedRow: {
    gap: 2,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md - 2,
    paddingBottom: spacing.md - 2,
  },
});
