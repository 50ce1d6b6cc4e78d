/// <reference lib="dom" />
import { useEffect, useEffectEvent, type RefObject } from 'react';
import type { View } from 'react-native';

const TYPED = /^([\d.,]|Backspace|Delete)$/;

function isInFront(pad: HTMLElement): boolean {
  const dialog = [...document.querySelectorAll('[aria-modal="true"]')].at(-1);
  return dialog ? dialog.contains(pad) : pad.offsetParent !== null && !pad.closest('[aria-hidden="true"]');
}

/** Passes the keyboard's number keys to the keypad in front, unless a text field has them. */
export function useHardwareKeys(padRef: RefObject<View | null>, onKey: (key: string) => void): void {
  const listen = useEffectEvent((event: KeyboardEvent) => {
    const pad = padRef.current as unknown as HTMLElement | null;
    const target = event.target as HTMLElement;
    if (!pad || event.ctrlKey || event.metaKey || target.matches('input, textarea') || !isInFront(pad)) return;
    if (!TYPED.test(event.key) && !(event.key === 'Enter' && pad.contains(target))) return;
    event.preventDefault();
    event.stopPropagation();
    pad.focus({ preventScroll: true });
    if (event.key !== 'Enter' || !event.repeat) onKey(event.key === ',' ? '.' : event.key);
  });

  useEffect(() => {
    const listener = (event: KeyboardEvent): void => listen(event);
    document.addEventListener('keydown', listener, true);
    return () => document.removeEventListener('keydown', listener, true);
  }, []);
}
