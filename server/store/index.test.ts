import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import Database from 'better-sqlite3';

import { openStore } from '.';
import { MIGRATIONS } from './migrations';

const folder = mkdtempSync(join(tmpdir(), 'fairbell-'));
afterAll(() => rmSync(folder, { recursive: true }));

test('a failed transaction leaves nothing behind', () => {
  const store = openStore(join(folder, 'rollback.db'));
  const failing = () =>
    store.transact(() => {
      store.checks.recordSuccess('custom', 1);
      throw new Error('halfway');
    });
  expect(failing).toThrow('halfway');
  expect(store.checks.lastSuccess('custom')).toBeNull();
  store.close();
});

test('a database from a newer release is refused', () => {
  const path = join(folder, 'newer.db');
  const db = new Database(path);
  db.pragma(`user_version = ${MIGRATIONS.length + 1}`);
  db.close();
  expect(() => openStore(path)).toThrow('newer Fairbell');
});
