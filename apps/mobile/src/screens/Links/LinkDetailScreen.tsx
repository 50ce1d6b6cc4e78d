import type { Link } from '@direct-sales/contract';
import { formatMoney } from '@direct-sales/domain';
import { Card, Notice, StatusCard, useConfirm, ValueRow, type MenuAction } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { Loaded, Screen } from '../../components';
import { LinesCard } from '../../components/links/LinesCard';
import { ShareCard } from '../../components/links/ShareCard';
import { useAppNavigation } from '../../navigation/hooks';
import type { ScreenProps } from '../../navigation/types';
import { useRead, useUser, useWrite } from '../../store';
import { closedLabel, linkName } from './link-name';
import { useShowLink } from './use-show-link';

export function LinkDetailScreen({ route }: ScreenProps<'LinkDetail'>): ReactElement {
  const link = useRead('getLink', { params: { id: route.params.linkId } });
  return (
    <Loaded read={link} screenTitle="Link">
      {(data) => <LinkDetail link={data} />}
    </Loaded>
  );
}

function useLinkActions({ id, active }: Link): Record<'toggle' | 'remove', MenuAction> {
  const navigation = useAppNavigation();
  const confirm = useConfirm();
  const show = useShowLink();
  const update = useWrite('updateLink');
  const remove = useWrite('deleteLink');

  async function askToDelete(): Promise<void> {
    const message = 'It stops working, and its figures are lost. The orders that came from it stay.';
    const sure = await confirm({ title: 'Delete this link?', message, confirmLabel: 'Delete', destructive: true });
    if (sure) remove.run({ params: { id } }, () => navigation.goBack());
  }

  return {
    toggle: {
      icon: active ? 'link-variant-off' : 'link-variant',
      label: active ? 'Switch off' : 'Switch on',
      onPress: () => update.run({ params: { id }, body: { active: !active } }, show),
    },
    remove: { icon: 'delete-outline', label: 'Delete link', destructive: true, onPress: askToDelete },
  };
}

function LinkDetail({ link }: { link: Link }): ReactElement {
  const { id, active, partyCalledOff, cartLines, couponCodes } = link;
  const closed = closedLabel(link);
  const navigation = useAppNavigation();
  const { displayName } = useUser();
  const { toggle, remove } = useLinkActions(link);
  const edit = () => navigation.navigate('LinkEditor', { linkId: id });

  return (
    <Screen title="Link" actions={[{ icon: 'pencil-outline', label: 'Edit', onPress: edit }]} menu={[toggle, remove]}>
      <StatusCard
        title={linkName(link)}
        status={closed ?? 'On'}
        tone={closed ? 'neutral' : 'success'}
        lines={[
          `Cart total ${formatMoney(link.totalCents)}`,
          link.fixed ? 'Fixed cart' : 'Customers can change quantities',
          couponCodes.length > 0 && `With ${couponCodes.join(', ')}`,
        ]}
      />
      {link.couponProblems.length > 0 && <Notice tone="warning" message={link.couponProblems.join(' ')} />}
      {!closed && <ShareCard link={link} subject={`${link.title ?? 'Your cart'}, from ${displayName}`} />}
      {!active && <Notice message="Visitors are told that this link is no longer in use." action={toggle} />}
      {active && partyCalledOff && (
        <Notice message="Visitors are told that its party was called off. To go on using it, edit the link and choose another party or none." />
      )}
      <Card>
        <ValueRow label="Clicks" value={link.clicks} />
        <ValueRow label="Unique clicks" value={link.uniqueClicks} />
        <ValueRow label="Sales" value={link.salesCount} />
        <ValueRow strong label="Revenue" caption="Without tax or shipping" value={formatMoney(link.revenueCents)} />
      </Card>
      {cartLines.length > 0 ? (
        <LinesCard lines={cartLines} />
      ) : (
        <Notice tone="warning" message="Nothing in this cart is sold any more. Edit the link to add products." />
      )}
    </Screen>
  );
}
