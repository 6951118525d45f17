import type { z } from 'zod';

import { positionKey, type Position } from '@/core/places';

import { CACHE, type Storage, type StoredRecord } from './storage';

/** The last good answer for each position, on the phone. */
export interface PositionCache<Value> {
  held(position: Position): Value | null;
  /** Fetches and stores a newer one. A failure leaves the held one in place. */
  refresh(position: Position): Promise<Value>;
  /** Drops what is held for any other position. */
  keepOnly(positions: readonly Position[]): Promise<void>;
}

interface CacheSpec<Value> {
  kind: string;
  schema: z.ZodType<Value>;
  fetch(position: Position, held: Value | null): Promise<Value>;
}

export async function openPositionCache<Value>(
  storage: Storage,
  { kind, schema, fetch }: CacheSpec<Value>,
  positions: readonly Position[],
): Promise<PositionCache<Value>> {
  const prefix = `${CACHE}${kind}.`;
  const nameOf = (position: Position): string => prefix + positionKey(position);
  const records = new Map<string, StoredRecord<Value | null>>();

  async function recordFor(position: Position): Promise<StoredRecord<Value | null>> {
    const name = nameOf(position);
    const record =
      records.get(name) ??
      (await storage.open({ name, schema: schema.nullable(), fallback: null }));
    records.set(name, record);
    return record;
  }
  await Promise.all(positions.map(recordFor));

  return {
    held: (position) => records.get(nameOf(position))?.getState() ?? null,
    async refresh(position) {
      const record = await recordFor(position);
      const value = await fetch(position, record.getState());
      if (records.has(nameOf(position))) void record.set(value);
      return value;
    },
    async keepOnly(kept) {
      const isDropped = (name: string): boolean =>
        name.startsWith(prefix) && !kept.some((position) => name.startsWith(nameOf(position)));
      for (const name of records.keys()) if (isDropped(name)) records.delete(name);
      // What cannot be removed now goes the next time.
      await storage.remove(isDropped).catch(() => null);
    },
  };
}
