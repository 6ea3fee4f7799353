import type { Scene } from '@/components/diagrams/scene/scene';
import type { Lesson } from '@/domain/catalog/lesson';

import { loadScene, loadScenes, loadTopicExport } from './contentFiles';

export type SheetEntry = { title: string; diagramId: string; scene: Scene; tex?: string };

/** The steps of the lesson `fileId`, if there is one, and then the drawing file's other scenes. */
export function loadSheetEntries(fileId: string): SheetEntry[] {
  const steps = loadTopicExport<Lesson>(fileId, 'lesson')?.steps ?? [];
  const stepEntries = steps.map(({ title, diagramId, tex }, index) => ({
    title: `${index + 1}. ${title}`,
    diagramId,
    scene: loadScene(diagramId),
    tex,
  }));
  const otherEntries = Object.entries(loadScenes(fileId))
    .map(([name, scene]) => ({ title: name, diagramId: `${fileId}/${name}`, scene }))
    .filter(({ diagramId }) => !steps.some((step) => step.diagramId === diagramId));
  return [...stepEntries, ...otherEntries];
}
