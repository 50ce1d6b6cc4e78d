import { ContactDetailScreen } from '../../screens/Contacts/ContactDetailScreen';
import { ContactEditorScreen } from '../../screens/Contacts/ContactEditorScreen';
import { ContactsScreen } from '../../screens/Contacts/ContactsScreen';
import type { ScreenTable } from '../screen-table';

export type ContactsParams = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
};

export const contactsScreens: ScreenTable<ContactsParams> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId' },
  ContactEditor: { component: ContactEditorScreen, path: 'contact-editor' },
};
