import type { ApiAnswer } from '@direct-sales/api-client';
import { Card, Stack, Text } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useDates } from '../../../components';

export function TimelineCard({ events }: { events?: ApiAnswer<'getOrderProgress'>['timeline'] }): ReactElement | null {
  const dates = useDates();
  if (!events?.length) return null;
  return (
    <Card title="Timeline">
      <Stack gap="sm">
        {[...events].reverse().map(({ id, text, at }) => (
          <Stack key={id} gap="none">
            <Text>{text}</Text>
            <Text variant="caption" tone="secondary">
              {dates.dateTime(at)}
            </Text>
          </Stack>
        ))}
      </Stack>
    </Card>
  );
}
