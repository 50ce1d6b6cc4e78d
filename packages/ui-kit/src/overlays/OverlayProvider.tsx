import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, View } from 'react-native';

import { layout } from '../basics/layout';
import { OverlayCommandsContext, type OverlayCommands } from './requests';
import { ShownStore, ShownStoreContext, type ShownOverlays } from './shown';
import { onTouchInside } from './touchStart';

const GLANCE_MS = 3000;
const DECIDE_MS = 7000;

function commandsOf(store: ShownStore): OverlayCommands {
  const setShown = store.update;
  const show = (change: Partial<ShownOverlays>): void => setShown((current) => ({ ...current, ...change }));
  return {
    toast(message, options = {}) {
      const onClose = (): void =>
        setShown((current) => (current.toast?.onClose === onClose ? { ...current, toast: undefined } : current));
      show({ toast: { ...options, message, onClose } });
      AccessibilityInfo.announceForAccessibility(message);
      setTimeout(onClose, options.action || options.onUndo || options.tone === 'danger' ? DECIDE_MS : GLANCE_MS);
    },
    dismissToast: () =>
      setShown((current) =>
        !current.toast || current.toast.tone === 'danger' ? current : { ...current, toast: undefined },
      ),
    showActions: (request) => show({ menu: { ...request, onClose: () => show({ menu: undefined }) } }),
    confirm: (request) =>
      new Promise((resolve) => {
        // A question that another replaces counts as declined.
        store.read().question?.onAnswer(false);
        const onAnswer = (agreed: boolean): void => {
          if (store.read().question?.onAnswer === onAnswer) show({ question: undefined });
          resolve(agreed);
        };
        show({ question: { ...request, onAnswer } });
        void request.answeredBy?.then(onAnswer);
      }),
    raiseLayer: (id) => {
      setShown((current) => ({ ...current, layers: [...current.layers, id] }));
      return () => setShown((current) => ({ ...current, layers: current.layers.filter((layer) => layer !== id) }));
    },
  };
}

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [store] = useState(() => new ShownStore());
  const [commands] = useState(() => commandsOf(store));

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
