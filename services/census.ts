import { z } from 'zod';

import { kilometresBetween, positionSchema } from '@/core/places';
import type { FoundPlace } from '@/core/placeSearch';
import { validItems } from '@/core/schemas';
import { joined, sentenceCase } from '@/core/text';

import { createHttp, type HttpSettings } from './http';

/** One building can match once for each stretch of street beside it. */
const SAME_BUILDING_KM = 0.5;

/** "1600 PENNSYLVANIA AVE NW" becomes "1600 Pennsylvania Ave NW". */
function titled(text: string): string {
  return text.replace(/[^\s-]+/g, (word) =>
    /^([NS][EW]|US|\d+[A-Z])$/.test(word) ? word : sentenceCase(word),
  );
}

const matchSchema = z
  .object({
    matchedAddress: z.string(),
    coordinates: z.object({ x: positionSchema.shape.lon, y: positionSchema.shape.lat }),
  })
  .transform(({ matchedAddress, coordinates }): FoundPlace => {
    const [street = '', city = '', ...stateAndZip] = matchedAddress.split(/, */);
    return {
      name: titled(street),
      region: joined([titled(city), stateAndZip.join(' ')], ', '),
      lat: coordinates.y,
      lon: coordinates.x,
      inUs: true,
    };
  });

const matchesBody = z.object({ result: z.object({ addressMatches: validItems(matchSchema) }) });

/** Throws on anything but a list of matches, such as an error or the firewall's page. */
export function readAddresses(body: unknown): FoundPlace[] {
  return matchesBody
    .parse(body)
    .result.addressMatches.filter(
      (match, index, all) =>
        all.findIndex(
          (other) =>
            other.name === match.name && kilometresBetween(other, match) < SAME_BUILDING_KM,
        ) === index,
    );
}

export interface AddressFinder {
  /** Rejects when the service is down. */
  find(address: string): Promise<FoundPlace[]>;
}

/** The US Census geocoder, which finds street addresses and nothing else. */
export function createCensusClient(settings: HttpSettings): AddressFinder {
  const http = createHttp(settings);
  return {
    async find(address) {
      const { data } = await http.get<unknown>('/geocoder/locations/onelineaddress', {
        params: { address, benchmark: 'Public_AR_Current', format: 'json' },
      });
      return readAddresses(data);
    },
  };
}
