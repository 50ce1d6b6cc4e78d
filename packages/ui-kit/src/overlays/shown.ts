import { createContext, use, useSyncExternalStore } from 'react';

import type { ActionSheetRequest, ConfirmRequest, ToastOptions } from './requests';

export interface ShownOverlays {
  layers: readonly string[];
  toast?: ToastOptions & { message: string; onClose: () => void };
  question?: ConfirmRequest & { onAnswer: (agreed: boolean) => void };
  menu?: ActionSheetRequest & { onClose: () => void };
}

/** Kept outside React, which would search every open screen for the readers of a context that changed. */
export class ShownStore {
  private shown: ShownOverlays = { layers: [] };
  private readonly listeners = new Set<() => void>();

  readonly read = (): ShownOverlays => this.shown;

  readonly update = (change: (shown: ShownOverlays) => ShownOverlays): void => {
    this.shown = change(this.shown);
    for (const listener of this.listeners) listener();
  };

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };
}

export const ShownStoreContext = createContext(new ShownStore());

/** The modal layer that a component is in, if any. */
export const LayerContext = createContext<string | undefined>(undefined);

export function useShown<Part>(select: (shown: ShownOverlays) => Part): Part {
  const { subscribe, read } = use(ShownStoreContext);
  return useSyncExternalStore(subscribe, () => select(read()));
}

/** What is to be shown, but only to the layer in front, since that covers the others. */
export function useShownInFront<Name extends 'toast' | 'question' | 'menu'>(name: Name): ShownOverlays[Name] {
  const layer = use(LayerContext);
  return useShown((shown) => (shown.layers.at(-1) === layer ? shown[name] : undefined));
}
