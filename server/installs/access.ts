import { createHash, timingSafeEqual } from 'node:crypto';

import { Refusal } from '@/server/http/refusal';
import type { Store } from '@/server/store';
import type { InstallRow } from '@/server/store/installs';

export interface Caller {
  id: string;
  secretHash: Buffer;
}

// The secret is random, not a password, so a fast hash is enough.
export function callerWith(id: string, secret: string): Caller {
  return { id: id.toLowerCase(), secretHash: createHash('sha256').update(secret).digest() };
}

/** The caller's install, if it has one. Someone else's is refused. */
export function findOwnInstall(store: Store, caller: Caller): InstallRow | undefined {
  const install = store.installs.find(caller.id);
  if (install && !timingSafeEqual(install.secretHash, caller.secretHash)) {
    throw new Refusal(401, 'This is not the secret that the install registered');
  }
  return install;
}

export function ownInstall(store: Store, caller: Caller): InstallRow {
  const install = findOwnInstall(store, caller);
  if (!install) throw new Refusal(404, 'No such install');
  return install;
}
