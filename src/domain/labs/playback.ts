import type { LabModel, LabParams, LabState } from './labModel';
import { advanceFrame, advanceSteps, createSimulation, type Simulation } from './simulation';

export const PLAYBACK_RATES = [0.5, 1, 2];
/** The step button advances 0.05 s: one TIME_STEP would move nothing visibly. */
const MANUAL_STEP_COUNT = 12;
/** Seconds of real time between reports to React during playback. */
const REPORT_INTERVAL = 0.12;

export interface Playback {
  simulation: Simulation;
  isPlaying: boolean;
  rate: number;
  /** Real seconds since the last report; 0 means that a report is due. */
  unreportedTime: number;
}

export type PlaybackCommand =
  | { type: 'play' | 'pause' | 'suspend' | 'step' | 'reset' }
  | { type: 'setParams'; params: LabParams }
  | { type: 'setRate'; rate: number };

/** The part of a Playback that React renders. */
export interface PlaybackReport {
  cause: PlaybackCommand['type'] | 'frame';
  params: LabParams;
  state: LabState;
  isPlaying: boolean;
  rate: number;
  isRunComplete: boolean;
}

export function createPlayback(model: LabModel, params: LabParams, rate = 1): Playback {
  'worklet';
  return { simulation: createSimulation(model, params), isPlaying: false, rate, unreportedTime: 0 };
}

export function applyCommand(
  model: LabModel,
  playback: Playback,
  command: PlaybackCommand,
): Playback {
  'worklet';
  const { simulation, rate } = playback;
  const restartPlayback = () => createPlayback(model, simulation.params, rate);
  switch (command.type) {
    case 'play':
      return { ...(simulation.state.isFinished ? restartPlayback() : playback), isPlaying: true };
    case 'pause':
    case 'suspend':
      return { ...playback, isPlaying: false };
    case 'step':
      if (simulation.state.isFinished) return restartPlayback();
      return {
        ...playback,
        simulation: advanceSteps(model, simulation, MANUAL_STEP_COUNT),
        isPlaying: false,
      };
    case 'reset':
      return restartPlayback();
    case 'setParams':
      return createPlayback(model, command.params, rate);
    case 'setRate':
      return { ...playback, rate: command.rate };
  }
}

/** `frameDuration` is in seconds. Playback stops when the run finishes. */
export function advancePlayback(
  model: LabModel,
  playback: Playback,
  frameDuration: number,
): Playback {
  'worklet';
  const simulation = advanceFrame(model, playback.simulation, frameDuration, playback.rate);
  const isPlaying = !simulation.state.isFinished;
  const unreportedTime = playback.unreportedTime + frameDuration;
  const isReportDue = !isPlaying || unreportedTime >= REPORT_INTERVAL;
  return { ...playback, simulation, isPlaying, unreportedTime: isReportDue ? 0 : unreportedTime };
}

export function createReport(
  model: LabModel,
  { simulation: { params, state }, isPlaying, rate }: Playback,
  cause: PlaybackReport['cause'],
): PlaybackReport {
  'worklet';
  const isRunComplete = state.stepCount > 0 && state.time >= model.getRunDuration(params);
  return { cause, params, state, isPlaying, rate, isRunComplete };
}
