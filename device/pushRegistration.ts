import { adapters } from '@/device/adapters';

import { setBackgroundPolling } from './backgroundPolling';
import type { Device } from './device';
import type { NotificationPermission } from './notifier';
import { update } from './storage';

/** Sets the phone up for pushes or, without a token, for polling in the background. */
export async function applyPermission(
  device: Device,
  permission: NotificationPermission,
): Promise<void> {
  const { account } = device.records;
  device.permission.setState(permission, true);
  const granted = permission === 'granted';
  // Registering fails offline, which is no reason to give up a token that works.
  const pushToken = granted
    ? ((await adapters.push.register().catch(() => null)) ?? account.getState().pushToken)
    : null;
  if (pushToken !== account.getState().pushToken) await update(account, { pushToken });
  // The user can forbid background work; polling while open goes on regardless.
  await setBackgroundPolling(granted && pushToken === null).catch(() => null);
}
