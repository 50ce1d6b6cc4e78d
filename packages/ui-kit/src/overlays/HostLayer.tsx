import { useId, useLayoutEffect, type ReactNode } from 'react';

import { ModalLayer, type ModalLayerProps } from './ModalLayer';
import { OverlayOutlet } from './OverlayOutlet';
import { useOverlayCommands } from './requests';
import { useShownOverlays } from './shown';

/** A modal layer that takes over showing toasts, questions and action sheets while it is in front. */
export function HostLayer({ children, ...modal }: Omit<ModalLayerProps, 'covered'>): ReactNode {
  const layer = useId();
  const { raiseLayer } = useOverlayCommands();
  const { layers, question, menu } = useShownOverlays();
  // Before paint: in a browser this also brings forward the render in which `Modal` stops being transparent.
  useLayoutEffect(() => raiseLayer(layer), [raiseLayer, layer]);
  return (
    <ModalLayer {...modal} covered={layers.slice(0, -1).includes(layer) || Boolean(question ?? menu)}>
      {children}
      <OverlayOutlet layer={layer} />
    </ModalLayer>
  );
}
