import type { ReactElement } from 'react';
import { WebView } from 'react-native-webview';
import { parsePageMessage } from './page-message';
import type { HostedPageProps } from './types';

/** Somebody else's page inside the app, such as the gateway's card form. It fills its parent. */
export function HostedPage({ url, title, onMessage }: HostedPageProps): ReactElement {
  return (
    <WebView
      source={{ uri: url }}
      accessibilityLabel={title}
      startInLoadingState
      allowsInlineMediaPlayback
      onMessage={({ nativeEvent }) => onMessage?.(parsePageMessage(nativeEvent.data))}
    />
  );
}
