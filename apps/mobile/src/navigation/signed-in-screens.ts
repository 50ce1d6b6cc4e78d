import { catalogScreens } from './features/catalog';
import { chatsScreens } from './features/chats';
import { contactsScreens } from './features/contacts';
import { filesScreens } from './features/files';
import { inventoryScreens } from './features/inventory';
import { invoicesScreens } from './features/invoices';
import { linksScreens } from './features/links';
import { messagesScreens } from './features/messages';
import { ordersScreens } from './features/orders';
import { partiesScreens } from './features/parties';
import { reportsScreens } from './features/reports';
import { sellingScreens } from './features/selling';
import { settingsScreens } from './features/settings';
import { wholesaleScreens } from './features/wholesale';

/** Every screen above the tabs. They share one stack, so any screen can open any other. */
export const signedInScreens = {
  ...catalogScreens,
  ...chatsScreens,
  ...contactsScreens,
  ...filesScreens,
  ...inventoryScreens,
  ...invoicesScreens,
  ...linksScreens,
  ...messagesScreens,
  ...ordersScreens,
  ...partiesScreens,
  ...reportsScreens,
  ...sellingScreens,
  ...settingsScreens,
  ...wholesaleScreens,
};
