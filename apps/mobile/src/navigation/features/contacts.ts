import { ContactDetailScreen } from '../../screens/Contacts/ContactDetailScreen';
import { ContactEditorScreen } from '../../screens/Contacts/ContactEditorScreen';
import { ContactsScreen } from '../../screens/Contacts/ContactsScreen';
import type { ContactsParams } from '../params/contacts';
import type { ScreenTable } from '../screen-table';

export const contactsScreens: ScreenTable<ContactsParams> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId' },
  ContactEditor: { component: ContactEditorScreen, path: 'contact-editor' },
};
