import type { NotificationListeners, NotificationPermission, Notifier } from './notifier';

const PERMISSIONS = { granted: 'granted', denied: 'denied', default: 'unasked' } as const;

let listeners: NotificationListeners | null = null;

async function permission(): Promise<NotificationPermission> {
  return 'Notification' in window ? PERMISSIONS[Notification.permission] : 'denied';
}

/** A visible page shows events itself; the browser's notifications are for a hidden one. */
export const notifier: Notifier = {
  permission,

  async ask() {
    if ((await permission()) === 'unasked') await Notification.requestPermission();
    return permission();
  },

  async show({ id, title, body }) {
    if (!document.hidden || (await permission()) !== 'granted') return false;
    try {
      new Notification(title, { body, tag: id }).onclick = () => {
        window.focus();
        listeners?.onTap(id);
      };
      return true;
    } catch {
      // Phone browsers grant the permission but refuse the constructor.
      return false;
    }
  },

  listen(next) {
    listeners = next;
    return () => (listeners = null);
  },

  openSettings: null,
};
