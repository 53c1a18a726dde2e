import { View, type ViewProps } from 'react-native';
import { browserAnimation } from '@/components/ui/browserAnimation';
import { PULSE } from './pulse';

const pulse = browserAnimation(
  { transform: ['none', `scale(${PULSE.scale})`] },
  { duration: PULSE.duration, iterations: Infinity, direction: 'alternate', easing: 'ease-in-out' },
);

export const PulsingView = ({ style }: Pick<ViewProps, 'style'>) => (
  <View ref={pulse} style={style} />
);
