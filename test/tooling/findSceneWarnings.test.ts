import { findSceneWarnings } from '../../scripts/contact-sheets/findSceneWarnings';
import { kitScenes } from '../fixtures/kitScenes';

describe('findSceneWarnings', () => {
  it.each([
    ['crossedLabel', 'label "mg" is crossed by outline stroke'],
    ['overlappingLabels', 'label "Weight" overlaps label "N"'],
    ['movingDot', 'foreground shape leaves the canvas'],
  ] as const)('warns once about %s', (name, expectedWarning) => {
    expect(findSceneWarnings(kitScenes[name])).toEqual([expect.stringContaining(expectedWarning)]);
  });

  it('accepts a stroke that passes behind a backdrop', () => {
    expect(findSceneWarnings(kitScenes.labelOnBackdrop)).toEqual([]);
  });
});
