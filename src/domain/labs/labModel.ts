/** Parameter values by key, in SI units; a key that ends in `Degrees` is in degrees. */
export type LabParams = Record<string, number>;

export interface LabState {
  stepCount: number;
  /** Simulated seconds since release. */
  time: number;
  isFinished: boolean;
}

/** In joules. */
export interface LabEnergy {
  kinetic: number;
  potential: number;
  thermal: number;
  total: number;
}

export type VectorQuantity = 'velocity' | 'acceleration' | 'force';
export type VectorId = 'velocity' | 'acceleration' | 'weight' | 'tension' | 'normal' | 'friction';

/** `x` and `y` are components along the lab's own axes, in SI units. */
export interface LabVector {
  id: VectorId;
  x: number;
  y: number;
}

export interface LabMeasurement {
  time: number;
  /** The scalars that graphs plot, by series key. */
  values: Record<string, number>;
  vectors: LabVector[];
  energy: LabEnergy;
}

/** Every method is a worklet, so the whole object can be sent to the UI thread. */
export interface LabModel<Params = LabParams, State = LabState> {
  createInitialState(params: Params): State;
  /** Returns the state one TIME_STEP later. */
  advanceState(state: State, params: Params): State;
  measureState(state: State, params: Params): LabMeasurement;
  /** Seconds in one complete run: a flight, a slide or a period. */
  getRunDuration(params: Params): number;
  /** Seconds that the time axis of a graph spans. */
  getGraphDuration(params: Params): number;
  /** The largest magnitude that each quantity reaches during a run. */
  getPeakMagnitudes(params: Params): Record<VectorQuantity, number>;
}
