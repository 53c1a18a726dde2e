import { useWindowDimensions, View } from 'react-native';
import { Text } from '@/components/ui/Text';
import { size, space } from '@/constants/spacing';
import { typefaceFor } from '@/constants/typography';

/** Readable without glasses. */
const NAME_PX = 40;
/** It is large already, and the reason below it must stay in view. */
const MAX_SCALE = 1.2;
/** A bold letter's width, as a share of the font size. */
const LETTER_WIDTH = 0.62;

/** Sets the station's name as large as its longest word allows, wherever the sentence has it. */
export function RingingHeadline({ title, station }: { title: string; station: string }) {
  const [before, after] = title.split(station);
  const { width, fontScale } = useWindowDimensions();
  const linePx = Math.min(width, size.column) - 2 * space.gutter;
  const mostLetters = Math.max(...station.split(' ').map((word) => word.length));
  const fontSize = Math.min(
    NAME_PX * Math.min(fontScale, MAX_SCALE),
    linePx / (mostLetters * LETTER_WIDTH),
  );
  const rest = (words?: string) =>
    words ? (
      <Text variant="title" weight="semibold" align="center" maxFontSizeMultiplier={MAX_SCALE}>
        {words}
      </Text>
    ) : null;

  return (
    <View accessible role="heading">
      {rest(before)}
      {after !== undefined && (
        <Text
          variant="display"
          align="center"
          allowFontScaling={false}
          style={{ fontSize, lineHeight: fontSize * typefaceFor(station).lineHeight }}
        >
          {station}
        </Text>
      )}
      {rest(after)}
    </View>
  );
}
