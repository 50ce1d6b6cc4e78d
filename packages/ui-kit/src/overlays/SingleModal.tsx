import { createContext, use, useEffect, useLayoutEffect, useState, type ReactNode } from 'react';
import { Keyboard, Modal, type ModalProps } from 'react-native';
import { Portal } from 'react-native-paper';

import { useOverlayCommands } from './requests';

const InsideModal = createContext(false);

function Outermost({ children, ...modal }: ModalProps): ReactNode {
  const { modalTurns } = useOverlayCommands();
  const [waitMs, setWaitMs] = useState(() => modalTurns.waitMs());

  useLayoutEffect(() => modalTurns.take(), [modalTurns]);
  useEffect(() => {
    const timer = waitMs > 0 ? setTimeout(setWaitMs, waitMs, 0) : undefined;
    return () => clearTimeout(timer);
  }, [waitMs]);

  if (waitMs > 0) return null;
  return (
    <Modal {...modal}>
      <InsideModal value>
        <Portal.Host>{children}</Portal.Host>
      </InsideModal>
    </Modal>
  );
}

function Inner({ children }: ModalProps): ReactNode {
  useLayoutEffect(() => Keyboard.dismiss(), []);
  return <Portal>{children}</Portal>;
}

/**
 * `Modal` for iOS, where the screen freezes if two nested modals close together, or if one opens as another closes.
 * An inner one is drawn inside the outermost, and an outermost one waits for the last to have gone.
 */
export function SingleModal(props: ModalProps): ReactNode {
  return use(InsideModal) ? <Inner {...props} /> : <Outermost {...props} />;
}
