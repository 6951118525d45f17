import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useDebounce } from 'use-debounce';

import { failureKind, type FailureKind } from '@/core/failure';
import type { Findings } from '@/core/placeSearch';
import { MINUTE } from '@/core/time/durations';
import { serverConnection } from '@/device/connections';
import { createGeocoder } from '@/services/geocoder';

const TYPING_PAUSE_MS = 200;

export interface PlaceSearch {
  /** While `searching` these are for earlier text, so that the list does not blink. */
  findings: Findings | null;
  failure: FailureKind | null;
  searching: boolean;
  retry(): void;
}

/** Searches as `text` is typed. Each answer is held under its own text, so a late one never shows. */
export function usePlaceSearch(text: string): PlaceSearch {
  const [geocoder] = useState(() => createGeocoder(serverConnection()));
  const typed = text.trim();
  const [asked] = useDebounce(typed, TYPING_PAUSE_MS);
  const { data, error, isFetching, refetch } = useQuery({
    queryKey: ['places', asked],
    queryFn: ({ signal }) => (asked ? geocoder.search(asked, signal) : null),
    placeholderData: keepPreviousData,
    staleTime: MINUTE,
    gcTime: 0,
  });
  return {
    findings: typed && data ? data : null,
    failure: typed && error ? failureKind(error) : null,
    searching: typed !== '' && (typed !== asked || isFetching),
    retry: () => void refetch(),
  };
}
