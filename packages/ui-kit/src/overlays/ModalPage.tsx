import type { ReactNode } from 'react';

import { Page, type PageProps } from '../page/Page';
import { HostLayer } from './HostLayer';

interface ModalPageProps extends PageProps {
  visible: boolean;
  title: string;
  onClose: () => void;
}

/** A full-screen `Page` over the app, for pickers. Its body is `plain` unless told otherwise. */
export function ModalPage({ visible, ...page }: ModalPageProps): ReactNode {
  if (!visible) return null;
  return (
    <HostLayer label={page.title} onClose={page.onClose}>
      <Page body="plain" {...page} />
    </HostLayer>
  );
}
