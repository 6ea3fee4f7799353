/** `speedRatio` is v/c, with a magnitude below 1. */
export function getLorentzFactor(speedRatio: number): number {
  return 1 / Math.sqrt(1 - speedRatio ** 2);
}
