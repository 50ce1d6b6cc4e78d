/** The camera reports each code in view many times a second. One counts again only after this long out of view. */
const OUT_OF_VIEW_MS = 1200;

/** What a camera that has just started gets to find its focus. */
const FOCUS_MS = 1500;

/** Tells a new scan from a code that has stayed in view, also across a pause in which the camera was off. */
export class CodesInView {
  private readonly lastSeen = new Map<string, number>();

  /** Notes a sighting, and says whether it is a new scan. */
  see(code: string): boolean {
    const isNew = !this.isInView(code);
    this.lastSeen.set(code, Date.now());
    return isNew;
  }

  /** Time with the camera off is not time out of view. */
  pause(): void {
    for (const code of this.lastSeen.keys()) if (this.isInView(code)) this.lastSeen.set(code, Infinity);
  }

  resume(): void {
    for (const [code, at] of this.lastSeen) if (at === Infinity) this.lastSeen.set(code, Date.now() + FOCUS_MS);
  }

  private isInView(code: string): boolean {
    return Date.now() - (this.lastSeen.get(code) ?? -Infinity) <= OUT_OF_VIEW_MS;
  }
}
