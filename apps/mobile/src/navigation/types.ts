import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams } from '@react-navigation/native';
import type { StackScreenProps } from '@react-navigation/stack';
import type { CatalogParams } from './features/catalog';
import type { ChatsParams } from './features/chats';
import type { ContactsParams } from './features/contacts';
import type { FilesParams } from './features/files';
import type { InventoryParams, InventoryTabParams } from './features/inventory';
import type { InvoicesParams } from './features/invoices';
import type { LinksParams } from './features/links';
import type { MessagesParams } from './features/messages';
import type { OrdersParams, OrdersTabParams } from './features/orders';
import type { PartiesParams, PartiesTabParams } from './features/parties';
import type { ReportsParams } from './features/reports';
import type { SellingParams } from './features/selling';
import type { SettingsParams } from './features/settings';
import type { SignedOutParams } from './features/sign-in';
import type { WholesaleParams } from './features/wholesale';

export type TabParams = {
  Home: undefined;
  Inventory: InventoryTabParams;
  Orders: OrdersTabParams;
  Parties: PartiesTabParams;
  More: undefined;
};

export type StackParams = { Tabs: NavigatorScreenParams<TabParams> | undefined } & CatalogParams &
  ChatsParams &
  ContactsParams &
  FilesParams &
  InventoryParams &
  InvoicesParams &
  LinksParams &
  MessagesParams &
  OrdersParams &
  PartiesParams &
  ReportsParams &
  SellingParams &
  SettingsParams &
  WholesaleParams &
  SignedOutParams;

/** The `route` and `navigation` that a screen of the stack is given. */
export type ScreenProps<Name extends keyof StackParams> = StackScreenProps<StackParams, Name>;

/** The same for a tab's screen. */
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;
