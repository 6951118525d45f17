import { z } from 'zod';

import { faultsIn } from '@/core/schemas';
import { NWS_URL } from '@/services/nws/client';

const httpUrl = z.url({ protocol: /^https?$/, error: 'Expected an http or https address' });
const seconds = z.coerce.number('Expected a number of seconds').positive().max(86_400);

export const settingsSchema = z.object({
  PORT: z.coerce
    .number('Expected a port number')
    .int()
    .min(0)
    .max(65_535)
    .default(8787)
    .describe('The port to listen on'),
  HOST: z.string().default('127.0.0.1').describe('The address to listen on'),
  FAIRBELL_DB: z.string().default('fairbell.db').describe('The SQLite file'),
  FAIRBELL_ADAPTERS: z.string().optional().describe('An ES module that exports push and billing'),
  FAIRBELL_CONTACT: z
    .string()
    .regex(/^[ -~]+$/, 'Expected plain ASCII')
    .optional()
    .describe('Your e-mail address or site, which the NWS asks for'),
  FAIRBELL_NWS_URL: httpUrl.default(NWS_URL).describe('The weather service'),
  FAIRBELL_CENSUS_URL: httpUrl
    .default('https://geocoding.geo.census.gov')
    .describe('The address geocoder'),
  FAIRBELL_EVALUATE_SECONDS: seconds.default(1800).describe('Between checks of custom alerts'),
  FAIRBELL_OFFICIAL_SECONDS: seconds.default(300).describe('Between checks of official alerts'),
  FAIRBELL_REQUESTS_PER_MINUTE: z.coerce
    .number('Expected a number')
    .int()
    .positive()
    .default(600)
    .describe('For each client address'),
  FAIRBELL_TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((address) => address.trim()))
    .pipe(
      z.array(
        z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'Expected IP addresses or ranges'),
      ),
    )
    .optional()
    .describe('Proxies whose X-Forwarded-For names the client'),
});
export type Settings = z.infer<typeof settingsSchema>;

/** A fault that the operator can mend. Its message names the setting. */
export class SettingsError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.keys(settingsSchema.shape).map((name) => [
    name,
    environment[name]?.trim() || undefined,
  ]);
  const parsed = settingsSchema.safeParse(Object.fromEntries(given));
  if (!parsed.success) throw new SettingsError(faultsIn(parsed.error));
  return parsed.data;
}

/** Blames a setting for whatever goes wrong in using it. */
export async function usingSetting<Value>(
  name: string,
  attempt: () => Value | Promise<Value>,
): Promise<Value> {
  try {
    return await attempt();
  } catch (error) {
    const reason = error instanceof z.ZodError ? faultsIn(error) : (error as Error).message;
    throw new SettingsError(`${name}: ${reason}`);
  }
}
