import { CatalogScreen } from '../../screens/Catalog/CatalogScreen';
import { DiscountScreen } from '../../screens/Catalog/DiscountScreen';
import { ProductDetailScreen } from '../../screens/Catalog/ProductDetailScreen';
import { ProductEditorScreen } from '../../screens/Catalog/ProductEditorScreen';
import { RetireScreen } from '../../screens/Catalog/RetireScreen';
import type { CatalogParams } from '../params/catalog';
import type { ScreenTable } from '../screen-table';

export const catalogScreens: ScreenTable<CatalogParams> = {
  Catalog: { component: CatalogScreen, path: 'catalog' },
  ProductDetail: { component: ProductDetailScreen, path: 'catalog/:productId' },
  Discount: { component: DiscountScreen, path: 'settings/discount' },
  Retire: { component: RetireScreen, path: 'retire', parse: { productIds: (text) => text.split(',') } },
  ProductEditor: {
    component: ProductEditorScreen,
    path: 'product-editor',
    parse: { bundle: (text) => text === 'true' },
  },
};
