import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'watch-journeys';
/** The least that Android allows. Both systems wait for a network, and may wait hours longer. */
const EVERY_MIN = 15;

/** Call from the entry file: the system starts the app for the work without mounting React. */
export function defineBackgroundWork(work: () => Promise<void>) {
  defineTask(TASK, () => work().then(() => BackgroundTaskResult.Success));
}

export const setBackgroundWork = (isWanted: boolean) =>
  isWanted ? registerTaskAsync(TASK, { minimumInterval: EVERY_MIN }) : unregisterTaskAsync(TASK);
