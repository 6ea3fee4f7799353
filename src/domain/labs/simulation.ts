import type { LabModel, LabParams, LabState } from './labModel';
import { TIME_STEP } from './timeStep';

export const MAX_STEPS_PER_FRAME = 8;
export const MAX_SAMPLE_COUNT = 121;

// Absorbs rounding in accumulatedTime / TIME_STEP, so that a 1/60 s frame is always 4 steps.
const STEP_COUNT_TOLERANCE = 1e-9;

interface GraphSample {
  time: number;
  values: Record<string, number>;
}

export interface Simulation<Params = LabParams, State = LabState> {
  params: Params;
  state: State;
  /** In seconds; the remainder below TIME_STEP carries to the next frame. */
  accumulatedTime: number;
  /** Steps between samples, chosen so that MAX_SAMPLE_COUNT samples span a graph. */
  sampleInterval: number;
  samples: GraphSample[];
}

export function createSimulation<Params, State extends LabState>(
  model: LabModel<Params, State>,
  params: Params,
): Simulation<Params, State> {
  'worklet';
  const state = model.createInitialState(params);
  const graphStepCount = model.getGraphDuration(params) / TIME_STEP;
  return {
    params,
    state,
    accumulatedTime: 0,
    sampleInterval: Math.max(1, Math.ceil(graphStepCount / (MAX_SAMPLE_COUNT - 1))),
    samples: [{ time: 0, values: model.measureState(state, params).values }],
  };
}

/** Runs `stepCount` steps, or fewer if the run finishes first. */
export function advanceSteps<Params, State extends LabState>(
  model: LabModel<Params, State>,
  simulation: Simulation<Params, State>,
  stepCount: number,
): Simulation<Params, State> {
  'worklet';
  const { params, sampleInterval } = simulation;
  let { state, samples } = simulation;
  for (let stepIndex = 0; stepIndex < stepCount && !state.isFinished; stepIndex += 1) {
    state = model.advanceState(state, params);
    if (state.stepCount % sampleInterval === 0) {
      samples = samples.slice(1 - MAX_SAMPLE_COUNT);
      samples.push({ time: state.time, values: model.measureState(state, params).values });
    }
  }
  return { ...simulation, state, samples };
}

/**
 * Simulates `frameDuration` seconds of real time, scaled by `playbackRate`, in whole steps. Steps
 * beyond MAX_STEPS_PER_FRAME are discarded: a slow device shows the same states, later.
 */
export function advanceFrame<Params, State extends LabState>(
  model: LabModel<Params, State>,
  simulation: Simulation<Params, State>,
  frameDuration: number,
  playbackRate: number,
): Simulation<Params, State> {
  'worklet';
  const availableTime = simulation.accumulatedTime + frameDuration * playbackRate;
  const dueStepCount = Math.floor(availableTime / TIME_STEP + STEP_COUNT_TOLERANCE);
  return {
    ...advanceSteps(model, simulation, Math.min(dueStepCount, MAX_STEPS_PER_FRAME)),
    accumulatedTime: Math.max(0, availableTime - dueStepCount * TIME_STEP),
  };
}
