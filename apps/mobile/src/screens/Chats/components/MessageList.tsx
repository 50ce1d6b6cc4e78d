import type { ChatMessage, Conversation } from '@direct-sales/contract';
import { Button, EmptyState, Icon, Inline, makeStyles, SectionHeader, Text, useTheme } from '@direct-sales/ui-kit';
import { Fragment, type ReactElement } from 'react';
import { View } from 'react-native';
import { Loaded, useDates } from '../../../components';
import { useMessages } from '../use-messages';
import { BottomScroll } from './BottomScroll';

export function MessageList({ conversation }: { conversation: Conversation }): ReactElement {
  const dates = useDates();
  const messages = useMessages(conversation);
  const dayOf = (message?: ChatMessage): string | undefined => message && dates.dayHeading(message.at);
  return (
    <Loaded read={messages}>
      {(items) => (
        <BottomScroll>
          {items.length === 0 && (
            <EmptyState icon="chat-outline" title="No messages yet" message="Say hello, or start a cart." />
          )}
          {messages.hasMore && (
            <Button variant="text" label="Earlier messages" loading={messages.fetching} onPress={messages.loadMore} />
          )}
          {items.map((message, index) => (
            <Fragment key={message.seq}>
              {dayOf(message) !== dayOf(items[index - 1]) && <SectionHeader title={dates.dayHeading(message.at)} />}
              <Bubble message={message} visitorName={conversation.visitorName} time={dates.time(message.at)} />
            </Fragment>
          ))}
        </BottomScroll>
      )}
    </Loaded>
  );
}

interface BubbleProps {
  message: ChatMessage;
  visitorName: string;
  time: string;
}

function Bubble({ message: { sender, text, cartUrl }, visitorName, time }: BubbleProps): ReactElement {
  const styles = useStyles();
  const { colors, tones } = useTheme();
  const mine = sender === 'consultant';
  const color = mine ? tones.primary.onColor : colors.text;
  return (
    <View style={[styles.bubble, mine && styles.mine]}>
      <Text selectable style={{ color }}>
        {text}
      </Text>
      <Inline gap="xs">
        {cartUrl && <Icon name="link-variant" size={14} color={color} />}
        <Text variant="caption" numberOfLines={1} style={[styles.byline, { color }]}>
          {`${time} · ${cartUrl ? 'Cart link' : mine ? 'You' : visitorName}`}
        </Text>
      </Inline>
    </View>
  );
}

const useStyles = makeStyles(({ colors, spacing, radius }) => ({
  bubble: {
    alignSelf: 'flex-start',
    maxWidth: '80%',
    marginHorizontal: spacing.md,
    marginVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  mine: { alignSelf: 'flex-end', borderColor: colors.primary, backgroundColor: colors.primary },
  byline: { flexShrink: 1, opacity: 0.85 },
}));
