import type { ApiAnswer } from '@direct-sales/api-client';
import { Tile, TileGrid } from '@direct-sales/ui-kit';
import type { ReactElement } from 'react';
import { useAppNavigation, useOpenTab } from '../../../navigation/hooks';

export function HomeTiles({ counts }: { counts?: ApiAnswer<'getHome'> }): ReactElement {
  const navigation = useAppNavigation();
  const openTab = useOpenTab();

  return (
    <TileGrid>
      <Tile
        label="Orders to fulfill"
        icon="truck-outline"
        tone="primary"
        count={counts?.ordersToFulfill}
        onPress={() => openTab('Orders', { view: 'queue' })}
      />
      <Tile
        label="Low stock"
        icon="archive-alert-outline"
        tone="danger"
        count={counts?.lowStock}
        onPress={() => openTab('Inventory', { filter: 'low' })}
      />
      <Tile
        label="Unpaid invoices"
        icon="file-document-outline"
        tone="warning"
        count={counts?.unpaidInvoices}
        onPress={() => navigation.navigate('Invoices', { filter: 'unpaid' })}
      />
      <Tile
        label="Today's parties"
        icon="party-popper"
        tone="success"
        count={counts?.todaysParties}
        onPress={() => openTab('Parties', { filter: 'today' })}
      />
      <Tile
        wide
        label="Unread chats"
        icon="chat-outline"
        tone="info"
        count={counts?.unreadChats}
        onPress={() => navigation.navigate('Chats', { filter: 'unread' })}
      />
    </TileGrid>
  );
}
