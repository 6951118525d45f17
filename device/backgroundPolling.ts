import * as BackgroundTask from 'expo-background-task';

export const POLL_TASK = 'fairbell.poll';

/** The shortest that the system allows. It decides when the task really runs. */
const INTERVAL_MINUTES = 15;

export async function setBackgroundPolling(wanted: boolean): Promise<void> {
  if (wanted)
    await BackgroundTask.registerTaskAsync(POLL_TASK, { minimumInterval: INTERVAL_MINUTES });
  else await BackgroundTask.unregisterTaskAsync(POLL_TASK);
}
