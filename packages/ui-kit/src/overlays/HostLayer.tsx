import { useId, useLayoutEffect, type ReactNode } from 'react';

import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { OverlayOutlet } from './OverlayOutlet';
import { useOverlayCommands } from './requests';
import { LayerContext, useShown } from './shown';

/** A modal layer that takes over showing toasts, questions and action sheets while it is in front. */
export function HostLayer({ children, ...modal }: Omit<ModalLayerProps, 'covered'>): ReactNode {
  const layer = useId();
  const { raiseLayer } = useOverlayCommands();
  const covered = useShown(
    ({ layers, question, menu }) => layers.slice(0, -1).includes(layer) || Boolean(question ?? menu),
  );
  useLayoutEffect(() => raiseLayer(layer), [raiseLayer, layer]);
  return (
    <ModalLayer {...modal} covered={covered}>
      <LayerContext value={layer}>
        {children}
        <OverlayOutlet />
      </LayerContext>
    </ModalLayer>
  );
}
