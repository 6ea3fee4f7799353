import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'orbits-keplers-laws',
  title: "Orbits and Kepler's laws",
  stage: 'intro-university',
  branch: 'mechanics',
  icon: 'planet-outline',
  summary:
    'Bound orbits are ellipses with the central body at one focus. The semi-major axis alone fixes the period and the energy, while the eccentricity sets the shape.',
  keywords: [
    "Kepler's laws",
    "Kepler's third law",
    'orbit',
    'ellipse',
    'semi-major axis',
    'eccentricity',
    'orbital period',
    'perihelion',
    'aphelion',
    'perigee',
    'apogee',
    'vis-viva',
    'orbital energy',
    'geostationary',
    'Hohmann transfer',
    'synodic period',
    'comet',
  ],
  formulaIds: [
    'keplers-third-law',
    'keplers-third-law-ratio',
    'orbital-energy',
    'gravitational-energy-conservation',
    'vis-viva',
    'periapsis-distance',
    'apoapsis-distance',
    'semi-major-axis',
    'apsis-speeds',
    'synodic-period',
  ],
  tips: [
    {
      kind: 'setup',
      text: 'For two bodies that orbit the same mass, use the ratio form of the third law. You need neither $G$ nor the central mass.',
    },
    {
      kind: 'mistake',
      text: "The mass in Kepler's third law is that of the central body, not the satellite.",
    },
    {
      kind: 'mistake',
      text: "Perigee and apogee are often quoted as altitudes. Add Earth's radius to each before finding the semi-major axis.",
    },
    {
      kind: 'check',
      text: 'Around the Sun, the period in years squared equals the semi-major axis in astronomical units cubed.',
    },
  ],
});
