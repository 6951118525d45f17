import AsyncStorage from '@react-native-async-storage/async-storage';
import { z } from 'zod';

import { createStorage } from './storage';

const spec = { name: 'count', schema: z.number(), fallback: 0 };
const everything = async () =>
  (await AsyncStorage.multiGet(await AsyncStorage.getAllKeys())).map(([, value]) => value);
const failWrites = (times: number) => {
  for (let count = 0; count < times; count++)
    jest.mocked(AsyncStorage.setItem).mockRejectedValueOnce(new Error('Disk full'));
};

test('a record comes back as it was stored', async () => {
  await (await createStorage().open(spec)).set(7);
  expect((await createStorage().open(spec)).getState()).toBe(7);
});

test('an older record is migrated step by step', async () => {
  await AsyncStorage.setItem('fairbell.count', '{"version":2,"data":"7"}');
  const migrations = [() => 'skipped', Number, (count) => count * 2];
  expect((await createStorage().open({ ...spec, migrations })).getState()).toBe(14);
});

test.each(['{"version":1,"da', '{"version":1,"data":"seven"}', '{"version":2,"data":7}'])(
  '%s is set aside, not overwritten',
  async (text) => {
    await AsyncStorage.setItem('fairbell.count', text);
    const record = await createStorage().open(spec);
    expect(record.getState()).toBe(0);
    await record.set(1);
    expect((await everything()).sort()).toEqual([text, '{"version":1,"data":1}'].sort());
  },
);

test('a read that fails once loses nothing', async () => {
  await (await createStorage().open(spec)).set(7);
  jest.mocked(AsyncStorage.getItem).mockRejectedValueOnce(new Error('Database is locked'));
  expect((await createStorage().open(spec)).getState()).toBe(7);
});

test('a record that cannot be set aside is left where it is', async () => {
  await AsyncStorage.setItem('fairbell.count', 'garbled');
  failWrites(2);
  await (await createStorage().open(spec)).set(1);
  expect(await everything()).toEqual(['garbled']);
});

test('when storage is full, caches make room', async () => {
  const storage = createStorage();
  await (await storage.open({ ...spec, name: 'cache.weather' })).set(1);
  const record = await storage.open(spec);
  failWrites(1);
  await record.set(2);
  expect([await AsyncStorage.getAllKeys(), storage.failing.getState()]).toEqual([
    ['fairbell.count'],
    false,
  ]);
});

test('a write that still fails is reported, held in memory and tried again', async () => {
  const storage = createStorage();
  const record = await storage.open(spec);
  failWrites(2);
  await record.set(2);
  expect([record.getState(), storage.failing.getState()]).toEqual([2, true]);

  await storage.retryWrites();
  expect([await everything(), storage.failing.getState()]).toEqual([
    ['{"version":1,"data":2}'],
    false,
  ]);
});
