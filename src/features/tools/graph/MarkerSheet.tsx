import Copy from 'lucide-react-native/icons/copy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton, Text } from '../../../components/controls';
import { removeGrouping, toAsciiMinus } from '../../../components/numbers/clipboardText';
import {
  BottomSheet,
  ListGroup,
  ListRow,
  SectionHeader,
  useCopyText,
} from '../../../components/structure';
import type { GraphMarker, GraphMarkers } from '../../../math/graph/markers';
import { useFormatOptions } from '../../../state/settings/useSettings';
import { spacing } from '../../../theme';
import { formatCoordinate, getMarkerTitle, listMarkerCoordinates } from './graphText';

interface MarkerSheetProps {
  isOpen: boolean;
  /** The selected function, such as "y₁ = x² − 2". */
  definition: string;
  /** Null during the search. */
  found: GraphMarkers | null;
  onSelect: (marker: GraphMarker) => void;
  onClose: () => void;
}

function getNotice(found: GraphMarkers | null): string | null {
  if (!found) return 'Searching…';
  if (found.isIncomplete) return 'Some points are too close together to list. Zoom in to see them.';
  return found.markers.length === 0
    ? 'None in this view. Drag or zoom out to search further.'
    : null;
}

/** The markers in view as a list, for screen readers and for copying. */
export function MarkerSheet({
  isOpen,
  definition,
  found,
  onSelect,
  onClose,
}: MarkerSheetProps): ReactNode {
  const options = useFormatOptions();
  const copyText = useCopyText();
  const notice = getNotice(found);

  function copyMarker({ x, y, otherIndex }: GraphMarker): void {
    const coordinates = (otherIndex === null ? [x] : [x, y]).map((value) =>
      formatCoordinate(value, removeGrouping(options)),
    );
    copyText(toAsciiMinus(coordinates.join('\t')));
  }

  return (
    <BottomSheet title="Roots and intersections" isOpen={isOpen} onClose={onClose}>
      <View>
        <SectionHeader title={definition} detail="In this view" />
        <ListGroup>
          {notice && (
            <Text color="textSecondary" style={styles.notice}>
              {notice}
            </Text>
          )}
          {found?.markers.map((marker) => {
            const coordinates = listMarkerCoordinates(marker, options).join('   ');
            const name = `${getMarkerTitle(marker)}, ${coordinates}`;
            return (
              <View key={`${marker.otherIndex} ${marker.x}`} style={styles.row}>
                <View style={styles.description}>
                  <ListRow
                    title={coordinates}
                    titleWeight={500}
                    subtitle={getMarkerTitle(marker)}
                    accessibleName={name}
                    onPress={() => onSelect(marker)}
                  />
                </View>
                <IconButton
                  icon={Copy}
                  iconSize={18}
                  color="textSecondary"
                  label={`Copy ${name}`}
                  onPress={() => copyMarker(marker)}
                />
              </View>
            );
          })}
        </ListGroup>
      </View>
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  notice: { padding: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', paddingRight: spacing.xs },
  description: { flex: 1 },
});
