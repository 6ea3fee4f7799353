import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'light',
  title: 'Light',
  stage: 'middle-school',
  branch: 'waves-light',
  icon: 'flashlight-outline',
  summary:
    'Light travels in straight lines at a huge speed, bounces off mirrors, and slows and bends in water and lenses.',
  keywords: [
    'light',
    'ray',
    'reflection',
    'mirror',
    'shadow',
    'pinhole camera',
    'speed of light',
    'color',
    'spectrum',
    'refractive index',
    'normal',
    'image',
    'magnification',
    'lens',
    'focal length',
    'diopter',
    'apparent depth',
    'lux',
  ],
  formulaIds: [
    'light-travel-time',
    'light-wave-speed',
    'law-of-reflection',
    'refractive-index',
    'apparent-depth',
    'magnification-heights',
    'pinhole-image',
    'lens-power',
    'mirror-focal-length',
    'illuminance-point-source',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Draw the normal first: a dashed line at right angles to the mirror, where the ray lands.',
    },
    {
      kind: 'mistake',
      text: 'Angles are measured from the normal, not the mirror. A ray at 30° to the mirror has an angle of incidence of 60°.',
    },
    {
      kind: 'check',
      text: 'Light is slower in glass or water than in empty space, so $n$ comes out above 1. If yours is below 1, flip the fraction.',
    },
  ],
});
