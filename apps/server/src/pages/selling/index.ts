import type { PublicPage } from '../page';
import { confirmPage } from './confirm-page';
import { linkPage } from './link-page';
import { orderPage } from './order-page';
import { productPage } from './product-page';

export const sellingPages: PublicPage[] = [orderPage, confirmPage, linkPage, productPage];
