export { clampNumber } from '@/domain/common/clampNumber';
export {
  createChargeField,
  createWireField,
  traceFieldLine,
  type VectorField,
} from '@/domain/geometry/fieldLines';
export * from '@/domain/geometry/polyline';
export * from '@/domain/geometry/vectors';
export type { ColorToken } from '@/theme/colors';

export { Animate, Group, Label, type Paint, type Side } from '../scene/nodes';
export { CANVAS_HEIGHT, CANVAS_WIDTH, type Scene, type Scenes } from '../scene/scene';
export * from './annotations';
export * from './arrows';
export * from './Axes';
export * from './circuits';
export * from './createPlot';
export * from './fields';
export * from './mechanics';
export * from './objects';
export * from './optics';
export * from './particles';
export * from './plotMarks';
export * from './shapes';
export * from './Span';
export * from './timing';
export * from './trigonometry';
export * from './vessels';
