/** Holds the socket for chat and notifications. */
export function LiveConnection(): null {
  return null;
}
