import type { ImportRow, PersonChoice } from '@direct-sales/contract';
import { useActionSheet, type MenuAction } from '@direct-sales/ui-kit';
import type { PreviewState } from './use-preview';

/** Whom a row of a contacts file is taken for. A doubtful one has a warning that says so. */
export function describeMatch({ match, action, warning }: ImportRow): string | null {
  if (match?.joined) return `Same person as ${match.name}`;
  return match && action === 'create' && !warning ? `Kept apart from ${match.name}` : null;
}

/** Lets her join a row to its match, keep it apart, or leave it out. Undefined for a row that offers no choice. */
export function usePersonChoices({
  preview,
  choices,
  correct,
}: PreviewState): (row: ImportRow) => (() => void) | undefined {
  const showActions = useActionSheet();
  return ({ row, name, action, match }) => {
    const isLeftOut = choices.people?.[row] === 'leaveOut';
    if (preview.kind !== 'contacts' || action === 'problem' || (action === 'skip' && !match && !isLeftOut)) return;
    const choose = (choice: PersonChoice) => (): void => correct({ people: { ...choices.people, [row]: choice } });
    const actions: (MenuAction | false | undefined)[] = [
      match && !match.joined && { label: `Join to ${match.name}`, icon: 'account-check', onPress: choose('join') },
      action !== 'create' && {
        label: match ? 'Add as another person' : 'Add it',
        icon: 'account-plus',
        onPress: choose('separate'),
      },
      !isLeftOut && { label: 'Leave it out', icon: 'account-off', onPress: choose('leaveOut') },
    ];
    return () => showActions({ title: name, actions: actions.filter((item) => !!item) });
  };
}
