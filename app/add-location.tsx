import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';

import { NameStep } from '@/components/places/NameStep';
import { PlaceLimit } from '@/components/places/PlaceLimit';
import { SearchStep } from '@/components/places/SearchStep';
import { goBack } from '@/components/ui/goBack';
import type { Candidate } from '@/contexts/placeCheck';
import { usePlaceActions, usePlaces } from '@/contexts/places';
import { useTier } from '@/contexts/tier';
import { hasRoomForPlace } from '@/core/placeRoom';
import { placeTroubleSchema } from '@/core/placeTrouble';

export default function AddLocation(): ReactNode {
  const params = useLocalSearchParams<{ replace?: string; trouble?: string }>();
  const places = usePlaces();
  const hasRoom = hasRoomForPlace(useTier(), places.length);
  const { save } = usePlaceActions();
  const [isFirst] = useState(places.length === 0);
  const [text, setText] = useState('');
  const [trouble, setTrouble] = useState(placeTroubleSchema.safeParse(params.trouble).data ?? null);
  const [candidate, setCandidate] = useState<Candidate | null>(null);
  const [saved, setSaved] = useState(false);
  const replaced = places.find(({ id }) => id === params.replace);
  const title = replaced ? 'Change place' : 'Add location';

  // Leaving waits for a render, in which the name step stops guarding the way out.
  useEffect(() => {
    if (saved && isFirst) router.dismissTo('/onboarding');
    else if (saved) goBack();
  }, [saved, isFirst]);

  if (!hasRoom && !replaced && !saved) return <PlaceLimit />;
  return candidate ? (
    <NameStep
      title={title}
      candidate={candidate}
      replaced={replaced}
      saved={saved}
      onBack={() => setCandidate(null)}
      onSave={(name) => {
        setSaved(true);
        save({ ...candidate.draft, name }, replaced?.id);
      }}
    />
  ) : (
    <SearchStep
      title={title}
      text={text}
      trouble={trouble}
      onText={setText}
      onTrouble={setTrouble}
      onFit={setCandidate}
    />
  );
}
