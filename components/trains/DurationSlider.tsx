import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import { StyleSheet } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { Column, Row } from '@/components/ui/Layout';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { size } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import type { durationScale } from '@/src/domain/between/filters';

interface Props {
  scale: ReturnType<typeof durationScale>;
  /** Null for no limit. */
  limitMin: number | null;
  onChange: (limitMin: number | null) => void;
}

/** The buttons serve a keyboard, and a thumb on a shaking train. */
export function DurationSlider({ scale, limitMin, onChange }: Props) {
  const { t, duration } = useWording();
  const palette = usePalette();
  const { lowestMin, highestMin, stepMin } = scale;
  const atMin = limitMin ?? highestMin;
  const words = limitMin === null ? t('trains_duration_any') : duration(limitMin);
  const moveTo = (toMin: number) => onChange(toMin >= highestMin ? null : Math.round(toMin));

  return (
    <Column gap="sm">
      <Row wrap justify="space-between" align="baseline">
        <SectionTitle>{t('trains_filter_duration')}</SectionTitle>
        <Text variant="label" aria-live="polite">
          {words}
        </Text>
      </Row>
      <Row>
        <IconButton
          icon={Minus}
          label={t('trains_duration_less')}
          disabled={atMin <= lowestMin}
          onPress={() => moveTo(atMin - stepMin)}
        />
        <Slider
          aria-label={t('trains_filter_duration')}
          aria-valuemin={lowestMin}
          aria-valuemax={highestMin}
          aria-valuenow={atMin}
          aria-valuetext={words}
          minimumValue={lowestMin}
          maximumValue={highestMin}
          step={stepMin}
          value={atMin}
          onValueChange={moveTo}
          tapToSeek
          thumbTintColor={palette.text}
          minimumTrackTintColor={palette.text}
          maximumTrackTintColor={palette.line}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={t('trains_duration_more')}
          disabled={limitMin === null}
          onPress={() => moveTo(atMin + stepMin)}
        />
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ slider: { flex: 1, height: size.touch } });
