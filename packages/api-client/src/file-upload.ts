import { AxiosHeaders, type AxiosAdapter } from 'axios';
import type { CallOptions, FileOnDisk } from './types';

export function isFileOnDisk(body: unknown): body is FileOnDisk {
  return typeof body === 'object' && body !== null && 'sendTo' in body;
}

/** Lets the file's own sender take the network's place for one request, so that the answer is read like any other. */
export function adapterOf(file: FileOnDisk, url: string, onProgress: CallOptions['onProgress']): AxiosAdapter {
  return async (config) => {
    const { status, headers, body } = await file.sendTo(url, {
      method: config.method === 'put' ? 'PUT' : 'POST',
      headers: config.headers.toJSON(true) as Record<string, string>,
      signal: AbortSignal.timeout(config.timeout ?? 0),
      onProgress,
    });
    const lowerCased = Object.entries(headers).map(([name, value]) => [name.toLowerCase(), value]);
    return { status, statusText: '', headers: new AxiosHeaders(Object.fromEntries(lowerCased)), data: body, config };
  };
}
