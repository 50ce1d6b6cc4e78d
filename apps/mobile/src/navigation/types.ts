import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import type { CompositeScreenProps, NavigatorScreenParams, RouteProp } from '@react-navigation/native';
import type { StackNavigationProp, StackScreenProps } from '@react-navigation/stack';
import type { CatalogParams } from './params/catalog';
import type { ChatsParams } from './params/chats';
import type { ContactsParams } from './params/contacts';
import type { FilesParams } from './params/files';
import type { InventoryParams, InventoryTabParams } from './params/inventory';
import type { InvoicesParams } from './params/invoices';
import type { LinksParams } from './params/links';
import type { MessagesParams } from './params/messages';
import type { OrdersParams, OrdersTabParams } from './params/orders';
import type { PartiesParams, PartiesTabParams } from './params/parties';
import type { ReportsParams } from './params/reports';
import type { SellingParams } from './params/selling';
import type { SettingsParams } from './params/settings';
import type { SignedOutParams } from './params/sign-in';
import type { WholesaleParams } from './params/wholesale';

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

/** What a screen of the stack is given. It closes itself through `useAppNavigation`. */
export interface ScreenProps<Name extends keyof StackParams> {
  route: RouteProp<StackParams, Name>;
  navigation: Omit<StackNavigationProp<StackParams, Name>, 'goBack' | 'pop' | 'replace'>;
}

/** The same for a tab's screen. */
export type TabProps<Name extends keyof TabParams> = CompositeScreenProps<
  BottomTabScreenProps<TabParams, Name>,
  StackScreenProps<StackParams>
>;
