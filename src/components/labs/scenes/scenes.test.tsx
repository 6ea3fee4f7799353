import { readFileSync } from 'node:fs';

import { Skia, type SkPicture } from '@shopify/react-native-skia';
import { listCornerParams, runSimulation } from '@test/helpers/runSimulation';
import { loadWorklet, runWorklet } from '@test/helpers/runWorklet';

import type { LabType } from '@/domain/catalog/labTypes';
import { doBoxesOverlap } from '@/domain/geometry/box';
import { MIN_CANVAS_HEIGHT, MIN_GRAPH_HEIGHT } from '@/domain/labs/calculateLabLayout';
import type { LabParams } from '@/domain/labs/labModel';
import { LAB_REGISTRY } from '@/domain/labs/labRegistry';
import {
  advancePlayback,
  applyCommand,
  createPlayback,
  createReport,
  type PlaybackCommand,
} from '@/domain/labs/playback';
import type { Simulation } from '@/domain/labs/simulation';
import { PALETTES } from '@/theme/colors';

import {
  CANVAS_CHARACTERS,
  CANVAS_FONT_SIZES,
  MAX_CANVAS_TEXT_SCALE,
  measureFonts,
} from '../canvas/measureFonts';
import { paintScene } from '../canvas/paintScene';
import { createScene, type FontRole, type Point, type Scene, type Viewport } from '../canvas/scene';
import { drawGraph, type GraphDrawOptions } from './drawGraph';
import { drawSimulation, type SimulationDrawOptions } from './drawSimulation';
import { SCENE_REGISTRY } from './sceneRegistry';

const TEXT_FONT_FILE = 'poppins/400Regular/Poppins_400Regular.ttf';
const SYMBOL_FONT_FILE = 'stix-two-text/400Regular_Italic/STIXTwoText_400Regular_Italic.ttf';
const RUN_FRACTIONS = [0, 0.25, 0.6, 1];
const ALL_VECTORS = { velocity: true, acceleration: true, force: true, components: true };

function loadFont(file: string, role: FontRole) {
  const bytes = readFileSync(require.resolve(`@expo-google-fonts/${file}`));
  const typeface = Skia.Typeface.MakeFreeTypeFaceFromData(
    Skia.Data.fromBytes(new Uint8Array(bytes)),
  );
  return Skia.Font(typeface ?? undefined, CANVAS_FONT_SIZES[role] * MAX_CANVAS_TEXT_SCALE);
}

const fonts = {
  text: loadFont(TEXT_FONT_FILE, 'text'),
  symbol: loadFont(SYMBOL_FONT_FILE, 'symbol'),
  subscript: loadFont(SYMBOL_FONT_FILE, 'subscript'),
};
// The canvas of a 360 × 640 phone with large text.
const viewport = {
  width: 320,
  height: MIN_CANVAS_HEIGHT,
  fontMetrics: measureFonts(fonts, MAX_CANVAS_TEXT_SCALE),
};

const drawScenesInIsolation = loadWorklet(
  (
    sceneViewport: Viewport,
    simulation: Simulation,
    options: SimulationDrawOptions & GraphDrawOptions,
  ) => {
    'worklet';
    const simulationScene = createScene(sceneViewport);
    const graphScene = createScene({ ...sceneViewport, height: MIN_GRAPH_HEIGHT });
    drawSimulation(simulationScene, simulation, options);
    drawGraph(graphScene, simulation, options);
    return [simulationScene, graphScene];
  },
);

function listLabelTexts({ labels }: Scene): string[] {
  return labels.map(({ runs }) => runs.map(({ text }) => text).join(''));
}

function listExtremePoints({ shapes, labels }: Scene): Point[] {
  const shapePoints = shapes.flatMap((shape) => {
    if (shape.kind === 'polyline') return shape.points;
    return shape.kind === 'circle' ? [shape.center] : [shape.start, shape.end];
  });
  return [
    ...shapePoints,
    ...labels.flatMap(({ box }) => [
      { x: box.left, y: box.top },
      { x: box.right, y: box.bottom },
    ]),
  ];
}

function countPaintedPixels(picture: SkPicture): number {
  const surface = Skia.Surface.Make(viewport.width, viewport.height);
  surface?.getCanvas().drawPicture(picture);
  const channels = Array.from(surface?.makeImageSnapshot().readPixels() ?? []);
  return channels.filter((value, index) => index % 4 === 3 && value > 0).length;
}

it.each(['text', 'symbol', 'subscript'] as const)('has a glyph for every %s character', (role) => {
  expect(fonts[role].getGlyphIDs(CANVAS_CHARACTERS[role])).not.toContain(0);
});

