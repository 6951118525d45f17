import { z } from 'zod';

import { categoryOf } from '@/core/hazards/categories';
import { DAMAGE_THREATS, severitySchema, type HazardMessage } from '@/core/hazards/schema';
import { instantFromIso, isoTimeSchema, validItems } from '@/core/schemas';

import { zoneFromUrl } from './point';
import { readVtec } from './vtec';

const text = z.string().nullable().catch(null);
const time = isoTimeSchema.nullable().catch(null);
const texts = z.array(z.string()).default([]).catch([]);

const ring = z
  .array(z.array(z.number()).min(2))
  .min(4)
  .refine((points) => String(points[0]) === String(points.at(-1)));
const polygon = z.array(ring).min(1);

// Only the id and the event are required: a warning with one odd field must still go out.
const feature = z.object({
  geometry: z
    .discriminatedUnion('type', [
      z.object({ type: z.literal('Polygon'), coordinates: polygon }),
      z.object({ type: z.literal('MultiPolygon'), coordinates: z.array(polygon).min(1) }),
    ])
    .nullable()
    .catch(null),
  properties: z.object({
    id: z.string(),
    event: z.string(),
    status: z.string().default('Actual'),
    messageType: text,
    category: text,
    severity: severitySchema.catch('Unknown'),
    senderName: text,
    headline: text,
    description: text,
    instruction: text,
    sent: time,
    effective: time,
    onset: time,
    ends: time,
    expires: instantFromIso.nullable().catch(null),
    affectedZones: texts,
    references: validItems(z.object({ identifier: z.string() })).catch([]),
    parameters: z
      .object({
        VTEC: texts,
        expiredReferences: texts,
        tornadoDamageThreat: texts,
        thunderstormDamageThreat: texts,
        flashFloodDamageThreat: texts,
      })
      .nullable()
      .catch(null),
  }),
});
type Feature = z.infer<typeof feature>;

const feedBody = z.object({ features: validItems(feature) });

function damageThreat({ parameters }: Feature['properties']): HazardMessage['damageThreat'] {
  if (!parameters) return 'none';
  const tags = [
    ...parameters.tornadoDamageThreat,
    ...parameters.thunderstormDamageThreat,
    ...parameters.flashFloodDamageThreat,
  ];
  return DAMAGE_THREATS.findLast((threat) => tags.includes(threat.toUpperCase())) ?? 'none';
}

function earlierIds({ references, parameters }: Feature['properties']): string[] {
  // Expired references are space-separated "sender,id,sent" triples.
  const triples = parameters?.expiredReferences.flatMap((line) => line.split(' ')) ?? [];
  const expired = triples.flatMap((triple) => triple.split(',')[1] ?? []);
  return [...references.map(({ identifier }) => identifier), ...expired];
}

function toMessage({ geometry, properties: alert }: Feature): HazardMessage | [] {
  const vtec = readVtec(alert.parameters?.VTEC[0] ?? '');
  const onset = alert.onset ?? alert.effective ?? alert.sent;
  if (alert.status !== 'Actual' || vtec?.isTest || !onset) return [];

  // Offices reissue zone statements, such as Air Quality Alerts, with nothing that links them.
  const isZoneStatement = alert.category === 'Met' && !geometry;
  return {
    id: alert.id,
    event: alert.event,
    category: categoryOf(alert.event),
    severity: alert.severity,
    headline: alert.headline,
    description: alert.description,
    instruction: alert.instruction,
    sender: alert.senderName,
    onset,
    ends: alert.ends,
    hazardKey:
      vtec?.hazardKey ?? (isZoneStatement ? `${alert.senderName}|${alert.event}` : alert.id),
    continues: vtec ? [] : earlierIds(alert),
    ending: vtec?.ending ?? (alert.messageType === 'Cancel' ? 'cancelled' : null),
    damageThreat: damageThreat(alert),
    sent: Date.parse(alert.sent ?? onset),
    expires: alert.expires,
    zones: alert.affectedZones.map(zoneFromUrl),
    polygons:
      geometry && (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates),
  };
}

/** The real messages in a feed, each id once. */
export function readHazards(body: unknown): HazardMessage[] {
  const messages = feedBody.parse(body).features.flatMap(toMessage);
  return [...new Map(messages.map((message) => [message.id, message])).values()];
}
