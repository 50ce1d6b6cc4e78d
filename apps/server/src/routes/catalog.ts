import type { catalogRoutes } from '@direct-sales/contract';
import { describeProduct, listProducts, listRecentProducts } from '../services/catalog/browse';
import { setProductPicture, shrinkPicture } from '../services/catalog/pictures';
import { createProduct, deleteProduct, loadOwnProduct, updateProduct } from '../services/catalog/products';
import type { Handlers } from './handler';

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  listProducts: ({ books, query }) => listProducts(books, query),
  listRecentProducts: ({ books, query }) => listRecentProducts(books, query.limit),
  getProduct: ({ books, params }) => describeProduct(books, params.id),
  createProduct: ({ body, commit }) => commit((tx) => createProduct(tx, body)),
  updateProduct: ({ params, body, commit }) => commit((tx) => updateProduct(tx, params.id, body)),
  deleteProduct: ({ params, commit }) => commit((tx) => deleteProduct(tx, params.id)),
  async setProductPicture({ books, params, body, commit }) {
    await loadOwnProduct(books, params.id);
    const picture = await shrinkPicture(body);
    return commit((tx) => setProductPicture(tx, params.id, picture));
  },
  removeProductPicture: ({ params, commit }) => commit((tx) => updateProduct(tx, params.id, { imageUrl: null })),
};
