import { useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';

/** The two halves of a double tap are up to 350 ms apart. */
const DOUBLE_TAP_MS = 400;

interface Tap {
  control: object;
  meaning: string | undefined;
  /** It opened or closed a screen, sheet or dialog, so everything in view is new to her. */
  changedScene: boolean;
}

/** The last tap, for as long as another may be its second half. */
let lastTap: Tap | undefined;
let expiry: ReturnType<typeof setTimeout> | undefined;
/** Unset where a screen reader presses a control, which is never by accident. */
let touched: object | undefined;
const listeners = new Set<() => void>();

function publish(tap: Tap | undefined): void {
  lastTap = tap;
  for (const listener of listeners) listener();
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

function noteTouch(control: object): void {
  touched = control;
}

function notePress(control: object, meaning: string | undefined): void {
  if (touched !== control) return;
  touched = undefined;
  clearTimeout(expiry);
  expiry = setTimeout(publish, DOUBLE_TAP_MS, undefined);
  publish({ control, meaning, changedScene: false });
}

/** Counts everything in view as new to her. */
export function noteSceneChange(): void {
  if (lastTap) publish({ ...lastTap, changedScene: true });
}

export interface GuardedControl {
  onPress?: () => void;
  disabled?: boolean;
  /** What a press does. If a press changes it, the control counts as new. */
  meaning?: string;
  /** Takes a tap however soon after another: keys, steppers and toggles, whose effect she sees and can take back. */
  instant?: boolean;
}

/** Props for a pressable, which keep a control that a tap has just brought up from taking that tap's second half. */
export function useTapGuard({ onPress, disabled, meaning, instant }: GuardedControl): {
  disabled: boolean;
  onPressIn: () => void;
  onPress: () => void;
  style: ViewStyle | undefined;
} {
  const [control] = useState(() => ({ broughtUpBy: lastTap }));
  const held = useSyncExternalStore(subscribe, () => {
    if (!lastTap || instant) return false;
    const changedMeaning = lastTap.control === control && lastTap.meaning !== meaning;
    return lastTap.changedScene || lastTap === control.broughtUpBy || changedMeaning;
  });
  return {
    disabled: Boolean(disabled) || held,
    style: held ? styles.held : undefined,
    onPressIn: () => noteTouch(control),
    onPress() {
      notePress(control, meaning);
      onPress?.();
    },
  };
}

/** For a page or a layer: tells the guard when it comes, goes, or is covered or uncovered. */
export function useSceneChange(covered?: boolean): void {
  useLayoutEffect(() => {
    noteSceneChange();
    return noteSceneChange;
  }, [covered]);
}

const styles = StyleSheet.create({ held: { pointerEvents: 'none' } });
