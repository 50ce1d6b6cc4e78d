import type { Notification, Reminder } from '@direct-sales/contract';
import { randomId } from './random-id';

export type PushPermission = 'granted' | 'denied' | 'undetermined';
/** What a tapped notification or reminder is about. */
export type Subject = Pick<Notification | Reminder, 'kind' | 'refId'>;
type Handler = (notification: Notification) => void;

export interface PushService {
  /** Asks for permission where it has not been decided. Gives null unless it is granted. */
  register(): Promise<string | null>;
  /** Listens until the function that it gives back is called. */
  onReceive(handler: Handler): () => void;
  permission(): Promise<PushPermission>;
}

/** The notifications of the phone or the browser. */
export interface SystemNotifications {
  /** A browser takes a request for permission only from a tap. */
  asksOnlyOnTap: boolean;
  /** Opens the settings in which she can allow them, where an app can. */
  openSettings?: () => void;
  permission(): Promise<PushPermission>;
  ask(): Promise<PushPermission>;
  show(notification: Notification): Promise<void>;
  /** Listens for a tap on one. */
  onOpen(handler: (subject: Subject) => void): () => void;
  /** Takes those that still show off the screen. */
  clear(): Promise<void>;
}

/** Push with no vendor: the app's own socket brings the events, so nothing arrives while the app is closed. */
export class LocalPushService implements PushService {
  private readonly handlers = new Set<Handler>();
  private token?: string;

  constructor(readonly system: SystemNotifications) {}

  async register(): Promise<string | null> {
    const known = await this.permission();
    const permission = known === 'undetermined' ? await this.system.ask() : known;
    return permission === 'granted' ? (this.token ??= `local-${randomId()}`) : null;
  }

  onReceive(handler: Handler): () => void {
    this.handlers.add(handler);
    return () => void this.handlers.delete(handler);
  }

  permission(): Promise<PushPermission> {
    return this.system.permission();
  }

  /** Hands an event to the app's handlers, and to the system where she allows that. */
  async fire(notification: Notification): Promise<void> {
    for (const handler of this.handlers) handler(notification);
    if ((await this.permission()) === 'granted') await this.system.show(notification);
  }
}
