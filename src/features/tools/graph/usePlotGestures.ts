import { useRef, useState } from 'react';
import { type ComposedGesture, Gesture } from 'react-native-gesture-handler';

import {
  panViewport,
  type PlotSize,
  type Point,
  type Viewport,
  zoomViewport,
} from '../../../math/graph/viewport';

const PAN_ACTIVATION_DISTANCE = 4;

interface LiveViewport {
  /** The viewport under the fingers during a gesture, and otherwise the stored one. */
  viewport: Viewport;
  move: (transform: (viewport: Viewport) => Viewport) => void;
  commit: () => void;
}

/** Keeps a moving viewport in local state, so that only the plot renders on each frame. */
export function useLiveViewport(
  storedViewport: Viewport,
  onCommit: (viewport: Viewport) => void,
): LiveViewport {
  const [movingViewport, setMovingViewport] = useState<Viewport | null>(null);
  // Several gesture events can arrive between two renders.
  const latestViewportRef = useRef<Viewport | null>(null);
  return {
    viewport: movingViewport ?? storedViewport,
    move: (transform) => {
      latestViewportRef.current = transform(latestViewportRef.current ?? storedViewport);
      setMovingViewport(latestViewportRef.current);
    },
    commit: () => {
      if (latestViewportRef.current) onCommit(latestViewportRef.current);
      latestViewportRef.current = null;
      setMovingViewport(null);
    },
  };
}

type DragMode = 'pan' | 'trace';

/** Not state: the next gesture event needs the mode before React has rendered. */
function useDragMode(): { get: () => DragMode; set: (mode: DragMode) => void } {
  const modeRef = useRef<DragMode>('pan');
  return {
    get: () => modeRef.current,
    set: (mode) => {
      modeRef.current = mode;
    },
  };
}

interface PlotGestureHandlers {
  liveViewport: LiveViewport;
  size: PlotSize;
  /** Whether a drag that starts at touch traces instead of panning. */
  isTraceable: (touch: Point) => boolean;
  onTrace: (touchX: number) => void;
  onTap: (touch: Point) => void;
}

/** The handlers run on the JS thread, where the compiled functions are. */
export function usePlotGestures(handlers: PlotGestureHandlers): ComposedGesture {
  const { liveViewport, size, isTraceable, onTrace, onTap } = handlers;
  const dragMode = useDragMode();

  const pan = Gesture.Pan()
    .runOnJS(true)
    .minDistance(PAN_ACTIVATION_DISTANCE)
    .averageTouches(true)
    .onBegin((event) => dragMode.set(isTraceable(event) ? 'trace' : 'pan'))
    .onChange(({ x, changeX, changeY, numberOfPointers }) => {
      if (numberOfPointers > 1) dragMode.set('pan');
      if (dragMode.get() === 'trace') onTrace(Math.max(0, Math.min(x, size.width)));
      else liveViewport.move((viewport) => panViewport(viewport, { x: changeX, y: changeY }));
    })
    .onEnd(liveViewport.commit);

  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange, focalX, focalY }) => {
      const focus = { x: focalX - size.width / 2, y: focalY - size.height / 2 };
      liveViewport.move((viewport) => zoomViewport(viewport, scaleChange, focus));
    })
    .onEnd(liveViewport.commit);

  const tap = Gesture.Tap().runOnJS(true).onStart(onTap);
  return Gesture.Race(Gesture.Simultaneous(pan, pinch), tap);
}
