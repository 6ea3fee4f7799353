import {
  type ColorToken,
  getCosineOscillation,
  type Plot,
  PlotCurve,
} from '@/components/diagrams/kit';

type DampedCosineProps = { plot: Plot; getAmplitude: (time: number) => number; color: ColorToken };

const SAMPLES_PER_PERIOD = 40;

/** The graph of an oscillation inside its dashed envelope. The x axis of `plot` is time in periods, from 0. */
export function DampedCosine({ plot, getAmplitude, color }: DampedCosineProps) {
  return (
    <>
      {[1, -1].map((sign) => (
        <PlotCurve
          key={sign}
          plot={plot}
          getY={(time) => sign * getAmplitude(time)}
          color="coral"
          dash="dashed"
          strokeWidth={2}
        />
      ))}
      <PlotCurve
        plot={plot}
        getY={(time) => getAmplitude(time) * getCosineOscillation(time)}
        sampleCount={Math.round(SAMPLES_PER_PERIOD * plot.x[1]) + 1}
        color={color}
      />
    </>
  );
}
