import type { Person } from '@direct-sales/domain';
import { Button, Card, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { describeDetails } from './ContactRow';

interface Props<Twin> {
  twins: Twin[];
  /** The word on each one's button, such as "Use". */
  verb: string;
  onChoose: (twin: Twin) => void;
}

export function TwinsCard<Twin extends Person>({ twins, verb, onChoose }: Props<Twin>): ReactElement | null {
  if (twins.length === 0) return null;
  return (
    <Card flush title="Already in your contacts?">
      {twins.map((twin, index) => (
        <ListRow
          key={index}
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
