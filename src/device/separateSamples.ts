import AsyncStorage from '@react-native-async-storage/async-storage';
import { STORAGE_ROOT, storageKey } from './storageKeys';

/** Release 1 marked the sample records of these collections. */
const MARKED = /^(cache|pnrs|routes|stationLists)\//;
const SAMPLE_MARK = /"(sample|isSample)":true/;
/** These have no mark, and go with the world that was last in use. */
const UNMARKED = /^(recents|runNotes)\//;
/** Home saved this reply at every start, so it tells which world that was. */
const LAST_EXAMPLES = 'cache//v1/examples {}';

/**
 * Release 1 stored sample records among the real ones. This moves them to the sample world, and
 * resolves to whether that world was the last in use. It is safe to cut short and run again.
 */
export async function separateSamples(): Promise<boolean> {
  const rows = (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))
    .filter(([key]) => key.startsWith(STORAGE_ROOT))
    .map(([key, json]) => ({ path: key.slice(STORAGE_ROOT.length), json: json ?? '' }));
  const wasSampleWorld = rows.some(
    ({ path, json }) => path.endsWith(LAST_EXAMPLES) && SAMPLE_MARK.test(json),
  );
  for (const { path, json } of rows) {
    const isSample = MARKED.test(path)
      ? SAMPLE_MARK.test(json)
      : UNMARKED.test(path) && wasSampleWorld;
    if (!isSample) continue;
    await AsyncStorage.setItem(storageKey('sample', path), json);
    await AsyncStorage.removeItem(storageKey('real', path));
  }
  return wasSampleWorld;
}
