import { createRoot } from 'react-dom/client';
import { BackHandler, TextInput } from 'react-native';
import App from '../../App';
import { browserServices } from './services';

// Two things that sheets call and react-native-web lacks. Escape stands in for Android's back button.
Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
BackHandler.addEventListener = (_, handler) => {
  const onKey = (event: KeyboardEvent) => event.key === 'Escape' && handler(event);
  addEventListener('keydown', onKey);
  return { remove: () => removeEventListener('keydown', onKey) };
};

// A browser scrolls even a clipping view to reach a focused field, which would unseat a sliding sheet.
addEventListener(
  'scroll',
  ({ target }) => {
    if (target instanceof HTMLElement && getComputedStyle(target).overflow === 'hidden')
      target.scrollTo(0, 0);
  },
  { capture: true },
);

export function showPhone(root: HTMLElement, apiUrl: string, options: URLSearchParams) {
  createRoot(root).render(<App services={browserServices(apiUrl, options)} />);
}
