import { View, type ViewProps } from 'react-native';
import { PULSE } from './pulse';

function startPulse(element: unknown) {
  if (!(element instanceof Element) || matchMedia('(prefers-reduced-motion)').matches) return;
  const pulse = element.animate(
    { transform: ['none', `scale(${PULSE.scale})`] },
    {
      duration: PULSE.duration,
      iterations: Infinity,
      direction: 'alternate',
      easing: 'ease-in-out',
    },
  );
  return () => pulse.cancel();
}

/** The browser's own animation, since a ring cannot wait for the script that holds Reanimated. */
export const PulsingView = ({ style }: Pick<ViewProps, 'style'>) => (
  <View ref={startPulse} style={style} />
);
