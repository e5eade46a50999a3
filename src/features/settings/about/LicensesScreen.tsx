import { FlashList } from '@shopify/flash-list';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Text } from '../../../components/controls';
import {
  BottomSheet,
  Divider,
  ListRow,
  NavigationBar,
  SectionHeader,
} from '../../../components/structure';
import { createThemedStyles, radius, sizes, spacing, useLayout } from '../../../theme';
import creditData from './credits.json';

type Credit = (typeof creditData.sections)[number]['credits'][number];

type ListItem =
  | { type: 'header'; title: string }
  | { type: 'credit'; credit: Credit; isFirst: boolean; isLast: boolean };

const LIST_ITEMS = creditData.sections.flatMap(({ title, credits }): ListItem[] => [
  { type: 'header', title },
  ...credits.map((credit, index) => ({
    type: 'credit' as const,
    credit,
    isFirst: index === 0,
    isLast: index === credits.length - 1,
  })),
]);

export function LicensesScreen(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { screenMargin } = useLayout();
  const [selectedCredit, setSelectedCredit] = useState<Credit | null>(null);
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function showCredit(credit: Credit): void {
    setSelectedCredit(credit);
    setIsSheetOpen(true);
  }

  function renderItem({ item }: { item: ListItem }): ReactElement {
    if (item.type === 'header') {
      return (
        <View style={styles.header}>
          <SectionHeader title={item.title} />
        </View>
      );
    }
    const { credit, isFirst, isLast } = item;
    return (
      <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
        {!isFirst && <Divider />}
        <ListRow
          title={credit.name}
          subtitle={credit.summary}
          hasChevron
          onPress={() => showCredit(credit)}
        />
      </View>
    );
  }

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <NavigationBar title="Licenses and credits" />
      <View style={styles.column}>
        <FlashList
          data={LIST_ITEMS}
          renderItem={renderItem}
          getItemType={(item) => item.type}
          contentContainerStyle={{
            paddingHorizontal: screenMargin,
            paddingBottom: insets.bottom + spacing.lg,
          }}
        />
      </View>
      <BottomSheet
        title={selectedCredit?.name ?? ''}
        isOpen={isSheetOpen}
        onClose={() => setIsSheetOpen(false)}
      >
        <View style={styles.licenseText}>
          {selectedCredit?.paragraphIndexes.map((paragraphIndex, index) => (
            <Text key={index} selectable variant="label" weight={400}>
              {creditData.paragraphs[paragraphIndex]}
            </Text>
          ))}
        </View>
      </BottomSheet>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.surfaceBase },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, alignSelf: 'center' },
  header: { paddingTop: spacing.md },
  row: { backgroundColor: colors.surfaceRaised, overflow: 'hidden' },
  firstRow: { borderTopLeftRadius: radius.xl, borderTopRightRadius: radius.xl },
  lastRow: { borderBottomLeftRadius: radius.xl, borderBottomRightRadius: radius.xl },
  licenseText: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radius.xl,
    backgroundColor: colors.surfaceRaised,
  },
}));
