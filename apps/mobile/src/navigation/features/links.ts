import { LinkEditorScreen } from '../../screens/Links/LinkEditorScreen';
import { LinksScreen } from '../../screens/Links/LinksScreen';
import type { ScreenTable } from '../screen-table';

export type LinksParams = {
  Links: undefined;
  LinkEditor: { partyId?: string } | undefined;
};

export const linksScreens: ScreenTable<LinksParams> = {
  Links: { component: LinksScreen, path: 'links' },
  LinkEditor: { component: LinkEditorScreen, path: 'link-editor' },
};
