import List from 'lucide-react-native/icons/list';
import LocateFixed from 'lucide-react-native/icons/locate-fixed';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import type { PlotInsets } from '../../../components/charts/GraphGrid';
import { IconButton } from '../../../components/controls';
import { type Viewport, zoomViewport } from '../../../math/graph/viewport';
import { createThemedStyles, radius, shadows, spacing } from '../../../theme';

const ZOOM_FACTOR = 2;
const CENTER = { x: 0, y: 0 };
const ICON_SIZE = 20;

/** A raised capsule around buttons that float over the plot. */
export function FloatingGroup({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return <View style={styles.group}>{children}</View>;
}

interface PlotControlsProps {
  viewport: Viewport;
  insets: PlotInsets;
  /** Null restores the home view. */
  onChangeViewport: (viewport: Viewport | null) => void;
  /** Absent while nothing is plotted. */
  onListMarkers?: () => void;
}

/** One-finger alternatives to pinching and to tapping a marker. */
export function PlotControls({
  viewport,
  insets,
  onChangeViewport,
  onListMarkers,
}: PlotControlsProps): ReactNode {
  const styles = useStyles();
  const zoom = (factor: number): void => onChangeViewport(zoomViewport(viewport, factor, CENTER));
  return (
    <View style={[styles.controls, insets]}>
      <FloatingGroup>
        <IconButton
          icon={Minus}
          iconSize={ICON_SIZE}
          label="Zoom out"
          onPress={() => zoom(1 / ZOOM_FACTOR)}
        />
        <IconButton
          icon={Plus}
          iconSize={ICON_SIZE}
          label="Zoom in"
          onPress={() => zoom(ZOOM_FACTOR)}
        />
        <IconButton
          icon={LocateFixed}
          iconSize={ICON_SIZE}
          label="Recenter"
          onPress={() => onChangeViewport(null)}
        />
      </FloatingGroup>
      {onListMarkers && (
        <FloatingGroup>
          <IconButton
            icon={List}
            iconSize={ICON_SIZE}
            label="Roots and intersections"
            onPress={onListMarkers}
          />
        </FloatingGroup>
      )}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  controls: {
    position: 'absolute',
    flexDirection: 'row-reverse',
    justifyContent: 'space-between',
    padding: spacing.md,
    pointerEvents: 'box-none',
  },
  group: {
    flexDirection: 'row',
    borderRadius: radius.full,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surfaceRaised,
    boxShadow: shadows.segment,
  },
}));
