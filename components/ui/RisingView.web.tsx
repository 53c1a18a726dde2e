import { View, type ViewProps } from 'react-native';
import { SHEET_RISE_PX } from '@/constants/motion';
import { browserAnimation } from './browserAnimation';

const rise = browserAnimation(
  { transform: [`translateY(${SHEET_RISE_PX}px)`, 'none'] },
  { duration: 220, easing: 'ease-out' },
);

export const RisingView = (props: ViewProps) => <View {...props} ref={rise} />;
