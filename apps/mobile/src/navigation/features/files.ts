import { ExportScreen } from '../../screens/Files/ExportScreen';
import { ImportScreen } from '../../screens/Files/ImportScreen';
import type { FilesParams } from '../params/files';
import type { ScreenTable } from '../screen-table';

export const filesScreens: ScreenTable<FilesParams> = {
  Import: { component: ImportScreen, path: 'import' },
  Export: { component: ExportScreen, path: 'export' },
};
