import { groupBy } from '../group-by';
import { sumOf } from '../money';
import type { Order, OrderLine } from './model';

export interface SheetRow {
  sku: string;
  name: string;
  qty: number;
  unitCents: number;
  totalCents: number;
}

/** What goes to one address: her own, or a dropship customer's. */
export interface Shipment {
  heading: string;
  shipTo: NonNullable<OrderLine['shipTo']> | null;
  rows: SheetRow[];
}

export interface OrderSheet {
  title: string;
  shipments: Shipment[];
  couponCodes: string[];
  units: number;
  /** At list wholesale prices, before coupons, tax and shipping. */
  subtotalCents: number;
}

function rowsOf(lines: readonly OrderLine[]): SheetRow[] {
  return [...groupBy(lines, (line) => line.productId).values()].map((group) => {
    const [{ sku, name, unitCents }] = group;
    const qty = sumOf(group, (line) => line.qty);
    return { sku, name, qty, unitCents, totalCents: qty * unitCents };
  });
}

function headingOf(shipTo: Shipment['shipTo']): string {
  if (!shipTo) return 'Ship to me';
  const address = shipTo.address?.replace(/\s*\n\s*/g, ', ') ?? 'address missing';
  return `Ship to ${shipTo.name ?? 'the customer'} (order #${shipTo.orderNumber}): ${address}`;
}

/** A wholesale order as she keys it in with the company: corporate products only, a row per product and address. */
export function orderSheet(order: Order): OrderSheet {
  const lines = order.lines.filter((line) => line.source === 'corporate');
  const shipments = [...groupBy(lines, (line) => line.shipTo?.orderId ?? '').values()]
    .map((group) => {
      const shipTo = group[0].shipTo ?? null;
      return { heading: headingOf(shipTo), shipTo, rows: rowsOf(group) };
    })
    .sort((a, b) => (a.shipTo?.orderNumber ?? 0) - (b.shipTo?.orderNumber ?? 0));
  return {
    title: `Wholesale order #${order.number}`,
    shipments,
    couponCodes: order.coupons.map(({ code }) => code),
    units: sumOf(lines, (line) => line.qty),
    subtotalCents: sumOf(lines, (line) => line.qty * line.unitCents),
  };
}

/** The sheet as plain text, to paste into a message or keep beside the company's order form. */
export function orderSheetText({ title, shipments, couponCodes }: OrderSheet): string {
  const rowText = ({ qty, sku, name }: SheetRow): string => [`${qty} ×`, sku, name].filter(Boolean).join(' ');
  return [
    title,
    ...shipments.map(({ heading, rows }) => [heading, ...rows.map(rowText)].join('\n')),
    ...(couponCodes.length > 0 ? [`Coupons: ${couponCodes.join(', ')}`] : []),
  ].join('\n\n');
}
