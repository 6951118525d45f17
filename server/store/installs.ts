import type { Database } from 'better-sqlite3';

import type { Install } from '@/core/install';
import type { Tier } from '@/core/tiers';

export interface Subscription {
  tier: Tier;
  tierExpiresAt: number | null;
  /** When to ask the billing adapter about the receipt again. */
  verifyAt: number | null;
}

export interface InstallRow extends Subscription {
  pk: number;
  id: string;
  secretHash: Buffer;
}

export interface InstallTable {
  find(id: string): InstallRow | undefined;
  /** What the phone last sent. */
  state(install: number): Install;
  save(id: string, secretHash: Buffer, state: Install, now: number): number;
  subscribe(install: number, subscription: Subscription): void;
  dueForVerifying(now: number): InstallRow[];
  remove(install: number): void;
}

export function installTable(db: Database): InstallTable {
  const columns = 'pk, id, secretHash, tier, tierExpiresAt, verifyAt';
  const find = db.prepare<[string], InstallRow>(`SELECT ${columns} FROM installs WHERE id = ?`);
  const due = db.prepare<[number], InstallRow>(
    `SELECT ${columns} FROM installs WHERE verifyAt <= ?`,
  );
  const state = db
    .prepare<[number], string>('SELECT json FROM installStates WHERE install = ?')
    .pluck();
  const releaseToken = db.prepare(
    'UPDATE installs SET pushToken = NULL WHERE pushToken = ? AND id != ?',
  );
  const upsert = db
    .prepare<[object], number>(
      `
    INSERT INTO installs (id, secretHash, platform, pushToken, phoneZone, hour12, temp, speed,
      distance, categories, createdAt)
    VALUES (@id, @secretHash, @platform, @pushToken, @timeZone, @hour12, @temp, @speed,
      @distance, @categories, @now)
    ON CONFLICT (id) DO UPDATE SET platform = @platform, pushToken = @pushToken,
      phoneZone = @timeZone, hour12 = @hour12, temp = @temp, speed = @speed, distance = @distance,
      categories = @categories
    RETURNING pk`,
    )
    .pluck();
  const saveState = db.prepare(
    'INSERT OR REPLACE INTO installStates (install, json) VALUES (?, ?)',
  );
  const subscribe = db.prepare(
    'UPDATE installs SET tier = ?, tierExpiresAt = ?, verifyAt = ? WHERE pk = ?',
  );
  const remove = db.prepare('DELETE FROM installs WHERE pk = ?');

  return {
    find: (id) => find.get(id),
    state: (install) => JSON.parse(String(state.get(install))),
    save(id, secretHash, sent, now) {
      releaseToken.run(sent.pushToken, id);
      const hour12 = Number(sent.hour12 ?? true);
      const categories = sent.officialCategories.join();
      const install = Number(
        upsert.get({ ...sent, ...sent.units, id, secretHash, hour12, categories, now }),
      );
      saveState.run(install, JSON.stringify(sent));
      return install;
    },
    subscribe: (install, { tier, tierExpiresAt, verifyAt }) =>
      subscribe.run(tier, tierExpiresAt, verifyAt, install),
    dueForVerifying: (now) => due.all(now),
    remove: (install) => remove.run(install),
  };
}
