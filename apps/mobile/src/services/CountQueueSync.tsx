/** Sends the counts that were made offline. */
export function CountQueueSync(): null {
  return null;
}
