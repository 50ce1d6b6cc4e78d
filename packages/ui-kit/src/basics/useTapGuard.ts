import { createContext, use, useLayoutEffect, useState, useSyncExternalStore } from 'react';
import { StyleSheet, type ViewStyle } from 'react-native';
import useLatestCallback from 'use-latest-callback';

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

/** The modal layers that are open, numbered as they came. */
const openLayers = new Set<number>();
let lastLayer = 0;
const isTopLayer = (layer: number): boolean => layer >= Math.max(0, ...openLayers);
const nextLayer = (): number => (lastLayer += 1);

/** Says whether the page or layer that a control is in is the one in front. */
export const SceneContext = createContext(() => isTopLayer(0));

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
  const isInFront = use(SceneContext);
  function isHeld(): boolean {
    if (!lastTap || instant) return false;
    const changedMeaning = lastTap.control === control && lastTap.meaning !== meaning;
    return lastTap.changedScene || lastTap === control.broughtUpBy || changedMeaning;
  }
  // Only those in front are drawn as disabled. Most controls are on covered pages, and would be drawn twice a tap.
  const held = useSyncExternalStore(subscribe, () => isHeld() && isInFront());
  return {
    disabled: Boolean(disabled) || held,
    style: held ? styles.held : undefined,
    onPressIn: () => noteTouch(control),
    onPress() {
      // A phone takes a moment to show a modal, and what lies beneath can be touched until it has.
      if (isHeld()) return;
      notePress(control, meaning);
      onPress?.();
    },
  };
}

/** Gives a page's `SceneContext`, and tells the guard when the page comes, goes, or is covered or uncovered. */
export function usePageScene(covered?: boolean): () => boolean {
  const isLayerInFront = use(SceneContext);
  const isInFront = useLatestCallback(() => !covered && isLayerInFront());
  useLayoutEffect(() => noteSceneChange(), [covered]);
  useLayoutEffect(() => noteSceneChange, []);
  return isInFront;
}

/** Gives a modal layer's `SceneContext`, and tells the guard when the layer comes or goes. */
export function useLayerScene(): () => boolean {
  const [layer] = useState(nextLayer);
  useLayoutEffect(() => {
    openLayers.add(layer);
    noteSceneChange();
    return () => {
      openLayers.delete(layer);
      noteSceneChange();
    };
  }, [layer]);
  return () => isTopLayer(layer);
}

const styles = StyleSheet.create({ held: { pointerEvents: 'none' } });
