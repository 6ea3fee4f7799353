import { defineTopic } from '@/domain/catalog/topic';

export const topic = defineTopic({
  id: 'photons-photoelectric-effect',
  title: 'Photons and the photoelectric effect',
  stage: 'high-school',
  branch: 'modern',
  icon: 'sunny-outline',
  summary:
    'Light delivers its energy in packets, and one packet has to be enough to free one electron.',
  keywords: [
    'photon',
    'quantum',
    'Planck constant',
    'photoelectric effect',
    'work function',
    'binding energy',
    'threshold frequency',
    'cutoff wavelength',
    'stopping potential',
    'photoelectron',
    'electronvolt',
    'X-ray',
    'photon momentum',
    'Einstein',
  ],
  formulaIds: [
    'photon-energy',
    'photon-energy-wavelength',
    'photoelectric-equation',
    'photoelectric-equation-wavelength',
    'threshold-frequency',
    'stopping-potential-wavelength',
    'stopping-potential',
    'photon-momentum',
    'photon-emission-rate',
    'x-ray-cutoff-wavelength',
  ],
  tips: [
    {
      kind: 'setup',
      text: "Work in electronvolts and nanometers: a photon's energy in eV is about 1240 divided by its wavelength in nm.",
    },
    {
      kind: 'mistake',
      text: 'Brighter light frees more electrons, not faster ones. For a given metal, only a higher frequency raises their top energy.',
    },
    {
      kind: 'check',
      text: "Visible photons carry about 1.7 to 3.2 eV. If the work function is larger than the photon's energy, nothing is emitted.",
    },
  ],
});
