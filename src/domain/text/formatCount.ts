/** Prints `count` with a regular English noun: "1 day", "2 days". */
export function formatCount(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? '' : 's'}`;
}
