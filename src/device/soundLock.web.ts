/** A page that was just opened or reloaded may not play until it has been touched. */
export const isSoundLocked = () => navigator.userActivation?.hasBeenActive === false;

export function onSoundUnlocked(listener: () => void) {
  // Buttons stop their clicks from bubbling.
  document.addEventListener('click', listener, { capture: true });
  return () => document.removeEventListener('click', listener, { capture: true });
}
