import type { CatalogItem, WholesaleCart } from '@direct-sales/contract';
import { countOf, towardTarget } from '@direct-sales/domain';
import { List, Notice } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Loaded, ProductPicker, Screen } from '../../components';
import { CartFooter } from '../../components/cart/CartFooter';
import { useAppNavigation, useOpenTab } from '../../navigation/hooks';
import { useRead } from '../../store';
import { TargetProgress } from '../Reports/components/TargetProgress';
import { AddToCartSheet } from './components/AddToCartSheet';
import { CartEntryRow } from './components/CartEntryRow';
import { CartEntrySheet } from './components/CartEntrySheet';
import { Checkout } from './components/Checkout';
import { CorporateCoupons } from './components/CorporateCoupons';
import { useCartEntries, useCartPricing, useLeftOut } from './use-cart';

export function WholesaleCartScreen(): ReactElement {
  const read = useRead('getWholesaleCart');
  return (
    <Loaded read={read} screenTitle="Wholesale cart">
      {(cart) => <Cart cart={cart} unconfirmed={read.fetching} />}
    </Loaded>
  );
}

function Cart({ cart, unconfirmed }: { cart: WholesaleCart; unconfirmed: boolean }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();
  const entries = useCartEntries(cart);
  const { leaveOut, setLeftOut } = useLeftOut(cart);
  const [step, setStep] = useState<'pick' | 'checkout'>();
  const [adding, setAdding] = useState<CatalogItem>();
  const [editingId, setEditingId] = useState<string>();
  const price = useCartPricing(cart, leaveOut);
  const totals = price();
  const editing = entries.find(({ productId }) => productId === editingId);
  const add = { icon: 'plus', label: 'Add a product', onPress: () => setStep('pick') } as const;

  return (
    <Screen
      title="Wholesale cart"
      body="plain"
      actions={[
        {
          icon: 'history',
          label: 'Past wholesale orders',
          onPress: () => openTab('Orders', { view: 'history', kind: 'wholesale' }),
        },
        add,
      ]}
      notice={
        cart.moreProducts > 0 && (
          <Notice
            banner
            message={`This order is full. More is waiting for the next one, from ${countOf(cart.moreProducts, 'product')}.`}
          />
        )
      }
      footer={
        entries.length > 0 && (
          <CartFooter
            totals={totals}
            action={{ label: 'Checkout', disabled: totals.lines.length === 0, onPress: () => setStep('checkout') }}
          />
        )
      }
    >
      <List
        items={entries}
        keyOf={(entry) => entry.productId}
        sectionOf={(entry) => (entry.custom ? 'Custom products · not on the order sheet' : 'From your company')}
        renderItem={(entry) => (
          <CartEntryRow
            entry={entry}
            leftOut={leaveOut.includes(entry.productId)}
            onPutBack={() => setLeftOut(entry.productId, false)}
            onPress={() => setEditingId(entry.productId)}
          />
        )}
        header={<TargetProgress cartCents={towardTarget(totals)} onPress={() => navigation.push('WholesaleTarget')} />}
        footer={entries.length > 0 ? <CorporateCoupons cart={cart} totals={totals} /> : null}
        empty={{
          icon: 'cart-outline',
          title: 'Nothing to order',
          message:
            'Items come here by themselves when they fall below their minimum, or when a customer waits for them.',
          action: { ...add, label: 'Add by hand' },
        }}
      />
      <ProductPicker visible={step === 'pick'} wholesale onPick={setAdding} onClose={() => setStep(undefined)} />
      {adding && <AddToCartSheet productId={adding.id} name={adding.name} onClose={() => setAdding(undefined)} />}
      {editing && (
        <CartEntrySheet
          entry={editing}
          leftOut={leaveOut.includes(editing.productId)}
          onLeftOut={(leftOut) => setLeftOut(editing.productId, leftOut)}
          onClose={() => setEditingId(undefined)}
        />
      )}
      {step === 'checkout' && (
        <Checkout {...{ cart, unconfirmed, leaveOut, price }} onClose={() => setStep(undefined)} />
      )}
    </Screen>
  );
}
