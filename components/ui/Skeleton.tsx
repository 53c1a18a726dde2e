import { View } from 'react-native';
import { radius } from '@/constants/radius';
import { usePalette } from '@/hooks/usePalette';
import { useWording } from '@/hooks/useWording';
import { Column } from './Layout';

/** Grey blocks in the shape of what is coming. They stand still, which costs no battery. */
export function Skeleton({ heights = [180, 64, 64, 64] }: { heights?: readonly number[] }) {
  const palette = usePalette();
  return (
    <Column gap="md" role="progressbar" aria-label={useWording().t('loading')}>
      {heights.map((height, index) => (
        <View
          key={index}
          style={{
            height,
            opacity: 1 - index / (heights.length + 1),
            borderRadius: radius.xl,
            backgroundColor: palette.well,
          }}
        />
      ))}
    </Column>
  );
}
