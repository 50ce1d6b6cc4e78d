import { LinkDetailScreen } from '../../screens/Links/LinkDetailScreen';
import { LinkEditorScreen } from '../../screens/Links/LinkEditorScreen';
import { LinksScreen } from '../../screens/Links/LinksScreen';
import type { ScreenTable } from '../screen-table';

export type LinksParams = {
  Links: undefined;
  LinkDetail: { linkId: string };
  LinkEditor: { linkId?: string; partyId?: string } | undefined;
};

export const linksScreens: ScreenTable<LinksParams> = {
  Links: { component: LinksScreen, path: 'links' },
  LinkDetail: { component: LinkDetailScreen, path: 'links/:linkId' },
  LinkEditor: { component: LinkEditorScreen, path: 'link-editor' },
};
