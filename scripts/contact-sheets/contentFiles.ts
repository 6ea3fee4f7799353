// Loads content by file rather than through the generated index, so that one topic can be checked
// without evaluating the others.
import { readdirSync } from 'node:fs';
import { createRequire } from 'node:module';
import path from 'node:path';

import type { Scene, Scenes } from '@/components/diagrams/scene/scene';

import { getDrawingFileId } from '../getDrawingFileId';

const DRAWINGS_DIRECTORY = 'src/components/diagrams/drawings';
const DRAWING_FILE_SUFFIX = 'Diagrams.tsx';

const loadModule = createRequire(__filename);

const listFiles = (directory: string) =>
  readdirSync(directory, { recursive: true, encoding: 'utf8' }).map((file) =>
    path.resolve(directory, file),
  );

const topicFiles = listFiles('src/content/topics');
const drawingFilesById = new Map(
  listFiles(DRAWINGS_DIRECTORY)
    .filter((file) => file.endsWith(DRAWING_FILE_SUFFIX))
    .map((file) => [getDrawingFileId(path.basename(file, '.tsx')), file]),
);

export const drawingFileIds = Array.from(drawingFilesById.keys());

export function loadScenes(fileId: string): Scenes {
  const file = drawingFilesById.get(fileId);
  const scenes: Scenes | undefined = file && loadModule(file)[path.basename(file, '.tsx')];
  if (!scenes) throw new Error(`No file in ${DRAWINGS_DIRECTORY} exports scenes for "${fileId}"`);
  return scenes;
}

export function loadScene(diagramId: string): Scene {
  const [fileId, sceneName] = diagramId.split('/');
  const scene = loadScenes(fileId)[sceneName];
  if (!scene) throw new Error(`Unknown diagramId "${diagramId}"`);
  return scene;
}

/** Returns the export `name` of the topic's `<name>.ts`, or undefined if that file is missing. */
export function loadTopicExport<Value>(
  topicId: string,
  name: 'topic' | 'formulas' | 'lesson' | 'questions',
): Value | undefined {
  const file = topicFiles.find((candidate) =>
    candidate.endsWith(path.join(path.sep, topicId, `${name}.ts`)),
  );
  return file && loadModule(file)[name];
}
