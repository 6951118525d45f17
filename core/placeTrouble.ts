import { z } from 'zod';

import { FAILURE_WORDS } from './failure';

/** Why a position or a search result cannot become a place. */
export const placeTroubleSchema = z.enum([
  'noPosition',
  'outsideCoverage',
  'noForecast',
  'offline',
  'sourceDown',
]);
export type PlaceTrouble = z.infer<typeof placeTroubleSchema>;

export const TROUBLE_WORDS: Record<PlaceTrouble, { title: string; detail: string }> = {
  noPosition: {
    title: 'Fairbell couldn’t get your position.',
    detail: 'Location access is off, or there’s no signal. Search for your town instead.',
  },
  outsideCoverage: {
    title: FAILURE_WORDS.outsideCoverage,
    detail: 'Search for a place in the states or territories.',
  },
  noForecast: {
    title: FAILURE_WORDS.noForecast,
    detail: 'You can still save it for its official warnings.',
  },
  offline: {
    title: FAILURE_WORDS.offline,
    detail: 'Adding a place takes a connection. Try again when you have one.',
  },
  sourceDown: {
    title: FAILURE_WORDS.sourceDown,
    detail: 'That spot can’t be checked right now. You can still add a town or ZIP code.',
  },
};
