import { randomUUID } from 'node:crypto';

import moment from 'moment-timezone/builds/moment-timezone-with-data-10-year-range';

import type { Position } from '@/core/places';
import { MINUTE } from '@/core/time/durations';

import { OFFICE, siteAt, zoneUrlsAt } from './geography';

/** One message of the alerts feed, as GeoJSON. */
export interface AlertFeature {
  geometry: object | null;
  properties: Record<string, unknown>;
}

export interface WarningDetails {
  /** The hazard's number. Messages that share one are about the same hazard. */
  number?: number;
  /** The VTEC action: NEW, CON, CAN and so on. */
  action?: string;
  minutes?: number;
  /** Leaves the polygon out, so that the county decides. */
  byZone?: boolean;
  /** Replace the message's own. */
  properties?: Record<string, unknown>;
  parameters?: Record<string, string[] | undefined>;
}

/** A Tornado Warning around a position, unless `details` make it something else. */
export function sampleWarning(
  at: Position,
  now: number,
  details: WarningDetails = {},
): AlertFeature {
  const { number = 1, action = 'NEW', minutes = 45, byZone, properties, parameters } = details;
  const zone = siteAt(at)?.timeZone ?? 'UTC';
  const sent = moment.tz(now, zone);
  const ends = moment.tz(now + minutes * MINUTE, zone).startOf('minute');
  const [from, until] = [sent, ends].map((time) => time.format('MMMM D [at] h:mmA z'));
  const period = [sent, ends]
    .map((time) => time.clone().utc().format('YYMMDD[T]HHmm[Z]'))
    .join('-');
  const outline = [
    [-0.22, -0.1],
    [-0.16, 0.09],
    [0.2, 0.2],
    [0.27, -0.04],
    [-0.22, -0.1],
  ] as const;
  const event = properties?.event ?? 'Tornado Warning';
  return {
    geometry: byZone
      ? null
      : {
          type: 'Polygon',
          coordinates: [outline.map(([east, north]) => [at.lon + east, at.lat + north])],
        },
    properties: {
      id: `urn:oid:2.49.0.1.840.0.${randomUUID().replaceAll('-', '')}.001.1`,
      affectedZones: [zoneUrlsAt(at).county],
      references: [],
      sent: sent.format(),
      effective: sent.format(),
      onset: sent.format(),
      expires: ends.format(),
      ends: ends.format(),
      status: 'Actual',
      messageType: action === 'NEW' ? 'Alert' : 'Update',
      category: 'Met',
      severity: 'Extreme',
      event,
      senderName: 'the sample weather office',
      headline: `${event} issued ${from} until ${until} by the sample weather office`,
      description:
        'This is sample weather, not a real warning. A rotating storm lies\nsix miles to the southwest and is heading this way at 30 mph.\n\nHAZARD...A tornado, and hail the size of a quarter.\n\nIMPACT...Roofs, windows and trees are likely to be damaged, and\nanyone outside is in danger from debris.',
      instruction:
        'Take cover now. Go to a basement, or to a small inside room on the\nlowest floor, and stay away from windows.',
      parameters: {
        VTEC: [`/O.${action}.K${OFFICE}.TO.W.${String(number).padStart(4, '0')}.${period}/`],
        ...parameters,
      },
      ...properties,
    },
  };
}
