import Svg, { Path, Rect } from 'react-native-svg';
import { BRAND_MARK } from '@/constants/brandMark';
import { size } from '@/constants/spacing';
import { usePalette } from '@/hooks/usePalette';

export function Logo() {
  const palette = usePalette();
  return (
    <Svg aria-hidden width={size.touch} height={size.touch} viewBox="-8 -8 64 64">
      <Rect x={-8} y={-8} width={64} height={64} rx={22} fill={palette.accent} />
      <Path
        d={BRAND_MARK.path}
        fill="none"
        stroke={palette.onAccent}
        strokeWidth={BRAND_MARK.strokeWidth}
        strokeLinecap="round"
      />
    </Svg>
  );
}
