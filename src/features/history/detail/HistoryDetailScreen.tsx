import { router, useLocalSearchParams } from 'expo-router';
import SearchX from 'lucide-react-native/icons/search-x';
import Trash from 'lucide-react-native/icons/trash-2';
import { useMemo, useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { IconButton, Text } from '../../../components/controls';
import { useHistoryCommands } from '../../../components/history/useHistoryCommands';
import { ListGroup, ListRow, navigateBack, NavigationBar } from '../../../components/structure';
import { PanelScreen } from '../../../components/structure/PanelScreen';
import type { HistoryEntry } from '../../../db/history/historyEntry';
import { formatExpression } from '../../../engine';
import { parseEntryPayload } from '../../../state/history/entryPayload';
import { useEntry } from '../../../state/history/useHistoryQueries';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { createThemedStyles, radius, spacing } from '../../../theme';
import { getEntryTitle } from '../entryDisplay';
import { HistoryNotice } from '../HistoryNotice';
import { LoadFailure } from '../list/emptyStates';
import { EntryActions } from './EntryActions';
import { CalculationResult, CaptionedResult } from './EntryResult';
import { ReuseButtons } from './ReuseButtons';
import { describeSavedContext } from './savedContext';

/** Further rows move from under the result into the panel. */
const MAX_STATISTIC_COUNT = 3;
/** A longer value, such as a list of divisors, goes under its label. */
const MAX_INLINE_VALUE_LENGTH = 20;

const MALFORMED_PAYLOAD_MESSAGE =
  'Some details of this entry couldn’t be read. Its input and result are intact.';

export function HistoryDetailScreen(): ReactNode {
  const styles = useStyles();
  const { id } = useLocalSearchParams<{ id: string }>();
  const { changeEntries } = useHistoryCommands();
  // The query pauses during a deletion, so the entry stays on screen while the screen closes.
  const [isDeleting, setIsDeleting] = useState(false);
  const { data: entry, isError, refetch } = useEntry(id, !isDeleting);

  async function deleteEntry(): Promise<void> {
    if (isDeleting) return;
    setIsDeleting(true);
    if (await changeEntries({ type: 'delete' }, { ids: [id] })) navigateBack();
    else setIsDeleting(false);
  }

  if (entry) return <EntryDetail entry={entry} onDelete={deleteEntry} />;
  return (
    <SafeAreaView style={styles.screen}>
      <NavigationBar title={entry === null || isError ? 'History' : ''} />
      {isError && <LoadFailure onRetry={refetch} />}
      {entry === null && (
        <HistoryNotice
          icon={SearchX}
          title="Entry not found"
          message="It was deleted, or it expired."
          action={{ label: 'Open history', onPress: () => router.dismissTo('/history') }}
        />
      )}
    </SafeAreaView>
  );
}

function EntryDetail({
  entry,
  onDelete,
}: {
  entry: HistoryEntry;
  onDelete: () => void;
}): ReactNode {
  const styles = useStyles();
  const formatOptions = useFormatOptions();
  const details = useMemo(() => parseEntryPayload(entry), [entry]);
  const context = details?.payload.context;
  const answer = details && details.kind !== 'calc' ? details.payload : null;
  const answerRows = answer?.rows ?? [];
  const hasCalculationRow = entry.kind === 'ai' && entry.expression !== '';
  const panelRows = [
    ...(hasCalculationRow
      ? [{ label: 'Calculation', value: formatExpression(entry.expression, formatOptions) }]
      : []),
    ...answerRows.slice(MAX_STATISTIC_COUNT),
    ...(context ? describeSavedContext(entry.expression, context, formatOptions) : []),
  ];
  const explanation = details?.kind === 'ai' ? details.payload.explanation : undefined;
  const note = details ? explanation : MALFORMED_PAYLOAD_MESSAGE;

  return (
    <PanelScreen
      isFullScreen
      header={
        <NavigationBar
          title={getEntryTitle(entry)}
          action={<IconButton icon={Trash} label="Delete" color="danger" onPress={onDelete} />}
        />
      }
      display={
        entry.kind === 'calc' ? (
          <CalculationResult entry={entry} />
        ) : (
          <CaptionedResult
            entry={entry}
            caption={answer?.caption}
            statistics={answerRows.slice(0, MAX_STATISTIC_COUNT)}
          />
        )
      }
      footer={<ReuseButtons entry={entry} savedContext={context} />}
    >
      {note ? (
        <View style={styles.note}>
          <Text selectable>{note}</Text>
        </View>
      ) : null}
      {panelRows.length > 0 && (
        <ListGroup>
          {panelRows.map(({ label, value }, index) =>
            value.length > MAX_INLINE_VALUE_LENGTH ? (
              <ListRow key={index} title={label} subtitle={value} />
            ) : (
              <ListRow key={index} title={label} value={value} />
            ),
          )}
        </ListGroup>
      )}
      <EntryActions entry={entry} details={details} />
    </PanelScreen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceDisplay },
  note: { padding: spacing.lg, borderRadius: radius.xl, backgroundColor: colors.surfaceRaised },
}));
