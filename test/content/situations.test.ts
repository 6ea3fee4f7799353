import { equationSets } from '@/content/equationSetCatalog';

import { loadScene } from '../../scripts/contact-sheets/contentFiles';
import { findSceneProblems } from './findSceneProblems';

it.each(equationSets.map(({ id, diagramId }) => [id, diagramId]))(
  '%s has a drawing with finite geometry and labels that typeset',
  (_id, diagramId) => {
    expect(findSceneProblems(loadScene(diagramId))).toEqual([]);
  },
);
