import { priceField } from '@direct-sales/contract';
import { parseMoney, PLAIN_AMOUNT_NAME } from '@direct-sales/domain';
import { KeypadSheet, ListRow, TextField } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { addPlainAmount } from './cart';
import type { CartEditor } from './use-cart';

function problemWith(text: string): string | undefined {
  const cents = parseMoney(text) ?? 0;
  return cents === 0 ? 'Enter an amount above $0.00.' : priceField.safeParse(cents).error?.issues[0]?.message;
}

/** Adds a line for something that is not in her catalog. Edge to edge. */
export function PlainAmountRow({ editor: { edit } }: { editor: CartEditor }): ReactElement {
  const [name, setName] = useState<string>();

  function add(text: string): void {
    edit((cart) => addPlainAmount(cart, name?.trim() || PLAIN_AMOUNT_NAME, parseMoney(text) ?? 0));
    setName(undefined);
  }

  return (
    <>
      <ListRow icon="currency-usd" iconTone="primary" title="Add an amount" onPress={() => setName('')} />
      {name !== undefined && (
        <KeypadSheet
          visible
          title="Add an amount"
          subtitle="For something that is not in your catalog. It moves no stock."
          prefix="$"
          decimals={2}
          validate={problemWith}
          submitLabel="Add to the cart"
          onSubmit={add}
          onClose={() => setName(undefined)}
        >
          <TextField label="What it is for (optional)" maxLength={200} value={name} onChange={setName} />
        </KeypadSheet>
      )}
    </>
  );
}
