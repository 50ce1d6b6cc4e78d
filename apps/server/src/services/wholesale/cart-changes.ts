import type { CartRowChange, CheckoutInput, OrderChange, WholesaleCart } from '@direct-sales/contract';
import { cleanCouponCode, Conflict, InvalidInput, limitRefill, limitWaiting } from '@direct-sales/domain';
import { groupBy, partsOf, placeLines, setManualQty, type Order } from '@direct-sales/domain';
import type { Transaction } from '../../db/books';
import { newId } from '../../ids';
import { loadProduct } from '../catalog/product-rows';
import { assertCouponsApply, assertWithinLimit } from '../orders/pricing';
import { saveOrder } from '../orders/save-order';
import { assertTotalIs } from '../payments/paying';
import { changeShelves } from '../stock/shelves';
import { loadCart, priceCartLines } from './cart';

export async function addToCart(tx: Transaction, productId: string, qty: number): Promise<WholesaleCart> {
  const product = await loadProduct(tx, productId);
  const parts = partsOf({ productId, components: product.components });
  await changeShelves(
    tx,
    parts.map((part) => part.productId),
    (shelves) => {
      for (const part of parts) {
        const shelf = shelves.of(part.productId);
        setManualQty(shelf, shelf.stock.manualQty + part.qty * qty);
      }
    },
    { products: new Map([[productId, product]]) },
  );
  return loadCart(tx);
}

export async function changeCartRow(tx: Transaction, productId: string, change: CartRowChange): Promise<WholesaleCart> {
  await changeShelves(tx, [productId], (shelves) => {
    const shelf = shelves.of(productId);
    if (change.manualQty !== undefined) setManualQty(shelf, change.manualQty);
    if (change.waiting !== undefined) limitWaiting(shelf, change.waiting);
    if (change.refillQty !== undefined) limitRefill(shelf, change.refillQty);
  });
  return loadCart(tx);
}

/** Sets the cart's coupons, shipping, tax and note. A coupon that is new to it must apply. */
export async function changeCart(tx: Transaction, change: OrderChange): Promise<WholesaleCart> {
  if (change.lines) throw new InvalidInput('lines', 'The wholesale cart’s lines are changed one product at a time.');
  const before = tx.account.cart;
  const { shippingRateCents = before.shippingRateCents, taxPercent = before.taxPercent, note = before.note } = change;
  const { taxCents = change.taxPercent === undefined ? before.taxCents : null } = change;
  const couponCodes = [...new Set(change.couponCodes?.map(cleanCouponCode) ?? before.couponCodes)];
  const known = change.couponCodes ? (await loadCart(tx)).couponProblems : null;
  await tx.updateAccount({
    cart: {
      id: before.id,
      couponCodes,
      shippingRateCents: shippingRateCents ?? undefined,
      taxPercent: taxPercent ?? undefined,
      taxCents: taxCents ?? undefined,
      note,
    },
  });
  const cart = await loadCart(tx);
  if (known) assertCouponsApply(cart.couponProblems.filter((problem) => !known.includes(problem)));
  return cart;
}

/** Places the cart as an order under the cart's id, and starts a new cart with whatever she left out. */
export async function checkOut(tx: Transaction, { leaveOut, expectedTotalCents }: CheckoutInput): Promise<Order> {
  const left = new Set(leaveOut);
  const lines = (await loadCart(tx)).lines.filter((line) => !left.has(line.productId));
  if (lines.length === 0) throw new Conflict('emptyCart', 'There is nothing in the wholesale cart to order.');
  const { order } = await priceCartLines(
    tx,
    lines.map((line) => ({ ...line, id: newId() })),
  );
  assertWithinLimit(order.totalCents);
  assertTotalIs(expectedTotalCents ?? order.totalCents, order);

  const byProduct = groupBy(order.lines, (line) => line.productId);
  await changeShelves(tx, byProduct.keys(), (shelves) =>
    byProduct.forEach((own, productId) => placeLines(shelves.of(productId), own)),
  );
  await tx.updateAccount({ cart: { id: newId(), couponCodes: [] } });
  const placed: Order = { ...order, number: tx.nextOrderNumber(), status: 'awaitingPayment' };
  return saveOrder(tx, null, placed, 'Order placed');
}
