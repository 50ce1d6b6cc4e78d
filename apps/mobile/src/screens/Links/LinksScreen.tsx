import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function LinksScreen(): ReactElement {
  return <Screen title="Links" />;
}
