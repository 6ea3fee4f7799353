import { isDeepStrictEqual } from 'node:util';

import iconGlyphs from '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/Ionicons.json';

import type { Mark } from '@/components/diagrams/scene/mark';
import { curriculum } from '@/content/curriculum';
import { findFormula } from '@/content/formulaCatalog';
import type { Lesson } from '@/domain/catalog/lesson';
import type { Topic } from '@/domain/catalog/topic';

import {
  drawingFileIds,
  loadScene,
  loadScenes,
  loadTopicExport,
} from '../../scripts/contact-sheets/contentFiles';
import { findSceneProblems, getStaticMarks } from './findSceneProblems';

const MAX_STEP_WORD_COUNT = 75;
const MIN_DESCRIPTION_WORD_COUNT = 8;

const topicCases = Object.entries(curriculum).flatMap(([stage, topicIds]) =>
  topicIds.map((topicId) => [topicId, stage]),
);

/** An inline formula counts as one word. */
const countWords = (prose: string) => prose.replace(/\$[^$]+\$/g, 'x').split(/\s+/).length;

const listColors = (marks: Mark[]) =>
  marks
    .filter((mark) => mark.opacity > 0)
    .flatMap((mark) => [mark.style.fill, mark.kind === 'path' && mark.style.stroke]);

const isLabel = (mark: Mark) =>
  mark.opacity > 0 && (mark.kind === 'text' || Boolean(mark.style.tex));

describe.each(topicCases)('%s', (topicId, stage) => {
  function requireExport<Value>(name: 'topic' | 'lesson'): Value {
    const value = loadTopicExport<Value>(topicId, name);
    if (!value) throw new Error(`Topic "${topicId}" has no ${name}.ts`);
    return value;
  }
  const getTopic = () => requireExport<Topic>('topic');
  const getSteps = () => requireExport<Lesson>('lesson').steps;

  it('has the id and stage of its directory', () => {
    expect(getTopic()).toMatchObject({ id: topicId, stage });
  });

  it('has an icon that exists', () => {
    expect(iconGlyphs[getTopic().icon]).toBeDefined();
  });

  it('lists distinct formulas that exist', () => {
    const { formulaIds } = getTopic();
    expect(formulaIds).toEqual(Array.from(new Set(formulaIds)).filter(findFormula));
  });

  it('lists 3 to 10 formulas', () => {
    const { formulaIds } = getTopic();
    expect(formulaIds.length).toBeGreaterThanOrEqual(3);
    expect(formulaIds.length).toBeLessThanOrEqual(10);
  });

  it('has at least 3 tips, with one on setup and one on a mistake', () => {
    const kinds = getTopic().tips.map((tip) => tip.kind);
    expect(kinds.length).toBeGreaterThanOrEqual(3);
    expect(kinds).toEqual(expect.arrayContaining(['setup', 'mistake']));
  });

  it('has a lesson with the same id', () => {
    expect(requireExport<Lesson>('lesson')).toMatchObject({ id: topicId, topicId });
  });

  it('has a lesson of 5 to 8 steps', () => {
    expect(getSteps().length).toBeGreaterThanOrEqual(5);
    expect(getSteps().length).toBeLessThanOrEqual(8);
  });

  it('keeps each step within the word limit', () => {
    expect(getSteps().filter((step) => countWords(step.text) > MAX_STEP_WORD_COUNT)).toEqual([]);
  });

  it('names only formulas that exist in its steps', () => {
    expect(getSteps().filter(({ formulaId }) => formulaId && !findFormula(formulaId))).toEqual([]);
  });

  it('highlights a term in each step, in a color of the static frame', () => {
    const problems = getSteps().flatMap(({ tex, diagramId }) => {
      const highlightColors = Array.from(tex.matchAll(/\\hl\{(\w+)\}/g), ([, color]) => color);
      if (highlightColors.length === 0) return `${diagramId}: the formula has no \\hl`;
      const diagramColors = new Set<unknown>(listColors(getStaticMarks(loadScene(diagramId))));
      return highlightColors
        .filter((color) => !diagramColors.has(color))
        .map((color) => `${diagramId}: nothing is drawn in ${color}`);
    });
    expect(problems).toEqual([]);
  });

  it('labels the static frame of each step', () => {
    const diagramIds = getSteps().map(({ diagramId }) => diagramId);
    expect(diagramIds.filter((id) => !getStaticMarks(loadScene(id)).some(isLabel))).toEqual([]);
  });

  it('has an animated step', () => {
    expect(getSteps().some((step) => loadScene(step.diagramId).animation)).toBe(true);
  });

  it('draws a different picture in each step', () => {
    const frames = getSteps().map((step) => getStaticMarks(loadScene(step.diagramId)));
    const repeatedSteps = getSteps().filter((_, index) =>
      frames.slice(0, index).some((frame) => isDeepStrictEqual(frame, frames[index])),
    );
    expect(repeatedSteps).toEqual([]);
  });
});

describe.each(drawingFileIds)('%s', (fileId) => {
  const listScenes = () => Object.entries(loadScenes(fileId));

  it('draws every scene with finite numbers and valid labels', () => {
    expect(
      listScenes().flatMap(([name, scene]) =>
        findSceneProblems(scene).map((problem) => `${name}: ${problem}`),
      ),
    ).toEqual([]);
  });

  it('describes every scene in a sentence without markup', () => {
    const descriptions = listScenes().map(([, scene]) => scene.description);
    expect(
      descriptions.filter(
        (text) => /[\\$^_]/.test(text) || countWords(text) < MIN_DESCRIPTION_WORD_COUNT,
      ),
    ).toEqual([]);
  });
});
