import { Text } from '@/components/ui/Text';

const LINE_HEIGHT = 12;

/** An unseen line, as tall as text is really drawn: browsers enlarge text without a `fontScale`. */
export function TextScaleGauge({ onMeasure }: { onMeasure: (textScale: number) => void }) {
  return (
    <Text
      aria-hidden
      variant="caption"
      style={{ position: 'absolute', lineHeight: LINE_HEIGHT }}
      onLayout={({ nativeEvent }) => onMeasure(Math.round(nativeEvent.layout.height) / LINE_HEIGHT)}
    >
      {'\u00A0'}
    </Text>
  );
}
