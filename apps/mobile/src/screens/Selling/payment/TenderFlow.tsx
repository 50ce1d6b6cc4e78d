import { requiredText, type SavedCard } from '@direct-sales/contract';
import { formatMoney, type PaymentMethod } from '@direct-sales/domain';
import { Button, Sheet } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { FormText, useAppForm } from '../../../components';
import { CardLabelSheet } from '../cards/CardLabelSheet';
import { GatewayPage } from '../cards/GatewayPage';
import { AmountSheet } from './AmountSheet';
import type { Tendered } from './use-payments';

export interface Tender {
  method: PaymentMethod;
  card?: SavedCard;
}

interface Props {
  tender: Tender;
  leftCents: number;
  shares: number;
  /** Whose saved cards a new one can join. */
  cardHolder: string | null;
  /** Null where there is no gateway, and one of her own cards is only a label. */
  cardPageUrl: string | null;
  onTake: (tendered: Tendered) => void;
  onClose: () => void;
}

/** Asks for what one tender needs: its amount and, for a new card, the card. */
export function TenderFlow({ tender, cardPageUrl, onTake, onClose, ...amount }: Props): ReactElement {
  const [card, setCard] = useState(tender.card);
  const [awaitingCard, setAwaitingCard] = useState<Tendered>();
  const { method } = tender;
  const isNewCard = method === 'card' && !card;

  function take(tendered: Tendered): void {
    onClose();
    onTake(tendered);
  }

  if (method === 'company') return <CompanySheet amountCents={amount.leftCents} onTake={take} onClose={onClose} />;
  if (isNewCard && !cardPageUrl) return <CardLabelSheet onSaved={setCard} onClose={onClose} />;
  if (awaitingCard && cardPageUrl) {
    return (
      <GatewayPage
        title={`Charge ${formatMoney(awaitingCard.input.amountCents)}`}
        url={cardPageUrl}
        onCard={(cardToken) => take({ ...awaitingCard, input: { ...awaitingCard.input, cardToken } })}
        onClose={onClose}
      />
    );
  }
  return <AmountSheet {...amount} {...{ method, card, onClose }} onSubmit={isNewCard ? setAwaitingCard : take} />;
}

const companySchema = z.object({ confirmationNumber: requiredText(80, 'Enter the company’s confirmation number.') });

function CompanySheet({
  amountCents,
  onTake,
  onClose,
}: Pick<Props, 'onTake' | 'onClose'> & { amountCents: number }): ReactElement {
  const form = useAppForm({
    schema: companySchema,
    defaultValues: { confirmationNumber: '' },
    onSubmit: (typed) => onTake({ input: { method: 'company', amountCents, ...typed } }),
  });
  return (
    <Sheet
      visible
      title="Charged by the company"
      subtitle="The company has the order and takes the money, so these items skip your wholesale cart."
      onClose={form.guarded(onClose)}
    >
      <FormText
        form={form}
        name="confirmationNumber"
        label="Confirmation number"
        kind="code"
        autoFocus
        onSubmit={form.submit}
      />
      <Button label={`Record ${formatMoney(amountCents)}`} onPress={form.submit} />
    </Sheet>
  );
}
