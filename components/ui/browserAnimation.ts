/**
 * A ref that plays the browser's own animation on its view. Home and the Ringing screen move this
 * way on the web, since they must not wait for the script that holds Reanimated.
 */
export const browserAnimation =
  (keyframes: PropertyIndexedKeyframes, timing: KeyframeAnimationOptions) => (view: unknown) => {
    if (!(view instanceof Element) || matchMedia('(prefers-reduced-motion)').matches) return;
    const animation = view.animate(keyframes, timing);
    return () => animation.cancel();
  };
