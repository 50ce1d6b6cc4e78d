import { createContext, useMemo, useRef, useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { layout } from '../basics/layout';
import { ModalTurns } from './modalTurns';
import {
  OverlayCommandsContext,
  type ActionSheetRequest,
  type ConfirmRequest,
  type OverlayCommands,
  type ToastOptions,
} from './requests';
import { onTouchInside } from './touchStart';

export interface ShownOverlays {
  layers: readonly string[];
  toast?: ToastOptions & { message: string; onClose: () => void };
  question?: ConfirmRequest & { onAnswer: (agreed: boolean) => void };
  menu?: ActionSheetRequest & { onClose: () => void };
}

export const ShownOverlaysContext = createContext<ShownOverlays>({ layers: [] });

export function OverlayProvider({ children }: { children: ReactNode }): ReactNode {
  const [shown, setShown] = useState<ShownOverlays>({ layers: [] });
  const resolveQuestion = useRef<(agreed: boolean) => void>(undefined);

  const commands = useMemo((): OverlayCommands => {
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
  }, []);

  return (
    <OverlayCommandsContext value={commands}>
      <ShownOverlaysContext value={shown}>
        <View style={layout.fill} {...onTouchInside(commands.dismissToast)}>
          {children}
        </View>
      </ShownOverlaysContext>
    </OverlayCommandsContext>
  );
}
