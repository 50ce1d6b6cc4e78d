import type { MerchantState } from '@direct-sales/contract';
import type { MerchantStatus } from '@direct-sales/domain';
import { Button, StatusCard, type Tone } from '@direct-sales/ui-kit';
import { useState, type ReactElement } from 'react';
import { Linking } from 'react-native';
import { Loaded, Screen } from '../../components';
import { markStale, useAppDispatch, useRead, useShowError, useWrite } from '../../store';
import { GatewayPage } from './cards/GatewayPage';
import { OwnCards } from './cards/OwnCards';

const ASK_AGAIN_MS = 2000;

const TITLE = 'Merchant account';

interface Standing {
  status: string;
  tone: Tone;
  text: string;
  /** The button that opens the gateway's application. */
  apply?: string;
}

const STANDINGS: Record<MerchantStatus, Standing> = {
  none: {
    status: 'Not applied',
    tone: 'neutral',
    text: 'Apply to take cards and pay later. The card processor asks its questions on its own page.',
    apply: 'Apply for a merchant account',
  },
  pending: {
    status: 'Pending',
    tone: 'warning',
    text: 'Your application is with the card processor. Cards and pay later switch on once it is approved.',
    apply: 'Continue the application',
  },
  active: { status: 'Active', tone: 'success', text: 'You can take cards and pay later.' },
  rejected: {
    status: 'Rejected',
    tone: 'danger',
    text: 'The card processor turned the application down.',
    apply: 'Apply again',
  },
};

const NO_GATEWAY: Standing = {
  status: 'Not connected',
  tone: 'neutral',
  text: 'No card processor is connected to this server. Whoever runs it can connect one.',
};

export function MerchantScreen(): ReactElement {
  const merchant = useRead(
    'getMerchant',
    {},
    { pollMs: ASK_AGAIN_MS, pollWhile: ({ status }) => status === 'pending' },
  );
  return (
    <Loaded read={merchant} screenTitle={TITLE}>
      {(data) => <Merchant merchant={data} />}
    </Loaded>
  );
}

function Merchant({ merchant }: { merchant: MerchantState }): ReactElement {
  const dispatch = useAppDispatch();
  const showError = useShowError();
  const application = useWrite('applyForMerchant');
  const [page, setPage] = useState<{ title: string; url: string }>();
  const { status, tone, text, apply } = merchant.gatewayConnected ? STANDINGS[merchant.status] : NO_GATEWAY;
  const { testPaymentsUrl } = merchant;
  const start = (): void =>
    application.run({}, ({ url, inBrowser }) =>
      inBrowser ? void Linking.openURL(url).catch(showError) : setPage({ title: 'Application', url }),
    );

  function closePage(): void {
    setPage(undefined);
    dispatch(markStale());
  }

  return (
    <Screen title={TITLE} footer={apply && <Button label={apply} loading={application.busy} onPress={start} />}>
      <StatusCard
        title="Card payments"
        {...{ status, tone }}
        lines={[text, 'Cash, checks and other outside payments need no merchant account.']}
      />
      {testPaymentsUrl && merchant.status === 'active' && (
        <Button
          label="Settle test payments"
          icon="flask-outline"
          variant="outlined"
          onPress={() => setPage({ title: 'Test payments', url: testPaymentsUrl })}
        />
      )}
      <OwnCards cardPageUrl={merchant.cardPageUrl} />
      {page && <GatewayPage {...page} onClose={closePage} />}
    </Screen>
  );
}
