export function defaultServerUrl(): string {
  return window.location.origin;
}
