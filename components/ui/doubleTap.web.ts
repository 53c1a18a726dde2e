import type { GestureResponderEvent } from 'react-native';
import { DOUBLE_TAP } from '@/constants/doubleTap';

/** Covers the tapped spot for a moment, which also spares a field or link that comes to lie there. */
function coverSpot({ clientX, clientY }: MouseEvent, control: HTMLElement) {
  const { radius, withinMs } = DOUBLE_TAP;
  const cover = document.createElement('div');
  cover.style.cssText = `position: fixed; z-index: 99999; border-radius: 50%;
    left: ${clientX - radius}px; top: ${clientY - radius}px; padding: ${radius}px`;
  // The focus stays where the first tap put it.
  cover.onmousedown = (event) => event.preventDefault();
  cover.onclick = () => {
    const beneath = document.elementsFromPoint(clientX, clientY).find((other) => other !== cover);
    if (control.contains(beneath ?? null)) control.click();
  };
  document.body.append(cover);
  cover.animate(null, withinMs).onfinish = () => cover.remove();
}

export const ignoringStrayTaps = (onPress: () => void) => (event?: GestureResponderEvent) => {
  const [click, control]: unknown[] = [event?.nativeEvent, event?.currentTarget];
  // A click made by the keyboard or a screen reader has no count, and no place.
  if (click instanceof MouseEvent && click.detail > 0 && control instanceof HTMLElement) {
    coverSpot(click, control);
  }
  onPress();
};
