import './page.css';
import type { DevSettings } from '../webServer';

const DESK_MIN_WIDTH = 1100;

async function show(root: HTMLElement) {
  const settings: DevSettings = await (await fetch('/dev/settings')).json();
  const options = new URLSearchParams(location.search);
  if (innerWidth >= DESK_MIN_WIDTH && !options.has('phone')) {
    (await import('./desk/showDesk')).showDesk(root, settings);
  } else {
    (await import('./showPhone')).showPhone(root, settings.apiUrl, options);
  }
}

void show(document.getElementById('root')!);
