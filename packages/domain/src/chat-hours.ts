import { TZDate } from '@date-fns/tz';
import { lightFormat } from 'date-fns/lightFormat';

/** One that ends before it starts runs past midnight, into the next day. */
interface ChatBlock {
  day: number;
  start: string;
  end: string;
}

interface ChatHours {
  timeZone: string;
  chatBlocks: readonly ChatBlock[];
}

const DAY_NAMES = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];

/** Whether chat shows as online. A block holds its start and not its end; with no blocks at all, chat is always online. */
export function isChatOnline({ chatBlocks, timeZone }: ChatHours, at: number): boolean {
  if (chatBlocks.length === 0) return true;
  const local = new TZDate(at, timeZone);
  const [today, time] = [local.getDay(), lightFormat(local, 'HH:mm')];
  return chatBlocks.some(({ day, start, end }) =>
    start < end
      ? day === today && start <= time && time < end
      : (day === today && start <= time) || ((day + 1) % 7 === today && time < end),
  );
}

/** `17:30` as `5:30 PM`. */
function describeTime(time: string): string {
  const hour = Number(time.slice(0, 2)) % 24;
  return `${hour % 12 || 12}${time.slice(2)} ${hour < 12 ? 'AM' : 'PM'}`;
}

/** A line for each span of hours, with the days that have it: `Mon, Wed: 9:00 AM to 5:00 PM`. */
export function describeChatHours(chatBlocks: readonly ChatBlock[]): string[] {
  const daysBySpan = new Map<string, Set<number>>();
  for (const { day, start, end } of [...chatBlocks].sort((a, b) => a.day - b.day || a.start.localeCompare(b.start))) {
    const span = `${describeTime(start)} to ${describeTime(end)}`;
    daysBySpan.set(span, (daysBySpan.get(span) ?? new Set<number>()).add(day));
  }
  return [...daysBySpan].map(([span, days]) => `${[...days].map((day) => DAY_NAMES[day]).join(', ')}: ${span}`);
}
