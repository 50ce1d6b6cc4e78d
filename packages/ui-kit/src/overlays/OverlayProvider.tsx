import { useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../basics/layout';
import { ModalTurns } from './modalTurns';
import { OverlayCommandsContext, type OverlayCommands } from './requests';
import { ShownStore, ShownStoreContext, type ShownOverlays } from './shown';
import { onTouchInside } from './touchStart';

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => new ShownStore());
  const resolveQuestion = useRef<(agreed: boolean) => void>(undefined);

  const commands = useMemo((): OverlayCommands => {
    const setShown = store.update;
    const show = (change: Partial<ShownOverlays>): void => setShown((current) => ({ ...current, ...change }));
    return {
      modalTurns: new ModalTurns(),
      toast: (message, options) => show({ toast: { ...options, message, onClose: () => show({ toast: undefined }) } }),
      dismissToast: () =>
        setShown((current) =>
          !current.toast || current.toast.tone === 'danger' ? current : { ...current, toast: undefined },
        ),
      showActions: (request) => show({ menu: { ...request, onClose: () => show({ menu: undefined }) } }),
      confirm: (request) =>
        new Promise((resolve) => {
          // A question that another replaces counts as declined.
          resolveQuestion.current?.(false);
          resolveQuestion.current = resolve;
          const onAnswer = (agreed: boolean): void => {
            show({ question: undefined });
            resolve(agreed);
          };
          show({ question: { ...request, onAnswer } });
        }),
      raiseLayer: (id) => {
        setShown((current) => ({ ...current, layers: [...current.layers, id] }));
        return () => setShown((current) => ({ ...current, layers: current.layers.filter((layer) => layer !== id) }));
      },
    };
  }, [store]);

  return (
    <OverlayCommandsContext value={commands}>
      <ShownStoreContext value={store}>
        <View style={layout.fill} {...onTouchInside(commands.dismissToast)}>
          {children}
        </View>
      </ShownStoreContext>
    </OverlayCommandsContext>
  );
}
