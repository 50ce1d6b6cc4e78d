export type ContactsParams = {
  Contacts: undefined;
  Duplicates: undefined;
  ContactDetail: { contactId: string };
  ContactEditor: { contactId?: string } | undefined;
  FollowUps: undefined;
  FollowUpEditor: { contactId?: string } | undefined;
  FollowUpSettings: undefined;
};
