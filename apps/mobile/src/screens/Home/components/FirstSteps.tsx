import type { FirstStep } from '@direct-sales/contract';
import { Card, IconButton, ListRow, useToast } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation } from '../../../navigation/hooks';
import { useUser, useWrite } from '../../../store';

const ROWS = [
  {
    step: 'products',
    screen: 'Import',
    icon: 'tray-arrow-down',
    title: 'Bring in your spreadsheet',
    subtitle: 'A price list or your stock',
  },
  { step: 'products', screen: 'ProductEditor', icon: 'plus', title: 'Or type in a product' },
  { step: 'count', screen: 'CountMode', icon: 'counter', title: 'Count what you have' },
  { step: 'discount', screen: 'Discount', icon: 'sale', title: 'Enter your consultant discount' },
  { step: 'tax', screen: 'OrderSettings', icon: 'truck-outline', title: 'Set your shipping and sales tax' },
  { step: 'waysToPay', screen: 'WaysToPay', icon: 'qrcode', title: 'Say how customers can pay you' },
] as const;

/** What is left of setting up. A step goes when it is done, or when she dismisses it. */
export function FirstSteps({ steps }: { steps: readonly FirstStep[] }): ReactElement | null {
  const [navigation, toast] = [useAppNavigation(), useToast()];
  const { dismissedSteps } = useUser();
  const update = useWrite('updateSettings');
  // There is nothing to count until she has products.
  const rows = ROWS.filter(({ step }) => steps.includes(step) && !(step === 'count' && steps.includes('products')));

  function dismiss(step: FirstStep): void {
    const others = dismissedSteps.filter((other) => other !== step);
    const onUndo = (): void => update.run({ body: { dismissedSteps: others } });
    update.run({ body: { dismissedSteps: [...others, step] } }, () => toast('Step dismissed', { onUndo }));
  }

  if (rows.length === 0) return null;
  return (
    <Card flush title="Start here">
      {rows.map(({ step, screen, ...row }) => (
        <ListRow
          key={screen}
          {...row}
          iconTone="primary"
          trailing={
            <IconButton
              icon="close"
              tone="neutral"
              label={`Dismiss: ${row.title}`}
              disabled={update.busy}
              onPress={() => dismiss(step)}
            />
          }
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Card>
  );
}
