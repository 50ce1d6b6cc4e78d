import { createContext, use } from 'react';

import type { Action } from '../basics/Button';

export interface MenuAction extends Action {
  destructive?: boolean;
  /** Disables the action, and says why. */
  disabledReason?: string | null;
}

export interface ActionSheetRequest {
  title?: string;
  actions: readonly MenuAction[];
}

export interface ConfirmRequest {
  title: string;
  message?: string;
  /** A verb that says what will happen, such as "Delete". */
  confirmLabel: string;
  cancelLabel?: string;
  /** Answers in her place, if it settles while she is still being asked. */
  answeredBy?: Promise<boolean>;
  destructive?: boolean;
}

export interface ToastOptions {
  tone?: 'success' | 'danger' | 'info';
  /** Offers "Undo". */
  onUndo?: () => void;
  action?: Action;
}

export interface OverlayCommands {
  toast: (message: string, options?: ToastOptions) => void;
  confirm: (request: ConfirmRequest) => Promise<boolean>;
  /** Takes the toast away, unless it reports a failure. */
  dismissToast: () => void;
  showActions: (request: ActionSheetRequest) => void;
  /** Puts a modal layer in front, until the returned function is called. */
  raiseLayer: (id: string) => () => void;
}

export const OverlayCommandsContext = createContext<OverlayCommands | null>(null);

export function useOverlayCommands(): OverlayCommands {
  const commands = use(OverlayCommandsContext);
  if (!commands) throw new Error('Toasts, sheets and dialogs need a KitProvider above them.');
  return commands;
}

/** `toast('Saved', { onUndo })` shows a passing message at the foot of the page's body, clear of its notice and footer. */
export function useToast(): OverlayCommands['toast'] {
  return useOverlayCommands().toast;
}

/** `await confirm({ title, confirmLabel })` is true only when she agrees. */
export function useConfirm(): OverlayCommands['confirm'] {
  return useOverlayCommands().confirm;
}

/** `showActions({ actions })` offers a list of actions in a sheet. */
export function useActionSheet(): OverlayCommands['showActions'] {
  return useOverlayCommands().showActions;
}
