import { useEffect, useRef, type ReactElement } from 'react';
import { parsePageMessage } from './page-message';
import type { HostedPageProps } from './types';

export function HostedPage({ url, title, onMessage }: HostedPageProps): ReactElement {
  const frame = useRef<HTMLIFrameElement>(null);

  useEffect(() => {
    function listen({ source, origin, data }: MessageEvent): void {
      const isFromPage = source === frame.current?.contentWindow && origin === new URL(url, location.href).origin;
      if (isFromPage) onMessage?.(parsePageMessage(data));
    }
    window.addEventListener('message', listen);
    return () => window.removeEventListener('message', listen);
  }, [url, onMessage]);

  return <iframe ref={frame} src={url} title={title} style={{ flex: 1, width: '100%', border: 0 }} />;
}
