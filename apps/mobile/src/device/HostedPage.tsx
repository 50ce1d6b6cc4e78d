import { ErrorState, LoadingState, useTheme } from '@direct-sales/ui-kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WebView } from 'react-native-webview';
import { parsePageMessage } from './page-message';
import type { HostedPageProps } from './types';

function Cover({ children }: { children: ReactNode }): ReactElement {
  return <View style={[StyleSheet.absoluteFill, { backgroundColor: useTheme().colors.page }]}>{children}</View>;
}

/** Somebody else's page inside the app, such as the gateway's card form. It fills its parent. */
export function HostedPage({ url, title, onMessage }: HostedPageProps): ReactElement {
  // A new web view each time, since one whose process the phone has ended cannot be used again.
  const [attempt, setAttempt] = useState(0);
  const loadAgain = (): void => setAttempt(attempt + 1);
  return (
    <WebView
      key={attempt}
      source={{ uri: url }}
      accessibilityLabel={title}
      allowsInlineMediaPlayback
      startInLoadingState
      renderLoading={() => (
        <Cover>
          <LoadingState />
        </Cover>
      )}
      renderError={() => (
        <Cover>
          <ErrorState message="Check your connection." onRetry={loadAgain} />
        </Cover>
      )}
      onContentProcessDidTerminate={loadAgain}
      onRenderProcessGone={loadAgain}
      onMessage={({ nativeEvent }) => onMessage?.(parsePageMessage(nativeEvent.data))}
    />
  );
}
