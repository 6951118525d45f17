import { useEffect, useState } from 'react';

import type * as Native from './RadarMap';

/** Leaflet and the outlines are large, so they are fetched only when Radar opens. */
export const RadarMap: typeof Native.RadarMap = (props) => {
  const { onBusy, onFailure } = props;
  const [loaded, setLoaded] = useState<typeof import('./leaflet/LeafletMap') | null>(null);

  // React.lazy would remember a failure, and no retry could mend it.
  useEffect(() => {
    onBusy(true);
    import('./leaflet/LeafletMap').then(setLoaded, () => onFailure('mapDown'));
  }, [onBusy, onFailure]);

  return loaded && <loaded.LeafletMap {...props} />;
};
