const TRAILING_DIRECTION =
  /,? \(?(?:to the |due )?((?:east|west|north|south|left|right|up|down)(?:wards?)?|(?:for|back)wards?)\)?$/i;

/** Returns `east` for `5 m/s due East`. */
export function findDirection(text: string): string | undefined {
  return TRAILING_DIRECTION.exec(text)?.[1].toLowerCase();
}

export function removeDirection(text: string): string {
  return text.replace(TRAILING_DIRECTION, '');
}
