import { LinkDetailScreen } from '../../screens/Links/LinkDetailScreen';
import { LinkEditorScreen } from '../../screens/Links/LinkEditorScreen';
import { LinksScreen } from '../../screens/Links/LinksScreen';
import { RequestsScreen } from '../../screens/Requests/RequestsScreen';
import { WaysToPayScreen } from '../../screens/WaysToPay/WaysToPayScreen';
import type { LinksParams } from '../params/links';
import type { ScreenTable } from '../screen-table';

export const linksScreens: ScreenTable<LinksParams> = {
  Links: { component: LinksScreen, path: 'links' },
  LinkDetail: { component: LinkDetailScreen, path: 'links/:linkId' },
  LinkEditor: { component: LinkEditorScreen, path: 'link-editor' },
  Requests: { component: RequestsScreen, path: 'requests' },
  WaysToPay: { component: WaysToPayScreen, path: 'ways-to-be-paid' },
};
