export type WholesaleParams = {
  WholesaleCart: undefined;
  OrderPlaced: { orderId: string };
  Receive: { orderId: string };
};
