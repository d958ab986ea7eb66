import type { PushTarget } from '@trundle/shared/api/push';
import type { Notifier } from '../../../services/push/notifier';
import type { PermissionState } from '../../../services/types';
import './standIns.css';

const SHOWN_MS = 5000;

const element = (tag: string, textContent: string) =>
  Object.assign(document.createElement(tag), { textContent });

/** Draws notifications as a phone does, at the top of the screen. Past ones stay in the page, hidden. */
export function bannerNotifier(startingPermission: string | null): Notifier {
  let permission = (startingPermission ?? 'granted') as PermissionState;
  const openers = new Set<(target: PushTarget) => void>();
  const tray = document.body.appendChild(
    Object.assign(element('aside', ''), { id: 'notifications' }),
  );

  return {
    async show({ title, body, target }) {
      const banner = tray.appendChild(element('article', ''));
      const open = Object.assign(element('button', 'View'), { ariaLabel: 'Open notification' });
      banner.append(element('b', title), element('p', body), open);
      open.onclick = () => {
        banner.hidden = true;
        openers.forEach(opener => opener(target));
      };
      setTimeout(() => (banner.hidden = true), SHOWN_MS);
    },
    clear: async () => tray.replaceChildren(),
    permissionState: async () => permission,
    async requestPermission() {
      if (permission !== 'denied') permission = 'granted';
      // On a phone, closing the system's permission dialog changes AppState.
      document.dispatchEvent(new Event('visibilitychange'));
      return permission;
    },
    async openSettings() {
      permission = 'granted';
      // As if the person had been to Settings and come back.
      document.dispatchEvent(new Event('visibilitychange'));
    },
    onOpen(handler) {
      openers.add(handler);
      return () => openers.delete(handler);
    },
    async keepListening(reason) {
      document.body.dataset.listening = reason ?? '';
    },
  };
}
