import { useEffect, useEffectEvent, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withDecay,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import {
  confine,
  fitScale,
  framing,
  FULL_SCALE,
  slack,
  zoomAbout,
  type Position,
  type Stage,
  type Viewport,
} from './viewport';

const ZOOM_STEP = 2;
const TO_FIT = 0;
const GLIDE = { duration: 220 };
const TAP_SLOP = 24;

/** Pinch, pan, fling and double tap on a sheet, which moves by itself to hold the `shown` points. */
export function usePanZoom(stage: Stage, shown: readonly Position[]) {
  const scale = useSharedValue(TO_FIT);
  const x = useSharedValue(0);
  const y = useSharedValue(0);

  // Confined as it is read, so that neither an animation nor a resized frame can leave the bounds.
  const current = () => {
    'worklet';
    return confine({ scale: scale.get(), x: x.get(), y: y.get() }, stage);
  };
  const viewport = useDerivedValue(current);

  const jumpTo = (to: Viewport) => {
    'worklet';
    scale.set(to.scale);
    x.set(to.x);
    y.set(to.y);
  };

  const glideTo = (to: Viewport) => {
    'worklet';
    jumpTo(current());
    scale.set(withTiming(to.scale, GLIDE));
    x.set(withTiming(to.x, GLIDE));
    y.set(withTiming(to.y, GLIDE));
  };

  const glide = (factor: number, focus: Position) => {
    'worklet';
    glideTo(zoomAbout(current(), factor, focus, stage));
  };

  const show = useEffectEvent(() => stage.frame.width > 0 && glideTo(framing(shown, stage)));
  useEffect(() => void show(), [shown, stage.frame.width, stage.frame.height]);

  // The pinch's own focal point is measured from the window on the web, but from the view on phones.
  const midpoint = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch()
    .onTouchesMove(({ allTouches: [one, other] }) => {
      if (one && other) midpoint.set({ x: (one.x + other.x) / 2, y: (one.y + other.y) / 2 });
    })
    .onChange(({ scaleChange }) =>
      jumpTo(zoomAbout(current(), scaleChange, midpoint.get(), stage)),
    );

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const from = current();
      jumpTo({ scale: from.scale, x: from.x + changeX, y: from.y + changeY });
    })
    .onEnd(({ velocityX, velocityY }) => {
      const room = slack(current().scale, stage);
      x.set(withDecay({ velocity: velocityX, clamp: [-room.x, room.x] }));
      y.set(withDecay({ velocity: velocityY, clamp: [-room.y, room.y] }));
    });

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(TAP_SLOP)
    // A finger on the map stops a fling.
    .onBegin(() => jumpTo(current()))
    .onStart((tap) => glide(current().scale < FULL_SCALE ? ZOOM_STEP : TO_FIT, tap));

  const [canZoomIn, setCanZoomIn] = useState(true);
  const [canZoomOut, setCanZoomOut] = useState(false);
  useAnimatedReaction(
    () => viewport.get().scale < FULL_SCALE,
    (can, could) => can !== could && scheduleOnRN(setCanZoomIn, can),
  );
  useAnimatedReaction(
    () => viewport.get().scale > fitScale(stage),
    (can, could) => can !== could && scheduleOnRN(setCanZoomOut, can),
  );

  const centre = { x: stage.frame.width / 2, y: stage.frame.height / 2 };
  return {
    gesture: Gesture.Simultaneous(pinch, pan, doubleTap),
    viewport,
    canZoomIn,
    canZoomOut,
    zoomIn: () => glide(ZOOM_STEP, centre),
    zoomOut: () => glide(1 / ZOOM_STEP, centre),
    fit: () => glide(TO_FIT, centre),
  };
}
