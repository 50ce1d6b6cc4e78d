import type { ImportRow, RowChoice } from '@direct-sales/contract';
import { useActionSheet, type MenuAction } from '@direct-sales/ui-kit';
import type { PreviewState } from './use-preview';

/** What a row is taken for. A doubtful one has a warning or a problem that says so. */
export function describeMatch({ match, action, warning }: ImportRow, noun: string): string | null {
  if (match?.joined) return `Same ${noun} as ${match.name}`;
  return match && action === 'create' && !warning ? `Kept apart from ${match.name}` : null;
}

/** Lets her join a row to its match, keep it apart, or leave it out. Undefined for a row that offers no choice. */
export function useRowChoices(
  { preview, choices, correct }: PreviewState,
  noun: string,
): (row: ImportRow) => (() => void) | undefined {
  const showActions = useActionSheet();
  return ({ row, name, action, match }) => {
    const isLeftOut = choices.rows?.[row] === 'leaveOut';
    const isImported = action === 'create' || action === 'update';
    if (preview.kind === 'coupons' || !(match || isLeftOut || isImported)) return;
    const choose = (choice?: RowChoice) => (): void => {
      const { [row]: earlier, ...others } = choices.rows ?? {};
      correct({ rows: choice ? { ...others, [row]: choice } : others });
    };
    const actions: (MenuAction | false | undefined)[] = [
      match && !match.joined && { label: `Join to ${match.name}`, icon: 'link-variant', onPress: choose('join') },
      match && action !== 'create' && { label: `Add as another ${noun}`, icon: 'plus', onPress: choose('separate') },
      !match && isLeftOut && { label: 'Import it after all', icon: 'plus', onPress: choose() },
      !isLeftOut && { label: 'Leave it out', icon: 'close', onPress: choose('leaveOut') },
    ];
    return () => showActions({ title: name, actions: actions.filter((item) => !!item) });
  };
}
