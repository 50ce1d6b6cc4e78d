import type { CatalogItem } from '@direct-sales/contract';
import { countOf, MAX_QTY, sumOf, type Component } from '@direct-sales/domain';
import { Button, Card, FieldMessage, ListRow, Stack, Stepper, Text } from '@direct-sales/ui-kit';
import { useState, type ReactElement, type ReactNode } from 'react';
import type { FieldValues, Path } from 'react-hook-form';
import { usePages } from '../../store';
import { useFormField, type AppForm } from '../form/use-app-form';
import { UnitsSheet } from '../UnitsSheet';
import { availability } from './availability';
import { ProductPicker } from './ProductPicker';

interface Props<Input extends FieldValues> {
  form: AppForm<Input>;
  name: Path<Input>;
  title: string;
  /** Shown until there is an item. */
  hint?: string;
  /** They leave her shelf, so each row says how many she has. */
  leaving?: boolean;
  /** Under the rows, once all their products are known. */
  summary?: (lines: (Component & { product: CatalogItem })[]) => ReactNode;
}

/** A form's list of stocked products, each with its quantity. */
export function GoodsField<Input extends FieldValues>({
  form,
  name,
  title,
  hint,
  leaving,
  summary,
}: Props<Input>): ReactElement {
  const { value, onChange, error } = useFormField(form, name);
  const lines: Component[] = value ?? [];
  const [picking, setPicking] = useState(false);
  const [typingFor, setTypingFor] = useState<Component>();
  const [picked, setPicked] = useState<Record<string, CatalogItem>>({});
  const ids = lines.flatMap(({ productId }) => (picked[productId] ? [] : productId)).join(',');
  const saved = usePages('listProducts', ids ? { query: { ids } } : null).data;
  const productOf = (id: string): CatalogItem | undefined => picked[id] ?? saved?.find((product) => product.id === id);
  const qtyOf = (id: string): number => lines.find(({ productId }) => productId === id)?.qty ?? 0;
  const known = lines.flatMap((line) => {
    const product = productOf(line.productId);
    return product ? { ...line, product } : [];
  });

  function setQty(productId: string, qty: number): void {
    const listed = qtyOf(productId) > 0 ? lines : [...lines, { productId, qty }];
    onChange(
      listed.map((line) => (line.productId === productId ? { productId, qty } : line)).filter((line) => line.qty > 0),
    );
  }

  const below =
    lines.length === 0
      ? hint && !error && <Text tone="secondary">{hint}</Text>
      : known.length === lines.length && summary?.(known);
  return (
    <Card flush title={title} action={{ icon: 'plus', label: 'Add items', onPress: () => setPicking(true) }}>
      {lines.map((line) => {
        const product = productOf(line.productId);
        const label = product?.name ?? '…';
        const change = (qty: number): void => setQty(line.productId, qty);
        return (
          <ListRow
            key={line.productId}
            title={label}
            trailing={
              <Stepper
                label={label}
                value={line.qty}
                min={1}
                max={MAX_QTY}
                onChange={change}
                onRemove={() => change(0)}
                onPressValue={() => setTypingFor(line)}
              />
            }
          >
            {leaving && product && (
              <Text variant="caption" tone={product.available < line.qty ? 'warning' : 'secondary'}>
                {availability(product)}
              </Text>
            )}
          </ListRow>
        );
      })}
      {below || error ? (
        <Stack padding="md" gap="xs">
          {below}
          <FieldMessage error={error} />
        </Stack>
      ) : null}
      <ProductPicker
        visible={picking}
        title={title}
        stocked
        qtyOf={qtyOf}
        onChangeQty={(product, qty) => {
          setPicked({ ...picked, [product.id]: product });
          setQty(product.id, qty);
        }}
        onClose={() => setPicking(false)}
        footer={
          <Button
            label={`Done · ${countOf(
              sumOf(lines, ({ qty }) => qty),
              'unit',
            )}`}
            onPress={() => setPicking(false)}
          />
        }
      />
      {typingFor && (
        <UnitsSheet
          title="Quantity"
          subtitle={productOf(typingFor.productId)?.name}
          initial={typingFor.qty}
          submitLabel="Done"
          onSubmit={(qty) => {
            setQty(typingFor.productId, qty);
            setTypingFor(undefined);
          }}
          onClose={() => setTypingFor(undefined)}
        />
      )}
    </Card>
  );
}
