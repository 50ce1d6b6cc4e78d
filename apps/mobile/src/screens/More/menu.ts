import type { IconName } from '@direct-sales/ui-kit';
import type { StackParams } from '../../navigation/types';

type NeedsNoParams = {
  [Name in keyof StackParams]: undefined extends StackParams[Name] ? Name : never;
}[keyof StackParams];

interface MenuItem {
  screen: NeedsNoParams;
  title: string;
  subtitle: string;
  icon: IconName;
}

/** At most four to a group, so that each is read at a glance. */
export const MENU: Record<string, MenuItem[]> = {
  Customers: [
    { screen: 'Contacts', title: 'Contacts', subtitle: 'Customers, hosts and leads', icon: 'account-multiple' },
    { screen: 'FollowUps', title: 'Follow-ups', subtitle: 'Whom to call or text today', icon: 'phone' },
    { screen: 'Credits', title: 'Host credit', subtitle: 'What your hosts can spend', icon: 'gift' },
    { screen: 'ReadyToSend', title: 'Ready to send', subtitle: 'Reminders for your mail or text app', icon: 'send' },
  ],
  Products: [
    { screen: 'Catalog', title: 'Catalog', subtitle: 'Corporate products, your own, and bundles', icon: 'tag' },
    { screen: 'WholesaleCart', title: 'Wholesale cart', subtitle: 'Refills and what customers ordered', icon: 'cart' },
    { screen: 'Coupons', title: 'Coupons', subtitle: 'Yours and the company’s', icon: 'ticket-percent' },
    { screen: 'Loans', title: 'Loans and trades', subtitle: 'With other consultants', icon: 'swap-horizontal' },
  ],
  'Getting paid': [
    { screen: 'Invoices', title: 'Invoices', subtitle: 'Send a bill and follow it up', icon: 'file-document' },
    { screen: 'Balances', title: 'Balances', subtitle: 'Who owes you, and refunds due', icon: 'cash-clock' },
    { screen: 'WaysToPay', title: 'Ways to be paid', subtitle: 'Venmo, PayPal, Cash App, Zelle', icon: 'qrcode' },
    { screen: 'Merchant', title: 'Merchant account', subtitle: 'Take card payments', icon: 'credit-card' },
  ],
  'Selling online': [
    { screen: 'Chats', title: 'Chats', subtitle: 'From your sales page and parties', icon: 'chat' },
    { screen: 'Requests', title: 'Requests', subtitle: 'Online orders to accept', icon: 'cart-arrow-down' },
    { screen: 'Links', title: 'Links', subtitle: 'Ready-made carts to share', icon: 'link-variant' },
    { screen: 'SalesPage', title: 'Sales page', subtitle: 'One link for your social profiles', icon: 'storefront' },
  ],
  'Your books': [
    { screen: 'Sales', title: 'Sales', subtitle: 'What you sold, and how you were paid', icon: 'chart-bar' },
    { screen: 'Profit', title: 'Profit', subtitle: 'What you really earned', icon: 'trending-up' },
    { screen: 'Expenses', title: 'Expenses', subtitle: 'With mileage and other income', icon: 'receipt-text' },
    { screen: 'Reports', title: 'Reports', subtitle: 'Sales tax, year summary, best sellers', icon: 'file-chart' },
  ],
  Account: [
    { screen: 'Import', title: 'Import', subtitle: 'Bring in a spreadsheet or contacts', icon: 'tray-arrow-down' },
    { screen: 'Export', title: 'Export', subtitle: 'Take your books out', icon: 'tray-arrow-up' },
    { screen: 'Settings', title: 'Settings', subtitle: 'Tax, shipping, your discount, sign out', icon: 'cog' },
  ],
};
