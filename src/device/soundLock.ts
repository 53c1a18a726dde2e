/** Only a browser holds sound back. */
export const isSoundLocked = () => false;

export const onSoundUnlocked = (_listener: () => void) => () => {};
