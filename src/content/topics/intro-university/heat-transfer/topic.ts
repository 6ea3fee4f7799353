import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'heat-transfer',
  title: 'Heat transfer',
  stage: 'intro-university',
  branch: 'heat-fluids',
  icon: 'flame-outline',
  summary:
    'Heat travels by conduction through matter, by convection with a moving fluid and by radiation across empty space. Each route has its own rate law.',
  keywords: [
    'heat transfer',
    'conduction',
    'convection',
    'radiation',
    'thermal conductivity',
    "Fourier's law",
    'insulation',
    'thermal resistance',
    'R-value',
    'Stefan-Boltzmann law',
    'emissivity',
    "Newton's law of cooling",
    'heat loss',
    'window',
    'wall',
  ],
  formulaIds: [
    'heat-conduction',
    'heat-conduction-between-temperatures',
    'thermal-resistance',
    'two-layer-conduction',
    'convection-rate',
    'stefan-boltzmann-law',
    'net-radiation',
    'newtons-law-of-cooling',
    'heat-carried-by-flow',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'Treat layers like resistors in series. The same heat flow crosses each one, and their thermal resistances add.',
    },
    {
      kind: 'mistake',
      text: 'Radiation needs kelvins, and each temperature is raised to the fourth power before you subtract.',
    },
    {
      kind: 'mistake',
      text: 'The two faces of a window pane are not at the indoor and outdoor air temperatures. Thin films of air take most of the drop.',
    },
    {
      kind: 'check',
      text: 'A resting person gives off about 100 W, a useful yardstick for rates of heat flow.',
    },
  ],
});
