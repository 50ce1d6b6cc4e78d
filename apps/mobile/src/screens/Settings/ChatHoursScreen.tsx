import { Button, EmptyState, IconButton, ListRow, Notice, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Screen } from '../../components';
import { useUser, useWrite } from '../../store';
import { describeBlock, WEEK, type ChatBlock } from './chat-blocks';
import { ChatBlockSheet } from './components/ChatBlockSheet';
import { describeTimeZone } from './time-zones';

export function ChatHoursScreen(): ReactElement {
  const { chatBlocks, timeZone } = useUser();
  const toast = useToast();
  const update = useWrite('updateSettings');
  const [adding, setAdding] = useState(false);

  function remove(block: ChatBlock): void {
    const left = chatBlocks.filter((each) => each !== block);
    update.run({ body: { chatBlocks: left, was: { chatBlocks } } }, () =>
      toast('Hours removed', { onUndo: () => update.run({ body: { chatBlocks, was: { chatBlocks: left } } }) }),
    );
  }

  return (
    <Screen
      title="Chat hours"
      subtitle={describeTimeZone(timeZone)}
      body="scroll"
      footer={<Button icon="plus" label="Add hours" onPress={() => setAdding(true)} />}
    >
      {chatBlocks.length === 0 ? (
        <EmptyState
          icon="chat-outline"
          title="Always online"
          message="Add hours, and outside them chat shows as offline and takes a message."
        />
      ) : (
        <Notice banner message="At other times chat shows as offline, and visitors can leave a message." />
      )}
      {chatBlocks.map((block, index) => {
        const [title, hours] = [WEEK[block.day]?.name ?? '', describeBlock(block)];
        const button = { label: `Remove ${title}, ${hours}`, disabled: update.busy, onPress: () => remove(block) };
        return (
          <ListRow
            key={index}
            icon="clock-outline"
            title={title}
            subtitle={hours}
            trailing={<IconButton icon="trash-can-outline" tone="neutral" {...button} />}
          />
        );
      })}
      {adding && <ChatBlockSheet onClose={() => setAdding(false)} />}
    </Screen>
  );
}
