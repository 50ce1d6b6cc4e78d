import type { Page } from '@playwright/test';

/** Runs in the page, on the screen or sheet in front. */
function findFaults(): string[] {
  type Box = Record<'left' | 'right' | 'top' | 'bottom', number>;
  const SLACK = 2;
  const LEAST_ROOM = 120;
  const faults = new Set<string>();
  const report = (fault: string, text: string | null): unknown => faults.add(`${fault}: ${text?.slice(0, 60)}`);
  const front = [...document.querySelectorAll('[aria-modal]')].at(-1) ?? document.body;
  const isShown = (element: Element): boolean =>
    element.checkVisibility({ visibilityProperty: true, opacityProperty: true });
  const holds = (box: Box): boolean => box.right - box.left > SLACK && box.bottom - box.top > SLACK;
  const common = (a: Box, b: Box): Box => ({
    left: Math.max(a.left, b.left),
    right: Math.min(a.right, b.right),
    top: Math.max(a.top, b.top),
    bottom: Math.min(a.bottom, b.bottom),
  });

  /** A box for each line of these characters, less the font's own leading. */
  function linesOf(node: Text, start = 0, end = node.length): Box[] {
    const range = new Range();
    range.setStart(node, start);
    range.setEnd(node, end);
    return [...range.getClientRects()]
      .map(({ left, right, top, bottom, height }) => ({
        left,
        right,
        top: top + height / 5,
        bottom: bottom - height / 5,
      }))
      .filter(holds);
  }

  /** The part of a word in view. It is a fault if what hides the rest can neither scroll nor show an ellipsis. */
  function partInView(word: Box, node: Text): Box {
    let part = word;
    const excused = { x: false, y: false };
    for (let frame = node.parentElement; frame; frame = frame.parentElement) {
      const { overflowX, overflowY, textOverflow } = getComputedStyle(frame);
      if (overflowX === 'visible') continue;
      const box = frame.getBoundingClientRect();
      excused.x ||= overflowX === 'auto' || textOverflow === 'ellipsis';
      excused.y ||= overflowY === 'auto' || textOverflow === 'ellipsis';
      const cutX = part.left < box.left - SLACK || part.right > box.right + SLACK;
      const cutY = part.top < box.top - SLACK || part.bottom > box.bottom + SLACK;
      if ((cutX && !excused.x) || (cutY && !excused.y)) report('clipped', node.data);
      part = common(part, box);
      if (!holds(part)) break;
    }
    return part;
  }

  const inView: { box: Box; text: string }[] = [];
  const walker = document.createTreeWalker(front, NodeFilter.SHOW_TEXT);
  while (walker.nextNode()) {
    const node = walker.currentNode as Text;
    if (!isShown(node.parentElement!)) continue;
    for (const { 0: word, index } of node.data.matchAll(/[^\s/–—-]+/gu)) {
      const lines = linesOf(node, index, index + word.length);
      // An address or a rare long name has to break somewhere.
      const mayBreak = word.length > 14 || node.data.startsWith('http');
      if (!mayBreak && new Set(lines.map(({ top }) => top)).size > 1) report('word broken', word);
      for (const line of lines) inView.push({ box: partInView(line, node), text: node.data });
    }
  }

  const words = inView.filter(({ box }) => holds(box));
  for (const [index, { box, text }] of words.entries()) {
    const under = words.slice(0, index).find((other) => other.text !== text && holds(common(box, other.box)));
    if (under) report(`over "${under.text.slice(0, 30)}"`, text);
  }
  for (const element of front.querySelectorAll('div')) {
    const cramped = element.clientHeight < LEAST_ROOM && element.scrollHeight > element.clientHeight + SLACK;
    if (cramped && getComputedStyle(element).overflowY === 'auto' && isShown(element)) {
      report('no room to scroll in', element.textContent);
    }
  }
  if (document.documentElement.scrollWidth > innerWidth) report('scrolls sideways', document.title);
  return [...faults];
}

/** Text that is clipped, broken inside a word or over other text; a body squeezed out by its bars; sideways scrolling. */
export function layoutFaults(page: Page): Promise<string[]> {
  return page.evaluate(findFaults);
}
