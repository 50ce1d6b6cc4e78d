import { ModalPage, Page, type PageProps } from '@direct-sales/ui-kit';
import { useIsFocused, useRoute, type NavigationState } from '@react-navigation/native';
import { createContext, use, type ComponentProps, type ReactElement, type ReactNode } from 'react';
import { useBackButton } from '../device/use-back-button';
import { useAppNavigation } from '../navigation/hooks';
import { StatusStrips } from './StatusStrips';

/** A notice for the `Screen` further down. */
export const ScreenNotice = createContext<ReactNode>(null);

function underStatus(notice: ReactNode, inherited?: ReactNode): ReactElement {
  return (
    <>
      <StatusStrips />
      {inherited}
      {notice}
    </>
  );
}

/** The frame of every screen: the kit's `Page` with Back, the practice mark and the offline banner. */
export function Screen({ notice, covered, ...page }: PageProps): ReactElement {
  const navigation = useAppNavigation();
  const { key } = useRoute();
  useBackButton(page.selection?.onClear);
  const navigator = navigation.getState() as NavigationState;
  const isTab = navigator.type === 'tab';
  const isFirst = isTab || navigator.routes[0]?.key === key;
  const onBack = isFirst ? undefined : () => navigation.goBack();
  const focused = useIsFocused();
  return (
    <Page
      covered={covered || !focused}
      aboveTabBar={isTab}
      onBack={onBack}
      {...page}
      notice={underStatus(notice, use(ScreenNotice))}
    />
  );
}

/** The same frame over the current screen, for a full-screen picker. It steps aside while that screen is covered. */
export function ModalScreen({ visible, notice, ...page }: ComponentProps<typeof ModalPage>): ReactElement {
  const focused = useIsFocused();
  return <ModalPage {...page} visible={visible && focused} notice={underStatus(notice)} />;
}
