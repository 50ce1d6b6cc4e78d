import { Button } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';

export function ExportFirstButton(): ReactElement {
  const navigation = useAppNavigation();
  return (
    <Button
      variant="outlined"
      icon="tray-arrow-up"
      label="Export my books first"
      onPress={() => navigation.navigate('Export')}
    />
  );
}
