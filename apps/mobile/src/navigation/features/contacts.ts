import { ContactDetailScreen } from '../../screens/Contacts/ContactDetailScreen';
import { ContactEditorScreen } from '../../screens/Contacts/ContactEditorScreen';
import { ContactsScreen } from '../../screens/Contacts/ContactsScreen';
import { DuplicatesScreen } from '../../screens/Contacts/DuplicatesScreen';
import type { ContactsParams } from '../params/contacts';
import type { ScreenTable } from '../screen-table';

export const contactsScreens: ScreenTable<ContactsParams> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  Duplicates: { component: DuplicatesScreen, path: 'duplicates' },
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId' },
  ContactEditor: { component: ContactEditorScreen, path: 'contact-editor' },
};
