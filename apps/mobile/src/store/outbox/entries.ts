import type { AnyRequest, ApiAnswer, ApiRequest } from '@direct-sales/api-client';
import { pathOf, routes, type Route } from '@direct-sales/contract';
import { randomId } from '../../device/random-id';
import type { WriteName } from '../api/route-kinds';
import type { Entry } from './stored';

const CHAT_TITLES = { message: 'Send a chat message', 'cart:link': 'Send a cart link' };
export type ChatEvent = keyof typeof CHAT_TITLES;

export const isChat = (name: string): name is ChatEvent => name in CHAT_TITLES;

/** These are asked for the sake of their answer, and do no harm if they are lost or repeated. */
const ASKED_ONLY: WriteName[] = ['applyForMerchant', 'openMessage', 'readNotifications'];

/** Only a POST can take effect twice. Passwords and files are not for the phone's storage. */
export function needsOutbox(name: WriteName): boolean {
  const route: Route = routes[name];
  return (
    route.method === 'POST' && !route.path.startsWith('/auth/') && !route.uploadBytes && !ASKED_ONLY.includes(name)
  );
}

/** The group of what she does with follow-ups, which their lists show before it is answered. */
export const MARKS_GROUP = 'followUps';

export type EntryOptions = Partial<Pick<Entry, 'key' | 'title' | 'subject' | 'group' | 'takes' | 'memo' | 'timeoutMs'>>;

/** An entry of a known route. */
export type EntryOf<Name extends WriteName, Memo = unknown> = Omit<Entry, 'request' | 'answer' | 'memo'> & {
  request: ApiRequest<Name>;
  answer?: ApiAnswer<Name>;
  memo: Memo;
};

/** Unless told otherwise, its subject is the record in its address, such as `/orders/12`, or else the request itself. */
export function newEntry(name: WriteName | ChatEvent, request: AnyRequest, options: EntryOptions = {}): Entry {
  const route: Route | undefined = isChat(name) ? undefined : routes[name];
  const record = route && request.params?.id && pathOf(route, request.params).split('/', 3).join('/');
  return {
    ...options,
    key: options.key ?? randomId(),
    name,
    request,
    title: options.title ?? (isChat(name) ? CHAT_TITLES[name] : routes[name].summary.replace(/[.,:].*/, '')),
    subject: options.subject ?? (record || `${name} ${JSON.stringify(request)}`),
    state: 'waiting',
  };
}

const NOTICES: { [Name in WriteName]?: (answer: ApiAnswer<Name>) => string | null } = {
  addStockMove: ({ notice }) => notice,
  createOrder: ({ number }) => `It is order #${number}, with nothing paid yet.`,
  payOrder: ({ payment, order }) =>
    ({
      succeeded: `It is on order #${order.number}. Do not take it again.`,
      pending: `The card processor has not decided yet. Order #${order.number} updates by itself.`,
      failed: `The card was declined, and nothing was charged. Order #${order.number} still needs paying.`,
    })[payment.status as string] ?? null,
};

/** What she should know of an entry's answer, beyond that it came. */
export function noticeOf({ name, state, problem, answer }: Entry): string | null {
  if (state === 'refused') return problem?.message ?? null;
  return (state === 'sent' && NOTICES[name as WriteName]?.(answer as never)) || null;
}
