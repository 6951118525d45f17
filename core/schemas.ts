import { z } from 'zod';

import { isKnownZone } from './time/zone';

export const idSchema = z.guid('Expected a UUID');
export const isoTimeSchema = z.iso.datetime({ offset: true });
export const instantFromIso = isoTimeSchema.transform((text) => Date.parse(text));
export const zoneSchema = z.string().trim().max(64).refine(isKnownZone, 'Unknown time zone');

/** A list that keeps its valid items, so that one bad record does not sink the rest. */
export function validItems<Item extends z.ZodType>(item: Item): z.ZodType<z.output<Item>[]> {
  return z.array(z.unknown()).transform((records) => {
    const valid: z.output<Item>[] = [];
    for (const record of records) {
      const parsed = item.safeParse(record);
      if (parsed.success) valid.push(parsed.data);
    }
    return valid;
  });
}

/** Names each field at fault: "alerts.0.threshold: Enter 1–99 %". */
export function faultsIn(error: z.ZodError): string {
  return error.issues
    .slice(0, 10)
    .map(({ path, message }) => (path.length ? `${path.join('.')}: ${message}` : message))
    .join('; ');
}
