import type { ReactNode } from 'react';

import { Notice } from '@/components/ui/Notice';
import { Section } from '@/components/ui/Section';
import { Spread } from '@/components/ui/Spread';
import { Touch } from '@/components/ui/Touch';
import { WordButton } from '@/components/ui/WordButton';
import { Words } from '@/components/ui/Words';
import type { PlaceSource } from '@/contexts/placeCheck';
import type { PlaceSearch } from '@/contexts/placeSearch';
import { FAILURE_WORDS } from '@/core/failure';
import { positionKey } from '@/core/places';
import type { FoundPlace } from '@/core/placeSearch';

import { Remark } from './Remark';

const EXAMPLES = {
  Town: 'Boulder, CO',
  'ZIP code': '80302',
  Address: '200 W 24th St, Cheyenne, WY',
  Coordinates: '39.74, −104.99',
};

function Examples(): ReactNode {
  return (
    <Section caption="Search by">
      {Object.entries(EXAMPLES).map(([kind, example]) => (
        <Spread key={kind}>
          <Words size="caption" tone="muted">
            {kind}
          </Words>
          <Words size="caption" tone="muted">
            {example}
          </Words>
        </Spread>
      ))}
    </Section>
  );
}

interface Props {
  search: PlaceSearch;
  checking: PlaceSource | null;
  onChoose(place: FoundPlace): void;
}

/** What a search found, or why it found nothing. */
export function FoundPlaces({ search, checking, onChoose }: Props): ReactNode {
  const { findings, failure, retry } = search;
  const tryAgain = { label: 'Try again', onPress: retry };
  if (failure === 'offline') {
    const detail = 'Search resumes once you reconnect.';
    return (
      <Notice icon="wifi-off" title={FAILURE_WORDS.offline} detail={detail} action={tryAgain} />
    );
  }
  if (failure) {
    const detail = 'This usually passes within minutes.';
    return (
      <Notice icon="cloud-off" title="Search isn’t answering." detail={detail} action={tryAgain} />
    );
  }
  if (!findings) return <Examples />;

  const { places, addressSearchDown } = findings;
  if (places.length === 0 && !addressSearchDown) {
    return (
      <>
        <Remark
          title="No places found"
          detail="Check the spelling, or try a town nearby. An address needs its town and state."
        />
        <Examples />
      </>
    );
  }
  return (
    <>
      {addressSearchDown && (
        <Remark title="Address search is down." detail="Towns and ZIP codes still work." />
      )}
      {places.map((place) => (
        <Touch
          key={`${place.name} ${place.region} ${positionKey(place)}`}
          aria-label={`${place.name}, ${place.region}`}
          aria-busy={place === checking}
          onPress={() => onChoose(place)}
        >
          <Words size="action">{place.name}</Words>
          <Words size="caption" tone="muted">
            {place === checking ? 'Checking for a forecast…' : place.region}
          </Words>
        </Touch>
      ))}
      {addressSearchDown && (
        <WordButton size="body" icon="refresh" label="Try the address again" onPress={retry} />
      )}
    </>
  );
}
