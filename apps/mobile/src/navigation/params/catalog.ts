export type CatalogParams = {
  Catalog: undefined;
  ProductDetail: { productId: string };
  ProductEditor: { productId?: string; bundle?: boolean; likeId?: string } | undefined;
  Discount: undefined;
  Retire: { productIds: string[] };
};
