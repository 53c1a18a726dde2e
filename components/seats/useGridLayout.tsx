import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { gridLayout } from './gridLayout';
import { TextScaleGauge } from './TextScaleGauge';

/** `gauge` must be drawn somewhere on the screen. */
export function useGridLayout() {
  const { width, fontScale } = useWindowDimensions();
  const [drawnScale, setDrawnScale] = useState(1);
  return {
    layout: gridLayout({ width, fontScale: Math.max(fontScale, drawnScale) }),
    gauge: <TextScaleGauge onMeasure={setDrawnScale} />,
  };
}
