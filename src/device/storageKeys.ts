export type World = 'real' | 'sample';

/** The stored format's version is part of every key. */
export const STORAGE_ROOT = 'seeti/v1/';

/** The same in both worlds. An alarm must ring whichever is on show. */
const PHONE_COLLECTIONS = ['activeAlarm', 'clock', 'pastAlarms', 'service', 'settings'];

/**
 * The key of `<collection>/<id>`. Sample records lie apart, so that they can neither pass for real
 * ones nor overwrite them.
 */
export function storageKey(world: World, path: string) {
  const isPhones = PHONE_COLLECTIONS.some((name) => path.startsWith(`${name}/`));
  return `${STORAGE_ROOT}${world === 'sample' && !isPhones ? 'sample/' : ''}${path}`;
}