describe.each(Object.values(LAB_REGISTRY))('$title', (lab) => {
  const { model, defaultParams } = lab;
  const options = {
    model,
    labScene: SCENE_REGISTRY[lab.type],
    previousRuns: [],
    visibility: ALL_VECTORS,
  };

  it.each<PlaybackCommand>([
    { type: 'play' },
    { type: 'pause' },
    { type: 'step' },
    { type: 'reset' },
    { type: 'setRate', rate: 2 },
    { type: 'setParams', params: listCornerParams(lab)[0] },
  ])('runs $type and the following frame in an isolated runtime', (command) => {
    const initialPlayback = createPlayback(model, defaultParams);
    const playback = runWorklet(
      advancePlayback,
      model,
      runWorklet(applyCommand, model, initialPlayback, command),
      0.1,
    );
    const expectedPlayback = advancePlayback(
      model,
      applyCommand(model, initialPlayback, command),
      0.1,
    );
    expect(runWorklet(createReport, model, playback, 'frame')).toEqual(
      createReport(model, expectedPlayback, 'frame'),
    );
  });

  it.each([
    ['before', null, 2000],
    ['after', fonts, 3000],
  ])(
    'paints its scene in an isolated runtime %s the fonts load',
    (_timing, loadedFonts, minPixelCount) => {
      const fontMetrics = measureFonts(loadedFonts, MAX_CANVAS_TEXT_SCALE);
      const scene = runWorklet(createScene, { ...viewport, fontMetrics });
      drawSimulation(scene, runSimulation(model, defaultParams, 0.6), options);
      const picture = loadWorklet(paintScene, [Skia])(scene, {
        colors: PALETTES.dark,
        background: 'panel',
        fonts: loadedFonts,
      });
      expect(countPaintedPixels(picture)).toBeGreaterThan(minPixelCount);
    },
  );

  describe('scenes and graphs drawn in an isolated runtime at every corner of the ranges', () => {
    const frames: { params: LabParams; runFraction: number; scene: Scene }[] = [];
    const listFailures = (findDefects: (scene: Scene) => unknown[]) =>
      frames
        .map(({ scene, ...setup }) => ({ ...setup, defects: findDefects(scene) }))
        .filter(({ defects }) => defects.length > 0)
        .map((failure) => JSON.stringify(failure));

    beforeAll(() => {
      for (const params of [defaultParams, ...listCornerParams(lab)]) {
        RUN_FRACTIONS.forEach((runFraction, index) => {
          const simulation = runSimulation(model, params, runFraction);
          const graphs = lab.getGraphs(params);
          const scenes = drawScenesInIsolation(viewport, simulation, {
            ...options,
            graph: graphs[index % graphs.length],
          });
          frames.push(...scenes.map((scene) => ({ params, runFraction, scene })));
        });
      }
    });

    it('stay inside the canvas', () => {
      const isInside = ({ x, y }: Point) =>
        x >= 0 && x <= viewport.width && y >= 0 && y <= viewport.height;
      expect(
        listFailures((scene) => listExtremePoints(scene).filter((point) => !isInside(point))),
      ).toEqual([]);
    });

    it('have no overlapping labels', () => {
      const findOverlaps = ({ labels }: Scene) =>
        labels.filter((label, index) =>
          labels.slice(0, index).some(({ box }) => doBoxesOverlap(box, label.box)),
        );
      expect(listFailures(findOverlaps)).toEqual([]);
    });

    it('use only measured characters', () => {
      const findUnmeasuredRuns = ({ labels }: Scene) =>
        labels
          .flatMap(({ runs }) => runs)
          .filter(({ text, font }) =>
            [...text].some((character) => !CANVAS_CHARACTERS[font].includes(character)),
          );
      expect(listFailures(findUnmeasuredRuns)).toEqual([]);
    });
  });
});

describe('scene content', () => {
  type SetupOptions = { paramsPatch?: LabParams; previousRuns?: LabParams[]; runFraction?: number };

  function drawSetup(
    labType: LabType,
    { paramsPatch, previousRuns = [], runFraction = 0.25 }: SetupOptions = {},
  ): Scene {
    const { model, defaultParams } = LAB_REGISTRY[labType];
    const scene = createScene(viewport);
    drawSimulation(scene, runSimulation(model, { ...defaultParams, ...paramsPatch }, runFraction), {
      model,
      labScene: SCENE_REGISTRY[labType],
      previousRuns,
      visibility: ALL_VECTORS,
    });
    return scene;
  }

  it('says that a ball without speed or height stays on the ground', () => {
    expect(listLabelTexts(drawSetup('projectile', { paramsPatch: { speed: 0 } }))).toContain(
      'The ball stays on the ground',
    );
  });

  it('marks the apex and the landing point of the projectile', () => {
    expect(listLabelTexts(drawSetup('projectile'))).toEqual(
      expect.arrayContaining(['23.9 m', '55.2 m']),
    );
  });

  it('draws the last three other runs beside the trail and the predicted path', () => {
    const { defaultParams } = LAB_REGISTRY.projectile;
    const previousRuns = [20, 30, 40, 50, 60].map((angleDegrees) => ({
      ...defaultParams,
      angleDegrees,
    }));
    const { shapes } = drawSetup('projectile', { previousRuns });
    expect(shapes.filter(({ kind }) => kind === 'parabola')).toHaveLength(5);
  });

  it('decomposes only the forces on the pendulum when every vector is shown', () => {
    const scene = drawSetup('pendulum', { runFraction: 0.38 });
    const arrowLabels = listLabelTexts(scene).filter((text) => /^[vaWF][xy]?$/.test(text));
    expect(arrowLabels.sort()).toEqual(['F', 'W', 'Wx', 'Wy', 'a', 'v']);
  });

  it('draws the contact forces outside the block at 80°', () => {
    const { shapes } = drawSetup('incline', { paramsPatch: { angleDegrees: 80 } });
    const listPolylines = (color: string) =>
      shapes.flatMap((shape) =>
        shape.kind === 'polyline' && shape.style.color === color ? [shape.points] : [],
      );
    const block = Skia.PathBuilder.Make().addPoly(listPolylines('canvas')[0], true).build();
    const arrowParts = listPolylines('blue');
    expect(arrowParts).toHaveLength(4);
    expect(arrowParts.flat().filter(({ x, y }) => block.contains(x, y))).toEqual([]);
  });

  it('labels the free-body diagram and the slip angle', () => {
    expect(listLabelTexts(drawSetup('incline'))).toEqual(
      expect.arrayContaining(['W', 'Wx', 'Wy', 'N', 'f', 'W  19.6 N', 'Slides above 21.8°']),
    );
  });
});
