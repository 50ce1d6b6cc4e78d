import type { catalogRoutes } from '@direct-sales/contract';
import type { Product } from '@direct-sales/domain';
import type { Transaction } from '../db/books';
import { describeProduct, listProducts, listRecentProducts } from '../services/catalog/browse';
import { findComponents, withCost } from '../services/catalog/bundles';
import { changeProduct, updateProducts } from '../services/catalog/choices';
import { setProductPicture, shrinkPicture } from '../services/catalog/pictures';
import { createProduct, deleteProduct, loadOwnProduct, updateProduct } from '../services/catalog/products';
import type { Handlers } from './handler';

function costed(write: (tx: Transaction) => Promise<Product>): (tx: Transaction) => Promise<Product> {
  return async (tx) => {
    const product = await write(tx);
    return withCost(tx, product, await findComponents(tx, [product]));
  };
}

export const catalogHandlers: Handlers<typeof catalogRoutes> = {
  listProducts: ({ books, query }) => listProducts(books, query),
  listRecentProducts: ({ books, query }) => listRecentProducts(books, query.limit),
  getProduct: ({ books, params }) => describeProduct(books, params.id),
  createProduct: ({ body, commit }) => commit(costed((tx) => createProduct(tx, body))),
  updateProduct: ({ params, body, commit }) => commit(costed((tx) => changeProduct(tx, params.id, body))),
  updateProducts: ({ body: { productIds, ...choices }, commit }) =>
    commit(async (tx) => ({ changedIds: await updateProducts(tx, productIds, choices) })),
  deleteProduct: ({ params, commit }) => commit((tx) => deleteProduct(tx, params.id)),
  async setProductPicture({ books, params, body, commit }) {
    await loadOwnProduct(books, params.id);
    const picture = await shrinkPicture(body);
    return commit(costed((tx) => setProductPicture(tx, params.id, picture)));
  },
  removeProductPicture: ({ params, commit }) =>
    commit(costed((tx) => updateProduct(tx, params.id, { imageUrl: null }))),
};
