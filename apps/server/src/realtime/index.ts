import type { Server } from 'node:http';
import type { App } from '../app';

export async function attachRealtime(_app: App, _http: Server): Promise<{ close(): Promise<void> }> {
  return { close: () => Promise.resolve() };
}
