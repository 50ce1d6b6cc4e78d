import type { Order } from '@direct-sales/domain';
import { Button, Grow, Inline } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import type { Answers } from '../use-answers';

export function AnswerButtons({ order: { id, number }, answers }: { order: Order; answers: Answers }): ReactElement {
  const shared = { compact: true, disabled: answers.busy };
  return (
    <Inline>
      <Grow>
        <Button
          {...shared}
          variant="outlined"
          label="Decline"
          accessibilityLabel={`Decline #${number}`}
          onPress={() => answers.decline([id])}
        />
      </Grow>
      <Grow>
        <Button
          {...shared}
          label="Accept"
          accessibilityLabel={`Accept #${number}`}
          onPress={() => answers.accept([id])}
        />
      </Grow>
    </Inline>
  );
}
