/** The ticks of a time axis in units of the time constant. */
export const TIME_CONSTANT_TICKS = [
  [1, '$\\tau$'],
  [2, '$2\\tau$'],
  [3, '$3\\tau$'],
] as const;
