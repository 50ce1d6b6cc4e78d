import type { ImportKind } from '@direct-sales/contract';

export type FilesParams = {
  Import: { kind?: ImportKind } | undefined;
  Export: undefined;
};
