import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

interface ChatHours {
  timeZone: string;
  chatBlocks: readonly { day: number; start: string; end: string }[];
}

/** Whether chat shows as online. A block holds its start and not its end; with no blocks at all, chat is always online. */
export function isChatOnline({ chatBlocks, timeZone }: ChatHours, at: number): boolean {
  if (chatBlocks.length === 0) return true;
  const local = new TZDate(at, timeZone);
  const time = lightFormat(local, 'HH:mm');
  return chatBlocks.some(({ day, start, end }) => day === local.getDay() && start <= time && time < end);
}
