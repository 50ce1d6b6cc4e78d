/** Three frames: iOS dismisses a modal without animation in its next one. */
const DISMISS_MS = 50;

/** Knows whether iOS still has a modal to dismiss. */
export class ModalTurns {
  private shown = 0;
  private freeAt = 0;

  waitMs(): number {
    return this.shown > 0 ? DISMISS_MS : Math.min(DISMISS_MS, Math.max(0, this.freeAt - Date.now()));
  }

  /** Holds the turn until the returned function is called. */
  take(): () => void {
    this.shown += 1;
    return () => {
      this.shown -= 1;
      this.freeAt = Date.now() + DISMISS_MS;
    };
  }
}
