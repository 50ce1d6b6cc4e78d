import { KitProvider } from '@direct-sales/ui-kit';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { AppNavigation } from './navigation/AppNavigation';
import { AppBoundary } from './navigation/boundaries';
import { SessionProvider } from './store/session/SessionProvider';

export function App(): ReactElement {
  return (
    <KitProvider>
      <StatusBar style="auto" />
      <SessionProvider>
        <AppBoundary>
          <AppNavigation />
        </AppBoundary>
      </SessionProvider>
    </KitProvider>
  );
}
