import { diagramLoaders } from './generated/diagramLoaders';
import type { Scene, Scenes } from './scene/scene';

/** `diagramId` is `<drawing file id>/<scene name>`. Only that drawing file is evaluated. */
export function findScene(diagramId: string): Scene | undefined {
  const loaders: Partial<Record<string, () => Scenes>> = diagramLoaders;
  const [fileId, sceneName] = diagramId.split('/');
  return loaders[fileId]?.()[sceneName];
}
