import type { Notification as Notice } from '@direct-sales/contract';
import { LocalPushService, type PushPermission } from './push-service';

const showing = new Map<string, Notification>();
const openHandlers = new Set<(notice: Notice) => void>();

/** Safari on an iPhone has no `Notification` in a tab. */
async function permission(): Promise<PushPermission> {
  if (!('Notification' in window)) return 'denied';
  return Notification.permission === 'default' ? 'undetermined' : Notification.permission;
}

export const push = new LocalPushService({
  asksOnlyOnTap: true,
  permission,
  ask: () => Notification.requestPermission().then(permission),
  async show(notice) {
    // With the tab in front, the app's own toast is enough.
    if (!document.hidden) return;
    const shown = new Notification(notice.text, { tag: notice.refId });
    shown.onclick = () => {
      window.focus();
      shown.close();
      for (const handler of openHandlers) handler(notice);
    };
    showing.set(notice.refId, shown);
  },
  onOpen(handler) {
    openHandlers.add(handler);
    return () => void openHandlers.delete(handler);
  },
  async clear() {
    for (const shown of showing.values()) shown.close();
    showing.clear();
  },
});
