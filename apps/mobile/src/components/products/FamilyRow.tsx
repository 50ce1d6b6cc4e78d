import { formatMoney, type Product } from '@direct-sales/domain';
import { Icon, IconButton, ListRow } from '@direct-sales/ui-kit';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { ProductPicture } from './ProductPicture';
import type { Family } from './use-families';

type Props = { family: Family<unknown> } & Partial<ComponentProps<typeof ListRow>>;

/** The row that stands for a product's shades or sizes. While she is selecting, a button of its own unfolds it. */
export function FamilyRow({ family: { name, members, unfolded, toggle }, ...row }: Props): ReactElement {
  const icon = unfolded ? 'chevron-up' : 'chevron-down';
  return (
    <ListRow
      icon={icon}
      iconTone="primary"
      title={name}
      subtitle={`${members.length} shades or sizes`}
      expanded={row.selected === undefined ? unfolded : undefined}
      trailing={
        row.selected !== undefined && (
          <IconButton icon={icon} label={`${unfolded ? 'Fold' : 'Unfold'} ${name}`} onPress={toggle} />
        )
      }
      onPress={toggle}
      {...row}
    />
  );
}

type Shown = Pick<Product, 'name' | 'variant' | 'imageUrl' | 'source'>;

/** A product's title and picture, for its row. Under its family's row, it goes by its shade or size alone. */
export function productHeading(
  product: Shown,
  inFamily?: boolean,
  size = 40,
): { title: string; leading: ReactElement } {
  const picture = <ProductPicture product={product} size={size} />;
  if (!inFamily) return { title: product.name, leading: picture };
  const arrow = (
    <View style={{ width: size, alignItems: 'flex-end' }}>
      <Icon name="subdirectory-arrow-right" size={20} tone="neutral" />
    </View>
  );
  return { title: product.variant ?? product.name, leading: product.imageUrl ? picture : arrow };
}

/** `$18.00`, or `from $18.00` where they differ. Undefined if none is known. */
export function priceFrom(prices: readonly (number | null)[]): string | undefined {
  const known = prices.filter((cents) => cents !== null).sort((a, b) => a - b);
  return known[0] === undefined ? undefined : `${known[0] === known.at(-1) ? '' : 'from '}${formatMoney(known[0])}`;
}
