import { router } from 'expo-router';
import Calculator from 'lucide-react-native/icons/calculator';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { DATABASE_FAILURE_MESSAGES } from '../../../components/history/storageText';
import { DoubleUnderline } from '../../../components/numbers/DoubleUnderline';
import { Numeral } from '../../../components/numbers/Numeral';
import type { DatabaseFailure } from '../../../db/openDatabase';
import { createThemedStyles, radius, spacing, useLayout } from '../../../theme';
import { HistoryNotice } from '../HistoryNotice';
import { ALL_ENTRIES_OPTION, type FilterOption } from './FilterChips';

const MAX_QUOTED_QUERY_LENGTH = 40;

const OPEN_CALCULATOR_ACTION = {
  label: 'Open calculator',
  icon: Calculator,
  onPress: () => router.navigate('/'),
};

export function EmptyHistory(): ReactNode {
  const styles = useStyles();
  const { isCompact, isLandscape } = useLayout();
  const illustration = (
    <View style={styles.card}>
      <View style={[styles.line, styles.longLine]} />
      <View style={styles.line} />
      <View style={styles.total}>
        <Numeral size={44}>0</Numeral>
        <DoubleUnderline />
      </View>
    </View>
  );
  return (
    <HistoryNotice
      illustration={isCompact && isLandscape ? null : illustration}
      title="No calculations yet"
      message="Results you calculate or save appear here, and stay on this phone."
      action={OPEN_CALCULATOR_ACTION}
    />
  );
}

interface NoMatchesProps {
  query: string;
  option: FilterOption;
  onClear: () => void;
}

export function NoMatches({ query, option, onClear }: NoMatchesProps): ReactNode {
  if (query === '') {
    return (
      <HistoryNotice
        icon={option.icon ?? SearchX}
        title={`Nothing under ${option.label}`}
        message={option.emptyMessage}
        action={{ label: 'Show all', onPress: onClear }}
      />
    );
  }
  const isFiltered = option !== ALL_ENTRIES_OPTION;
  const scope = isFiltered ? `under ${option.label}` : 'in your history';
  const characters = [...query];
  const ellipsis = characters.length > MAX_QUOTED_QUERY_LENGTH ? '…' : '';
  const quotedQuery = characters.slice(0, MAX_QUOTED_QUERY_LENGTH).join('') + ellipsis;
  return (
    <HistoryNotice
      icon={SearchX}
      title="No matches"
      message={`Nothing ${scope} matches “${quotedQuery}”.`}
      action={{ label: isFiltered ? 'Clear search and filter' : 'Show all', onPress: onClear }}
    />
  );
}

export function HistoryUnavailable({ failure }: { failure: DatabaseFailure }): ReactNode {
  return (
    <HistoryNotice
      icon={CircleAlert}
      title="History is unavailable"
      message={`${DATABASE_FAILURE_MESSAGES[failure]}\n\nNothing has been deleted.`}
      action={OPEN_CALCULATOR_ACTION}
    />
  );
}

export function LoadFailure({ onRetry }: { onRetry: () => void }): ReactNode {
  return (
    <HistoryNotice
      icon={CircleAlert}
      title="Couldn’t load your history"
      message="Nothing was deleted. If this keeps happening, close the app and open it again."
      action={{ label: 'Try again', onPress: onRetry }}
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    width: 132,
    height: 132,
    alignItems: 'flex-end',
    gap: spacing.sm,
    padding: spacing.xl,
    borderRadius: radius.xxl,
    backgroundColor: colors.surfaceBase,
  },
  line: { width: 48, height: 8, borderRadius: radius.full, backgroundColor: colors.surfaceControl },
  longLine: { width: 72 },
  total: { paddingHorizontal: 3, marginTop: 2 },
}));
