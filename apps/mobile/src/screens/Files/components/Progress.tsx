import { ProgressBar, Stack, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';

export function Progress({ label, value }: { label: string; value: number }): ReactElement {
  return (
    <Stack gap="sm">
      <Text tone="secondary">{label}</Text>
      <ProgressBar label={label} value={value} />
    </Stack>
  );
}
