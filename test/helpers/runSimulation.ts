import type { LabDefinition } from '@/domain/labs/labDefinition';
import type { LabModel, LabParams, LabState } from '@/domain/labs/labModel';
import { advanceSteps, createSimulation } from '@/domain/labs/simulation';
import { TIME_STEP } from '@/domain/labs/timeStep';

/** Steps a simulation through `runFraction` of one run: a flight, a slide or a period. */
export function runSimulation<Params, State extends LabState>(
  model: LabModel<Params, State>,
  params: Params,
  runFraction: number,
) {
  const stepCount = Math.ceil((model.getRunDuration(params) * runFraction) / TIME_STEP);
  return advanceSteps(model, createSimulation(model, params), stepCount);
}

/** Every combination of each slider's two limits and each choice's options. */
export function listCornerParams({ sliders, choices }: LabDefinition): LabParams[] {
  const axes = [
    ...sliders.map(({ key, min, max }) => ({ key, values: [min, max] })),
    ...choices.map(({ key, options }) => ({ key, values: options.map(({ value }) => value) })),
  ];
  return axes.reduce<LabParams[]>(
    (corners, { key, values }) =>
      corners.flatMap((corner) => values.map((value) => ({ ...corner, [key]: value }))),
    [{}],
  );
}
