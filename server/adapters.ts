import { pathToFileURL } from 'node:url';

import { z } from 'zod';

import type { ReceiptVerifier } from '@/services/billing';
import type { ServerPush } from '@/services/push';

/** What the module named by FAIRBELL_ADAPTERS may export. */
export interface ServerAdapters {
  push?: ServerPush;
  billing: ReceiptVerifier;
  now(): number;
}

/** With no adapters, phones get their events by polling and nobody has a paid tier. */
export const NO_ADAPTERS: ServerAdapters = {
  billing: { verify: async () => ({ tier: 'free', expiresAt: null }) },
  now: () => Date.now(),
};

const hasMethod = (name: string): z.ZodType =>
  z
    .custom<Record<string, unknown>>(
      (value) => typeof Object(value)[name] === 'function',
      `Expected a ${name}() method`,
    )
    .optional();

const moduleSchema = z
  .object({
    push: hasMethod('send'),
    billing: hasMethod('verify'),
    now: z.instanceof(Function).optional(),
  })
  .refine(({ push, billing }) => push ?? billing, 'Expected it to export push, billing or both');

export async function loadAdapters(path: string): Promise<Partial<ServerAdapters>> {
  const exported: object = await import(pathToFileURL(path).href);
  return moduleSchema.parse({ ...exported }) as Partial<ServerAdapters>;
}
