import type { ImportKind } from '@direct-sales/contract';
import { ExportScreen } from '../../screens/Files/ExportScreen';
import { ImportScreen } from '../../screens/Files/ImportScreen';
import type { ScreenTable } from '../screen-table';

export type FilesParams = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
};

export const filesScreens: ScreenTable<FilesParams> = {
  Import: { component: ImportScreen, path: 'import' },
  Export: { component: ExportScreen, path: 'export' },
};
