import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'rotation-torque',
  title: 'Rotation and torque',
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'cog-outline',
  summary:
    'Every law of straight-line motion has a rotational twin. Angle replaces position, torque replaces force and moment of inertia replaces mass.',
  keywords: [
    'rotation',
    'rotational kinematics',
    'angular velocity',
    'angular acceleration',
    'angular displacement',
    'radian',
    'revolutions',
    'torque',
    'moment of inertia',
    'rotational inertia',
    'rotational kinetic energy',
    'flywheel',
    'arc length',
    'shaft power',
  ],
  formulaIds: [
    'arc-length',
    'angular-acceleration',
    'angular-displacement',
    'angular-velocity-displacement',
    'tangential-acceleration',
    'torque',
    'rotational-second-law',
    'rotational-work',
    'rotational-power',
    'rotational-kinetic-energy',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Choose a positive sense of rotation, then solve the problem as you would its straight-line twin.',
    },
    {
      kind: 'mistake',
      text: 'Links such as $s = r\\theta$ and $a = r\\alpha$ hold only in radians. One revolution is $2\\pi$ radians.',
    },
    {
      kind: 'mistake',
      text: 'A moment of inertia belongs to an axis. The same rod is four times harder to spin about its end than about its center.',
    },
    {
      kind: 'check',
      text: 'For a wheel that is slowing down, angular velocity and angular acceleration must have opposite signs.',
    },
  ],
});
