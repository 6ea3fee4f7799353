import { randomUUID } from 'expo-crypto';

/** Returns a version 4 UUID for a new record. */
export function createId(): string {
  return randomUUID();
}
