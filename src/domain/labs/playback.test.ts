import fc from 'fast-check';

import type { LabModel, LabParams, LabState } from './labModel';
import { LAB_REGISTRY } from './labRegistry';
import { advancePlayback, applyCommand, createPlayback, type Playback } from './playback';
import { MAX_SAMPLE_COUNT } from './simulation';

const JITTERED_DURATIONS = fc
  .sample(fc.integer({ min: 1, max: 120_000 }), { seed: 5, numRuns: 500 })
  .map((microseconds) => microseconds / 1e6);
const FRAME_SCHEDULES: [string, number[]][] = [
  ['120 frames a second', [1 / 120]],
  ['60 frames a second', [1 / 60]],
  ['24 frames a second', [1 / 24]],
  ['5 frames a second', [1 / 5]],
  ['jittered frames', JITTERED_DURATIONS],
];

/** Returns the playback after each frame, until the run ends or `maxStepCount` is reached. */
function playFrames(
  model: LabModel,
  params: LabParams,
  frameDurations: number[],
  rate = 1,
  maxStepCount = 2400,
): Playback[] {
  const frames: Playback[] = [];
  let playback = applyCommand(model, createPlayback(model, params, rate), { type: 'play' });
  while (playback.isPlaying && playback.simulation.state.stepCount < maxStepCount) {
    playback = advancePlayback(
      model,
      playback,
      frameDurations[frames.length % frameDurations.length],
    );
    frames.push(playback);
  }
  return frames;
}

describe.each(FRAME_SCHEDULES)('acceptance check 5: at %s', (_schedule, frameDurations) => {
  it.each(Object.values(LAB_REGISTRY))(
    '$title has a bit-identical state after step n at every speed',
    ({ model, defaultParams }) => {
      const expectedStates: LabState[] = [model.createInitialState(defaultParams)];
      for (let index = 0; index < 2410; index += 1)
        expectedStates.push(model.advanceState(expectedStates[index], defaultParams));

      const states = [0.5, 1, 2]
        .flatMap((rate) => playFrames(model, defaultParams, frameDurations, rate))
        .map(({ simulation }) => simulation.state);
      expect(states.length).toBeGreaterThan(200);
      expect(states).toEqual(states.map(({ stepCount }) => expectedStates[stepCount]));
    },
  );

  it('lands the projectile at a bit-identical point', () => {
    const { model } = LAB_REGISTRY.projectile;
    const params = { speed: 25, angleDegrees: 35, height: 12, gravity: 1.62 };
    const getFinalState = (durations: number[]) =>
      playFrames(model, params, durations, 1, Infinity).at(-1)?.simulation.state;
    expect(getFinalState(frameDurations)).toEqual(getFinalState([1 / 240]));
    expect(getFinalState(frameDurations)).toMatchObject({
      x: expect.closeTo(378.931964830508, 9),
      y: 0,
    });
  });
});

describe('advancePlayback', () => {
  const { model, defaultParams } = LAB_REGISTRY.pendulum;

  it.each([
    { frameRate: 60, rate: 0.5, expectedStepCount: 2 },
    { frameRate: 60, rate: 1, expectedStepCount: 4 },
    { frameRate: 60, rate: 2, expectedStepCount: 8 },
    { frameRate: 30, rate: 2, expectedStepCount: 8 },
    { frameRate: 5, rate: 1, expectedStepCount: 8 },
  ])(
    'runs $expectedStepCount steps a frame at $frameRate Hz and rate $rate',
    ({ frameRate, rate, expectedStepCount }) => {
      const playback = advancePlayback(
        model,
        createPlayback(model, defaultParams, rate),
        1 / frameRate,
      );
      expect(playback.simulation.state.stepCount).toBe(expectedStepCount);
    },
  );

  it('discards whole steps beyond the limit and keeps the remainder', () => {
    const playback = advancePlayback(model, createPlayback(model, defaultParams), 20.25 / 240);
    expect(playback.simulation.accumulatedTime).toBeCloseTo(0.25 / 240, 12);
  });

  it.each(FRAME_SCHEDULES)(
    'reports at most ten times a second at %s',
    (_schedule, frameDurations) => {
      const frames = playFrames(model, defaultParams, frameDurations);
      const elapsedTime = frames.reduce(
        (sum, _frame, index) => sum + frameDurations[index % frameDurations.length],
        0,
      );
      const reportRate =
        frames.filter(({ unreportedTime }) => unreportedTime === 0).length / elapsedTime;
      expect(reportRate).toBeGreaterThan(4);
      expect(reportRate).toBeLessThanOrEqual(10);
    },
  );

  it('bounds the graph samples while they still span the graph', () => {
    const frames = playFrames(model, defaultParams, [1 / 30], 1, 240 * 120);
    const { samples } = frames[frames.length - 1].simulation;
    expect(samples).toHaveLength(MAX_SAMPLE_COUNT);
    expect(samples[0].time).toBeLessThanOrEqual(120 - model.getGraphDuration(defaultParams));
  });
});

describe('applyCommand', () => {
  const { model, defaultParams } = LAB_REGISTRY.projectile;
  const frames = playFrames(model, defaultParams, [1 / 60], 2);

  it('resumes a paused run from its current state', () => {
    const pausedPlayback = applyCommand(model, frames[9], { type: 'pause' });
    expect(applyCommand(model, pausedPlayback, { type: 'play' })).toEqual(frames[9]);
  });

  it('restarts a finished run on play', () => {
    const playback = applyCommand(model, frames[frames.length - 1], { type: 'play' });
    expect(playback).toMatchObject({
      isPlaying: true,
      rate: 2,
      simulation: { state: { time: 0 } },
    });
  });

  it('stops at the release point when the parameters change', () => {
    const playback = applyCommand(model, frames[9], {
      type: 'setParams',
      params: { ...defaultParams, height: 7 },
    });
    expect(playback).toMatchObject({ isPlaying: false, simulation: { state: { time: 0, y: 7 } } });
  });
});
