import { qtyField, type CatalogItem } from '@direct-sales/contract';
import { ChoiceChips, useToast } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { ContactField, ProductPicker, UnitsSheet } from '../../../components';
import { messageOf, useWrite } from '../../../store';

export const GIVEAWAYS = [
  { value: 'gift', label: 'Door prize' },
  { value: 'sample', label: 'Sample' },
  { value: 'demo', label: 'Demo' },
] as const;

interface Props {
  partyId: string;
  /** She is choosing the item. */
  picking: boolean;
  onPicked: () => void;
}

/** Takes a door prize, a sample or a demo from stock, and ties it to the party. */
export function Giveaway({ partyId, picking, onPicked }: Props): ReactElement {
  const [product, setProduct] = useState<CatalogItem | null>(null);
  return (
    <>
      <ProductPicker visible={picking} stocked title="Prize or sample" onPick={setProduct} onClose={onPicked} />
      {product && <GiveawaySheet partyId={partyId} product={product} onClose={() => setProduct(null)} />}
    </>
  );
}

interface SheetProps {
  partyId: string;
  product: CatalogItem;
  onClose: () => void;
}

function GiveawaySheet({ partyId, product, onClose }: SheetProps): ReactElement {
  const toast = useToast();
  const move = useWrite('addStockMove');
  const [cause, setCause] = useState<(typeof GIVEAWAYS)[number]['value']>('gift');
  const [contactId, setContactId] = useState<string>();
  const [refusal, setRefusal] = useState<string | null>(null);

  function give(units: number): void {
    move.send({ body: { kind: 'adjust', productId: product.id, delta: -units, cause, partyId, contactId } }).then(
      () => {
        toast(`${units} × ${product.name} taken from stock.`);
        onClose();
      },
      (error: unknown) => setRefusal(messageOf(error)),
    );
  }

  return (
    <UnitsSheet
      title="Take from stock"
      subtitle={product.name}
      initial={1}
      rule={qtyField}
      error={refusal}
      submitting={move.busy}
      onSubmit={give}
      onClose={onClose}
    >
      <ChoiceChips label="As a" hideLabel options={GIVEAWAYS} value={cause} onChange={setCause} />
      <ContactField
        label="For"
        noneLabel="No one"
        value={contactId}
        onChange={(contact) => setContactId(contact?.id)}
      />
    </UnitsSheet>
  );
}
