import type { Invoice } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { useConfirm, type ButtonProps, type MenuAction } from '@direct-sales/ui-kit';
import { useAppNavigation } from '../../navigation/hooks';
import { useWrite } from '../../store';
import { useShowInvoice } from './use-show-invoice';

/** What an invoice's status lets her do: the main button, and the rest for the ⋮ menu. */
export function useInvoiceActions(invoice: Invoice): { main?: ButtonProps; menu: MenuAction[] } {
  const { id, orderId, status, paidCents } = invoice;
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const show = useShowInvoice();
  const sending = useWrite('sendInvoice');
  const voiding = useWrite('voidInvoice');

  async function askToVoid(): Promise<void> {
    const refund = paidCents > 0 ? ` The ${formatMoney(paidCents)} that was paid is to be refunded.` : '';
    const message = `Its order is cancelled and reminders stop.${refund} This cannot be undone.`;
    const sure = await confirm({ title: 'Void this invoice?', message, confirmLabel: 'Void', destructive: true });
    if (sure) voiding.run({ params: { id } }, show);
  }

  const pay: MenuAction = {
    icon: 'cash',
    label: 'Take payment',
    onPress: () => navigation.navigate('Payment', { orderId }),
  };
  const order: MenuAction = {
    icon: 'clipboard-text-outline',
    label: 'Open the order',
    onPress: () => navigation.navigate('OrderDetail', { orderId }),
  };
  const voidIt: MenuAction = { icon: 'cancel', label: 'Void invoice', destructive: true, onPress: askToVoid };

  if (status === 'void') return { main: order, menu: [order] };
  if (status === 'paid') return { main: order, menu: [voidIt] };
  if (status !== 'draft') return { main: pay, menu: [order, voidIt] };
  return {
    main: { label: 'Send invoice', loading: sending.busy, onPress: () => sending.run({ params: { id } }, show) },
    menu: [pay, order, voidIt],
  };
}
