/** Lets the answer to a tap be drawn first. React runs a tap's effects before that, and a timer comes after. */
export function afterPaint(): Promise<void> {
  return new Promise((resume) => setTimeout(resume));
}
