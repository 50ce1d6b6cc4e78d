import { LoadingState } from '@direct-sales/ui-kit';
import type { ReactElement, ReactNode } from 'react';
import { useIsOffline, type Read } from '../store';
import { ReadFailure, StaleNotice } from './ReadProblem';
import { Screen, ScreenNotice } from './Screen';

interface LoadedProps<Data> {
  read: Read<Data>;
  /** Given, the waiting and failed states are whole screens of this title, and `children` draws its own `Screen`. */
  screenTitle?: string;
  children: (data: Data) => ReactNode;
}

/** Shows one record, or its loading, error or offline state. */
export function Loaded<Data>({ read, screenTitle, children }: LoadedProps<Data>): ReactElement {
  const offline = useIsOffline();
  if (read.data === undefined) {
    const state = read.error || offline ? <ReadFailure read={read} /> : <LoadingState />;
    return screenTitle === undefined ? state : <Screen title={screenTitle}>{state}</Screen>;
  }
  const notice = <StaleNotice read={read} />;
  if (screenTitle !== undefined) return <ScreenNotice value={notice}>{children(read.data)}</ScreenNotice>;
  return (
    <>
      {notice}
      {children(read.data)}
    </>
  );
}
