import type { z } from 'zod';

import { faultsIn } from '@/core/schemas';

/** A request that the server turns down, in words that are safe to send back. */
export class Refusal extends Error {
  constructor(
    readonly statusCode: number,
    message: string,
    readonly details: object = {},
  ) {
    super(message);
  }
}

/** Checks part of a request, and refuses it with the names of the fields at fault. */
export function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const parsed = schema.safeParse(input);
  if (!parsed.success) throw new Refusal(400, faultsIn(parsed.error));
  return parsed.data;
}
