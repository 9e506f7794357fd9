import type { Unsubscribe } from '../types/tasks';

/** Returns a function that calls each of `unsubscribes` in order. */
export function combineUnsubscribes(unsubscribes: Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach((unsubscribe) => unsubscribe());
}
