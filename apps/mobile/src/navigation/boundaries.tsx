import { EmptyState, Page, type EmptyStateProps } from '@direct-sales/ui-kit';
import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { useAppNavigation } from './hooks';

function Failure(
  props: FallbackProps & Pick<EmptyStateProps, 'secondaryAction'> & { covered?: boolean },
): ReactElement {
  return (
    <Page covered={props.covered}>
      <EmptyState
        icon="alert-circle-outline"
        tone="danger"
        title="Something went wrong"
        message="The app could not show this. Your drafts and counts are still on this phone."
        action={{ label: 'Try again', onPress: props.resetErrorBoundary }}
        secondaryAction={props.secondaryAction}
      />
    </Page>
  );
}

function ScreenFailure(props: FallbackProps): ReactElement {
  const navigation = useAppNavigation();
  const focused = useIsFocused();
  const back = navigation.canGoBack() ? { label: 'Go back', onPress: navigation.goBack } : undefined;
  return <Failure {...props} covered={!focused} secondaryAction={back} />;
}

/** A navigator's `screenLayout`. A screen that fails to draw takes no other down with it. */
export function screenLayout({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={ScreenFailure}>{children}</ErrorBoundary>;
}

/** Catches what fails outside any screen. It goes inside the session, so that she stays signed in. */
export function AppBoundary({ children }: { children: ReactNode }): ReactElement {
  return <ErrorBoundary FallbackComponent={Failure}>{children}</ErrorBoundary>;
}
