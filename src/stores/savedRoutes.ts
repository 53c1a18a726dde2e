import { scheduleReplySchema } from '@/src/api/trainQueries';
import { collection } from '@/src/device/storage';

/** Routes that a saved journey needs with no signal. The response cache could evict them. */
export const savedRoutes = collection('routes', scheduleReplySchema);

/** Resolves to its own undo, which needs no signal. */
export async function dropRoute(trainNumber: string) {
  const route = await savedRoutes.read(trainNumber);
  await savedRoutes.remove(trainNumber);
  return async () => {
    if (route) await savedRoutes.write(trainNumber, route);
  };
}
