import { Platform, type ViewProps } from 'react-native';

/** A view's props that hear a touch or click begin anywhere inside it, without taking it from its target. */
export function onTouchInside(handler: (event: { stopPropagation: () => void }) => void): ViewProps {
  return Platform.OS === 'web' ? { onPointerDown: handler } : { onTouchStart: handler };
}
