import type { Page } from '@playwright/test';
import type { Sample } from './sample';

export interface Stop {
  /** The name that the screen is registered under. A public page has none. */
  screen?: string;
  /** An address under /app/, or a public page's whole address. A plain string needs no records, so it can be empty. */
  at: string | ((sample: Sample) => string);
  signedOut?: boolean;
  /** Opens it again with no connection. */
  offline?: boolean;
  /** What to do once there: tap the control of a name, or anything else. */
  steps?: (string | RegExp | ((page: Page) => Promise<unknown>))[];
}

/** Every screen of the app and the main public pages, by the name of its picture. */
export const STOPS = {
  'sign-in': { screen: 'SignIn', at: 'sign-in', signedOut: true },
  'sign-up': { screen: 'SignUp', at: 'sign-up', signedOut: true },
  'reset-password': { screen: 'ResetPassword', at: 'reset-password', signedOut: true },
  home: { screen: 'Home', at: '' },
  more: { screen: 'More', at: 'more' },
  notifications: { screen: 'Notifications', at: 'notifications' },

  inventory: { screen: 'Inventory', at: 'inventory' },
  offline: { screen: 'Inventory', at: 'inventory', offline: true },
  item: { screen: 'ItemDetail', at: ({ product }) => `inventory/${product}` },
  'count-keypad': { screen: 'ItemDetail', at: ({ product }) => `inventory/${product}`, steps: ['Count'] },
  count: { screen: 'CountMode', at: 'count' },
  'shelf-value': { screen: 'ShelfValue', at: 'shelf-value' },
  'take-off': { screen: 'TakeOff', at: ({ product }) => `take-off?productIds=${product}`, steps: ['Sample'] },
  loans: { screen: 'Loans', at: 'loans' },
  loan: { screen: 'LoanDetail', at: ({ loan }) => `loans/${loan}` },
  'loan-editor': { screen: 'LoanEditor', at: 'loan-editor', steps: ['Trade'] },
  'settle-loan': { screen: 'SettleLoan', at: ({ loan }) => `loans/${loan}/settle` },
  discount: { screen: 'Discount', at: 'settings/discount' },
  retire: { screen: 'Retire', at: ({ product, bundle }) => `retire?productIds=${product},${bundle}` },
  catalog: { screen: 'Catalog', at: 'catalog' },
  product: { screen: 'ProductDetail', at: ({ bundle }) => `catalog/${bundle}` },
  'product-editor': { screen: 'ProductEditor', at: ({ product }) => `product-editor?productId=${product}` },
  'bundle-editor': { screen: 'ProductEditor', at: 'product-editor?bundle=true' },
  'wholesale-cart': { screen: 'WholesaleCart', at: 'wholesale-cart' },
  'order-placed': { screen: 'OrderPlaced', at: ({ wholesaleOrder }) => `orders/${wholesaleOrder}/placed` },
  receive: { screen: 'Receive', at: ({ wholesaleOrder }) => `orders/${wholesaleOrder}/receive` },

  'new-sale': { screen: 'OrderBuilder', at: 'sale' },
  cart: { screen: 'OrderBuilder', at: ({ completedOrder }) => `sale?copyOf=${completedOrder}` },
  payment: { screen: 'Payment', at: ({ partPaidOrder }) => `orders/${partPaidOrder}/payment` },
  cash: { screen: 'Payment', at: ({ partPaidOrder }) => `orders/${partPaidOrder}/payment`, steps: [/^Cash$/] },
  'ready-sales': { screen: 'ReadySales', at: 'ready-sales' },
  'correct-sale': { screen: 'CorrectSale', at: 'ready-sales/recorded' },
  orders: { screen: 'Orders', at: 'orders' },
  queue: { screen: 'Orders', at: 'orders?view=queue' },
  order: { screen: 'OrderDetail', at: ({ paidOrder }) => `orders/${paidOrder}` },
  deliver: { screen: 'Deliver', at: ({ paidOrder }) => `orders/${paidOrder}/deliver` },
  return: { screen: 'Return', at: ({ completedOrder }) => `orders/${completedOrder}/return` },
  coupons: { screen: 'Coupons', at: 'coupons' },
  'coupon-editor': { screen: 'CouponEditor', at: 'coupon-editor' },
  merchant: { screen: 'Merchant', at: 'merchant' },

  parties: { screen: 'Parties', at: 'parties' },
  party: { screen: 'PartyDetail', at: ({ party }) => `parties/${party}` },
  'complete-party': { screen: 'PartyDetail', at: ({ party }) => `parties/${party}`, steps: ['Complete party'] },
  'completed-party': { screen: 'PartyDetail', at: ({ completedParty }) => `parties/${completedParty}` },
  'party-editor': { screen: 'PartyEditor', at: ({ party }) => `party-editor?partyId=${party}` },
  credits: { screen: 'Credits', at: 'credits' },
  'credit-ledger': { screen: 'CreditLedger', at: ({ host }) => `credits/${host}` },

  contacts: { screen: 'Contacts', at: 'contacts' },
  contact: { screen: 'ContactDetail', at: ({ host }) => `contacts/${host}` },
  duplicates: { screen: 'Duplicates', at: 'duplicates' },
  'contact-editor': { screen: 'ContactEditor', at: 'contact-editor' },
  'follow-ups': { screen: 'FollowUps', at: 'follow-ups' },
  'follow-up-editor': { screen: 'FollowUpEditor', at: 'follow-up-editor' },
  'follow-up-settings': { screen: 'FollowUpSettings', at: 'follow-up-settings' },
  chats: { screen: 'Chats', at: 'chats' },
  conversation: { screen: 'Conversation', at: ({ conversation }) => `chats/${conversation}` },
  'sales-page': { screen: 'SalesPage', at: 'sales-page' },
  invoices: { screen: 'Invoices', at: 'invoices' },
  invoice: { screen: 'InvoiceDetail', at: ({ invoice }) => `invoices/${invoice}` },
  'invoice-editor': { screen: 'InvoiceEditor', at: 'invoice-editor' },
  links: { screen: 'Links', at: 'links' },
  link: { screen: 'LinkDetail', at: ({ link }) => `links/${link}` },
  'link-editor': { screen: 'LinkEditor', at: 'link-editor' },
  requests: { screen: 'Requests', at: 'requests' },
  'ways-to-be-paid': { screen: 'WaysToPay', at: 'ways-to-be-paid' },
  'ready-to-send': { screen: 'ReadyToSend', at: 'ready-to-send' },

  takings: { screen: 'Sales', at: 'sales' },
  profit: { screen: 'Profit', at: 'profit?view=year' },
  'profit-line': { screen: 'ProfitLine', at: 'profit/goods' },
  expenses: { screen: 'Expenses', at: 'expenses' },
  'expense-editor': { screen: 'ExpenseEditor', at: 'expense-editor' },
  'sales-tax': { screen: 'SalesTax', at: 'sales-tax' },
  reports: { screen: 'Reports', at: 'reports' },
  'year-summary': { screen: 'YearSummary', at: 'year-summary' },
  'best-sellers': { screen: 'BestSellers', at: 'best-sellers' },
  'best-customers': { screen: 'BestCustomers', at: 'best-customers' },
  'not-selling': { screen: 'SlowStock', at: 'not-selling' },
  'wholesale-target': { screen: 'WholesaleTarget', at: 'wholesale-target' },
  balances: { screen: 'Balances', at: 'balances' },
  import: { screen: 'Import', at: 'import' },
  export: { screen: 'Export', at: 'export' },
  settings: { screen: 'Settings', at: 'settings' },
  'order-settings': { screen: 'OrderSettings', at: 'settings/orders' },
  'tax-rates': { screen: 'TaxRates', at: 'settings/tax-rates' },
  'chat-hours': { screen: 'ChatHours', at: 'settings/chat-hours' },
  profile: { screen: 'Profile', at: 'settings/profile' },
  password: { screen: 'ChangePassword', at: 'settings/password' },
  email: { screen: 'ChangeEmail', at: 'settings/email' },
  'real-account': { screen: 'RealAccount', at: 'settings/real-account' },
  'delete-account': { screen: 'DeleteAccount', at: 'settings/delete-account' },

  'public-cart': { at: ({ urls }) => urls.link },
  'public-invoice': { at: ({ urls }) => urls.invoice },
  'public-rsvp': { at: ({ urls }) => urls.rsvp },
  'public-host': { at: ({ urls }) => urls.host },
  'public-sales-page': { at: ({ urls }) => urls.sales },
} satisfies Record<string, Stop>;
