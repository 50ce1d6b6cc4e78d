import { ContactDetailScreen } from '../../screens/Contacts/ContactDetailScreen';
import { ContactEditorScreen } from '../../screens/Contacts/ContactEditorScreen';
import { ContactsScreen } from '../../screens/Contacts/ContactsScreen';
import { DuplicatesScreen } from '../../screens/Contacts/DuplicatesScreen';
import { FollowUpEditorScreen } from '../../screens/FollowUps/FollowUpEditorScreen';
import { FollowUpSettingsScreen } from '../../screens/FollowUps/FollowUpSettingsScreen';
import { FollowUpsScreen } from '../../screens/FollowUps/FollowUpsScreen';
import type { ContactsParams } from '../params/contacts';
import type { ScreenTable } from '../screen-table';

export const contactsScreens: ScreenTable<ContactsParams> = {
  Contacts: { component: ContactsScreen, path: 'contacts' },
  Duplicates: { component: DuplicatesScreen, path: 'duplicates' },
  ContactDetail: { component: ContactDetailScreen, path: 'contacts/:contactId' },
  ContactEditor: { component: ContactEditorScreen, path: 'contact-editor' },
  FollowUps: { component: FollowUpsScreen, path: 'follow-ups' },
  FollowUpEditor: { component: FollowUpEditorScreen, path: 'follow-up-editor' },
  FollowUpSettings: { component: FollowUpSettingsScreen, path: 'follow-up-settings' },
};
