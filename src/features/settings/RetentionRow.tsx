import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { OptionList, Text, type Option } from '../../components/controls';
import { formatEntryCount } from '../../components/history/storageText';
import { BottomSheet, ConfirmDialog, ListRow } from '../../components/structure';
import { useServices } from '../../services/ServicesProvider';
import { useAppState } from '../../state/appStateContext';
import { createExpiredEntryFilter } from '../../state/history/retention';
import type { Settings } from '../../state/settings/settings';
import { useFormatOptions, useSettings, useUpdateSetting } from '../../state/settings/useSettings';
import { spacing } from '../../theme';
import { useEntryCounter } from './useEntryCounter';

type RetentionDays = Settings['retentionDays'];

const RETENTION_OPTIONS: Option<RetentionDays>[] = [
  { value: null, label: 'Forever' },
  { value: 365, label: '1 year' },
  { value: 90, label: '90 days' },
  { value: 30, label: '30 days' },
  { value: 7, label: '7 days' },
];

function getRetentionLabel(retentionDays: RetentionDays): string | undefined {
  return RETENTION_OPTIONS.find((option) => option.value === retentionDays)?.label;
}

interface RetentionProposal {
  retentionDays: RetentionDays;
  expiredCount: number;
}

export function RetentionRow({ isDisabled }: { isDisabled: boolean }): ReactNode {
  const { clock } = useServices();
  const { deleteExpiredEntries } = useAppState();
  const formatOptions = useFormatOptions();
  const savedRetentionDays = useSettings((settings) => settings.retentionDays);
  const updateSetting = useUpdateSetting();
  const countEntries = useEntryCounter();
  const [view, setView] = useState<'closed' | 'options' | 'confirmation'>('closed');
  const [proposal, setProposal] = useState<RetentionProposal>({
    retentionDays: null,
    expiredCount: 0,
  });

  async function applyRetention(retentionDays: RetentionDays): Promise<void> {
    setView('closed');
    if (await updateSetting('retentionDays', retentionDays)) await deleteExpiredEntries();
  }

  async function proposeRetention(retentionDays: RetentionDays): Promise<void> {
    const expiredCount =
      retentionDays === null
        ? 0
        : await countEntries(createExpiredEntryFilter(retentionDays, clock.getCurrentDate()));
    if (expiredCount === null) return;
    if (expiredCount === 0) return applyRetention(retentionDays);
    setProposal({ retentionDays, expiredCount });
    setView('confirmation');
  }

  const proposedPeriod = getRetentionLabel(proposal.retentionDays);
  const expiredEntries = formatEntryCount(proposal.expiredCount, formatOptions);
  return (
    <>
      <ListRow
        title="Keep history"
        value={getRetentionLabel(savedRetentionDays)}
        hasChevron
        isDisabled={isDisabled}
        onPress={() => setView('options')}
      />
      <BottomSheet
        title="Keep history"
        isOpen={view !== 'closed'}
        onClose={() => setView('closed')}
      >
        <OptionList
          label="Keep history"
          options={RETENTION_OPTIONS}
          value={savedRetentionDays}
          onChange={proposeRetention}
        />
        <Text variant="caption" color="textSecondary" style={styles.footnote}>
          Older entries are removed when you open the app. Pinned entries are always kept.
        </Text>
        <ConfirmDialog
          isOpen={view === 'confirmation'}
          title={`Keep only ${proposedPeriod}?`}
          message={`This deletes ${expiredEntries} older than ${proposedPeriod}, and can’t be undone. Pinned entries are kept.`}
          confirmLabel="Delete"
          onConfirm={() => applyRetention(proposal.retentionDays)}
          onCancel={() => setView('options')}
        />
      </BottomSheet>
    </>
  );
}

const styles = StyleSheet.create({ footnote: { paddingHorizontal: spacing.lg } });
