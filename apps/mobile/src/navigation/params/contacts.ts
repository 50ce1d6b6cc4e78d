export type ContactsParams = {
  Contacts: undefined;
  Duplicates: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
};
