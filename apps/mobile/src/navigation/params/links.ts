export type LinksParams = {
  Links: undefined;
  LinkDetail: { linkId: string };
  LinkEditor: { linkId?: string; partyId?: string } | undefined;
};
