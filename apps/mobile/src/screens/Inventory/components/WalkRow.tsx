import type { InventoryItem } from '@direct-sales/contract';
import { expectedCount } from '@direct-sales/domain';
import { IconButton, ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { ProductPicture } from '../../../components';
import { useAppDispatch } from '../../../store';
import { walkEntriesRemoved, type WalkEntry } from '../../../store/counts/slice';
import { signed } from '../wording';

interface Props {
  item: InventoryItem;
  entry: WalkEntry | undefined;
  onPress: () => void;
  /** She has just what the books expect. */
  onMatch: (expected: number) => void;
}

export function WalkRow({ item, entry, onPress, onMatch }: Props): ReactElement {
  const expected = expectedCount(item);
  if (entry) return <EntryRow entry={entry} onPress={onPress} />;
  const { name, sku, setAside, handedOver } = item;
  const notes = [
    sku,
    `${expected} expected`,
    setAside > 0 && `leave out ${setAside}`,
    handedOver > 0 && `count in ${handedOver}`,
  ];
  return (
    <ListRow
      leading={<ProductPicture product={item} size={36} />}
      title={name}
      subtitle={notes.filter(Boolean).join(' · ')}
      onPress={onPress}
      trailing={<IconButton icon="check-circle-outline" label={`${name} matches`} onPress={() => onMatch(expected)} />}
    />
  );
}

export function EntryRow({ entry, onPress }: { entry: WalkEntry; onPress?: () => void }): ReactElement {
  const dispatch = useAppDispatch();
  const { productId, name, counted, expected } = entry;
  const matches = counted === expected;
  const tone = matches ? 'success' : 'warning';
  return (
    <ListRow
      icon={matches ? 'check-bold' : 'not-equal-variant'}
      iconTone={tone}
      title={name}
      subtitle={`${expected} expected`}
      figure={counted}
      caption={matches ? 'matches' : signed(counted - expected)}
      captionTone={tone}
      onPress={onPress}
      trailing={
        <IconButton
          icon="undo"
          tone="neutral"
          label={`Clear ${name}`}
          onPress={() => dispatch(walkEntriesRemoved([productId]))}
        />
      }
    />
  );
}
