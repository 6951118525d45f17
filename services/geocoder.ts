import { Failure } from '@/core/failure';
import { findingsSchema, type Findings } from '@/core/placeSearch';

import { createHttp, type HttpSettings } from './http';

/** Turns what someone typed into places. It rejects with a `Failure`. */
export interface Geocoder {
  search(text: string, signal?: AbortSignal): Promise<Findings>;
}

/** The alert server's place search. */
export function createGeocoder(settings: HttpSettings): Geocoder {
  const http = createHttp(settings);
  return {
    async search(q, signal) {
      try {
        const { data } = await http.get<unknown>('/places', { params: { q }, signal });
        return findingsSchema.parse(data);
      } catch {
        throw new Failure(settings.isOnline?.() === false ? 'offline' : 'sourceDown');
      }
    },
  };
}
