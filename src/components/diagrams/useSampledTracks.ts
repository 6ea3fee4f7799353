import { useEffect, useState } from 'react';

import type { Layer } from './scene/mark';
import { createTrackSampler, SAMPLING_SLICE_MS, type Track } from './scene/sampleTracks';

/** Samples `layers` in short tasks, so that presses are handled meanwhile. Null until it is done. */
export function useSampledTracks(layers: Layer[], duration: number): Track[] | null {
  const [tracks, setTracks] = useState<Track[] | null>(null);

  useEffect(() => {
    const continueSampling = createTrackSampler(layers, duration);
    const runSlice = () => {
      const sampledTracks = continueSampling(SAMPLING_SLICE_MS);
      if (sampledTracks) setTracks(sampledTracks);
      else timer = setTimeout(runSlice, 0);
    };
    let timer = setTimeout(runSlice, 0);
    return () => clearTimeout(timer);
  }, [layers, duration]);

  return tracks;
}
