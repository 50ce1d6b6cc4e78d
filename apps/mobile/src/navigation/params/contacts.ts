export type ContactsParams = {
  Contacts: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
};
