export type CatalogParams = {
  Catalog: undefined;
  ProductDetail: { productId: string };
  ProductEditor: { productId?: string; bundle?: boolean } | undefined;
};
