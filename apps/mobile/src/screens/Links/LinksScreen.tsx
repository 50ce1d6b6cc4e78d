import type { Link } from '@direct-sales/contract';
import { countOf, formatMoney } from '@direct-sales/domain';
import { ListRow } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { PagedList, Screen } from '../../components';
import type { ScreenProps } from '../../navigation/types';
import { usePages } from '../../store';
import { closedLabel, linkName } from './link-name';
import { useShowLink } from './use-show-link';

export function LinksScreen({ navigation }: ScreenProps<'Links'>): ReactElement {
  const links = usePages('listLinks', {});
  const show = useShowLink();
  const add = { icon: 'plus', label: 'New link', onPress: () => navigation.navigate('LinkEditor') } as const;

  function open(link: Link): void {
    show(link);
    navigation.navigate('LinkDetail', { linkId: link.id });
  }

  return (
    <Screen title="Links" body="plain" actions={[add]}>
      <PagedList
        pages={links}
        keyOf={(link) => link.id}
        renderItem={(link) => (
          <ListRow
            icon="link-variant"
            title={linkName(link)}
            subtitle={`${countOf(link.clicks, 'click')} · ${link.uniqueClicks} unique`}
            badges={[closedLabel(link)].flatMap((label) => (label ? [{ label }] : []))}
            figure={formatMoney(link.revenueCents)}
            caption={countOf(link.salesCount, 'sale')}
            onPress={() => open(link)}
          />
        )}
        empty={{
          icon: 'link-variant',
          title: 'No links yet',
          message: 'Fill a cart once and share its link. Anyone who opens it can buy, and you see how it does.',
          action: { ...add, label: 'Create a link' },
        }}
      />
    </Screen>
  );
}
