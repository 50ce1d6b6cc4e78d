import { CatalogScreen } from '../../screens/Catalog/CatalogScreen';
import { ProductDetailScreen } from '../../screens/Catalog/ProductDetailScreen';
import { ProductEditorScreen } from '../../screens/Catalog/ProductEditorScreen';
import type { CatalogParams } from '../params/catalog';
import type { ScreenTable } from '../screen-table';

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, path: 'catalog' },
  ProductDetail: { component: ProductDetailScreen, path: 'catalog/:productId' },
  ProductEditor: {
    component: ProductEditorScreen,
    path: 'product-editor',
    parse: { bundle: (text) => text === 'true' },
  },
};
