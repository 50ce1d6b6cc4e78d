import { useRef, type DOMAttributes } from 'react';

const LONG_PRESS_MS = 500;

/** An HTML button's handlers. A long press takes the place of the click and of the menu that would follow it. */
export function usePress(onPress?: () => void, onLongPress?: () => void): DOMAttributes<HTMLElement> {
  const press = useRef<{ timer?: ReturnType<typeof setTimeout>; long?: boolean }>({});

  const onClick: DOMAttributes<HTMLElement>['onClick'] = ({ detail: pointerClicks }) => {
    if (!press.current.long || pointerClicks === 0) onPress?.();
    press.current.long = false;
  };
  if (!onLongPress) return { onClick };

  const stop = (): void => clearTimeout(press.current.timer);
  return {
    onClick,
    onPointerDown({ button }) {
      stop();
      press.current.long = false;
      if (button !== 0) return;
      press.current.timer = setTimeout(() => {
        press.current.long = true;
        onLongPress();
      }, LONG_PRESS_MS);
    },
    onPointerUp: stop,
    onPointerLeave: stop,
    onContextMenu: (event) => event.preventDefault(),
  };
}
