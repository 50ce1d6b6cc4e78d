import type { Settings } from '@direct-sales/contract';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export type ChatBlock = Settings['chatBlocks'][number];

const DAY_NAMES = ['Sunday', 'Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday'];

export const WEEK = DAY_NAMES.map((name, day) => ({ day, name, short: name.slice(0, 3) }));

const runsOvernight = ({ start, end }: ChatBlock): boolean => end < start;

export function describeBlock(block: ChatBlock): string {
  const times = [block.start, block.end].map((clock) => format(parseISO(`2000-01-01T${clock}`), 'h:mm a'));
  return times.join(' – ') + (runsOvernight(block) ? ' next day' : '');
}

export function describeChatDays(blocks: readonly ChatBlock[]): string {
  const days = WEEK.filter(({ day }) => blocks.some((block) => block.day === day));
  return days.map(({ short }) => short).join(', ') || 'Always online';
}

/** The blocks in order, with those that touch or overlap joined into one. One that runs overnight stays whole. */
export function joinBlocks(blocks: readonly ChatBlock[]): ChatBlock[] {
  const joined: ChatBlock[] = [];
  for (const block of [...blocks].sort((a, b) => a.day - b.day || a.start.localeCompare(b.start))) {
    const last = joined.at(-1);
    if (last?.day === block.day && last.start === block.start && last.end === block.end) continue;
    if (last?.day !== block.day || last.end < block.start || runsOvernight(block)) joined.push({ ...block });
    else if (last.end < block.end) last.end = block.end;
  }
  return joined;
}
