import { BackgroundTaskResult } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

import { POLL_TASK } from './backgroundPolling';
import { borrowDevice } from './device';

defineTask(POLL_TASK, async () => {
  const { device, release } = borrowDevice();
  try {
    const { sync, inbox } = await device;
    const polled = await inbox.poll('background');
    await sync.check();
    return polled ? BackgroundTaskResult.Success : BackgroundTaskResult.Failed;
  } finally {
    release();
  }
});
