import type { Contact } from '@direct-sales/contract';
import { Button, Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { describeDetails } from './ContactRow';

interface Props {
  twins: Contact[];
  /** The word on each one's button, such as "Use". */
  verb: string;
  onChoose: (twin: Contact) => void;
}

export function TwinsCard({ twins, verb, onChoose }: Props): ReactElement | null {
  if (twins.length === 0) return null;
  return (
    <Card flush title="Already in your contacts?">
      {twins.map((twin) => (
        <ListRow
          key={twin.id}
          icon="account-alert"
          iconTone="warning"
          title={twin.name}
          subtitle={describeDetails(twin)}
          trailing={
            <Button
              compact
              variant="outlined"
              label={verb}
              accessibilityLabel={`${verb} ${twin.name}`}
              onPress={() => onChoose(twin)}
            />
          }
        />
      ))}
    </Card>
  );
}
