import type { Attempt } from '@/domain/records/attempt';

/** Groups in order of first appearance. An attempt without a key is omitted. */
export function groupAttempts(
  attempts: readonly Attempt[],
  getKey: (attempt: Attempt) => string | null | undefined,
): [key: string, attempts: Attempt[]][] {
  const groups = new Map<string, Attempt[]>();
  for (const attempt of attempts) {
    const key = getKey(attempt);
    if (!key) continue;
    const group = groups.get(key);
    if (group) group.push(attempt);
    else groups.set(key, [attempt]);
  }
  return [...groups];
}
