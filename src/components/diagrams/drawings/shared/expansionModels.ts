/** Today's fractions of the critical density. */
const DARK_ENERGY_FRACTION = 0.7;
const MATTER_FRACTION = 0.3;

/** With dark energy, the scale factor is proportional to sinh(DARK_ENERGY_RATE · time)^(2/3). */
const DARK_ENERGY_RATE = 1.5 * Math.sqrt(DARK_ENERGY_FRACTION);
const PRESENT_SINH = Math.sqrt(DARK_ENERGY_FRACTION / MATTER_FRACTION);

/**
 * Solutions of the Friedmann equation. `age` and `time` are in Hubble times since the big bang, and
 * the scale factor is 1 at `age`.
 */
export const EXPANSION_MODELS = {
  darkEnergy: {
    age: Math.asinh(PRESENT_SINH) / DARK_ENERGY_RATE,
    getScale: (time: number) => (Math.sinh(DARK_ENERGY_RATE * time) / PRESENT_SINH) ** (2 / 3),
  },
  empty: { age: 1, getScale: (time: number) => time },
  matterOnly: { age: 2 / 3, getScale: (time: number) => (1.5 * time) ** (2 / 3) },
};
