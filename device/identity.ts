import { randomUUID } from 'expo-crypto';

import type { Credentials } from '@/services/alertServer';

import type { Records } from './records';
import { secretStore } from './secret';
import { update } from './storage';

/** Null before the first sync, or when the secret is gone. Rejects if the keychain is locked. */
export async function heldCredentials({ account }: Records): Promise<Credentials | null> {
  const id = account.getState().installId;
  const secret = id && (await secretStore.read());
  return id && secret ? { id, secret } : null;
}

export async function newCredentials({ account }: Records): Promise<Credentials> {
  const credentials = { id: randomUUID(), secret: randomUUID() + randomUUID() };
  await secretStore.write(credentials.secret);
  await update(account, { installId: credentials.id });
  return credentials;
}
