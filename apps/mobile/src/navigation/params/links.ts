export type LinksParams = {
  Links: undefined;
  Requests: undefined;
  WaysToPay: undefined;
  LinkDetail: { linkId: string };
  LinkEditor: { linkId?: string; partyId?: string } | undefined;
};
