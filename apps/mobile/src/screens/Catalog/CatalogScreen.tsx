import type { ReactElement } from 'react';
import { Screen } from '../../components';

export function CatalogScreen(): ReactElement {
  return <Screen title="Catalog" />;
}
