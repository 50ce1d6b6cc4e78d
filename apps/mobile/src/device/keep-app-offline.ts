/** A phone has the app's files already. */
export function keepAppOffline(): void {}
