import { MAX_REQUESTS_ANSWERED, type RequestAnswer, type RequestsAnswered } from '@direct-sales/contract';
import { countOf } from '@direct-sales/domain';
import { useConfirm, useToast } from '@direct-sales/ui-kit';
import { useShowError, useWrite } from '../../store';

type Refused = RequestsAnswered['refused'];

export interface Answers {
  accept: (orderIds: string[]) => void;
  decline: (orderIds: string[]) => void;
  busy: boolean;
}

const describeRefused = (refused: Refused): string =>
  refused
    .slice(0, 3)
    .map(({ number, message }) => `#${number}: ${message}`)
    .join('\n');

/** Accepts or declines requests, and offers the way out for those whose units she has sold meanwhile. */
export function useAnswers(onAnswered?: () => void): Answers {
  const toast = useToast();
  const confirm = useConfirm();
  const showError = useShowError();
  const answering = useWrite('answerRequests');

  async function send({ orderIds, ...answer }: RequestAnswer): Promise<Refused> {
    const refused: Refused = [];
    for (let start = 0; start < orderIds.length; start += MAX_REQUESTS_ANSWERED) {
      const body = { ...answer, orderIds: orderIds.slice(start, start + MAX_REQUESTS_ANSWERED) };
      refused.push(...(await answering.send({ body })).refused);
    }
    return refused;
  }

  function report(asked: number, refused: Refused, done: string): void {
    onAnswered?.();
    const answered = `${countOf(asked - refused.length, 'request')} ${done}`;
    if (refused.length === 0) toast(answered);
    else if (asked === 1) toast(`Not ${done}. ${describeRefused(refused)}`, { tone: 'danger' });
    else toast(`${answered}, ${refused.length} not.\n${describeRefused(refused)}`, { tone: 'danger' });
  }

  async function accept(orderIds: string[]): Promise<void> {
    const refused = await send({ orderIds, answer: 'accept' });
    const short = refused.filter(({ code }) => code === 'outOfStock');
    const message = `${describeRefused(short)}\nWhat is missing becomes open-order, and comes later.`;
    if (
      short.length === 0 ||
      !(await confirm({ title: 'Not enough in stock', message, confirmLabel: 'Order it in' }))
    ) {
      return report(orderIds.length, refused, 'accepted');
    }
    const again = await send({ orderIds: short.map(({ orderId }) => orderId), answer: 'accept', orderIn: true });
    report(orderIds.length, [...refused.filter((each) => !short.includes(each)), ...again], 'accepted');
  }

  async function decline(orderIds: string[]): Promise<void> {
    const sure = await confirm({
      title: `Decline ${countOf(orderIds.length, 'request')}?`,
      message: 'A declined order is cancelled, and its page says so. This cannot be undone.',
      confirmLabel: 'Decline',
      destructive: true,
    });
    if (sure) report(orderIds.length, await send({ orderIds, answer: 'decline' }), 'declined');
  }

  return {
    accept: (orderIds) => void accept(orderIds).catch(showError),
    decline: (orderIds) => void decline(orderIds).catch(showError),
    busy: answering.busy,
  };
}
