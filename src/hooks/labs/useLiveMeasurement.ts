import { useStore } from 'zustand';

import type { LabSession } from './useLabSession';

/** Re-renders the caller on each report, so call it only from components that show live text. */
export function useLiveMeasurement({ lab, reportStore }: LabSession) {
  const { state, params } = useStore(reportStore);
  return { measurement: lab.model.measureState(state, params), params };
}
