/** Planck's law per unit frequency, in units with h = k_B = 1 and without its constant factor. */
export const getPlanckRadiance = (frequency: number, temperature: number) =>
  frequency > 0 ? frequency ** 3 / Math.expm1(frequency / temperature) : 0;
