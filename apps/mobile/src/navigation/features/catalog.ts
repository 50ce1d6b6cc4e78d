import { CatalogScreen } from '../../screens/Catalog/CatalogScreen';
import { ProductDetailScreen } from '../../screens/Catalog/ProductDetailScreen';
import { ProductEditorScreen } from '../../screens/Catalog/ProductEditorScreen';
import type { ScreenTable } from '../screen-table';

export type CatalogParams = {
  Catalog: undefined;
  ProductDetail: { productId: string };
  ProductEditor: { productId?: string; bundle?: boolean } | undefined;
};

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, path: 'catalog' },
  ProductDetail: { component: ProductDetailScreen, path: 'catalog/:productId' },
  ProductEditor: {
    component: ProductEditorScreen,
    path: 'product-editor',
    parse: { bundle: (text) => text === 'true' },
  },
};
