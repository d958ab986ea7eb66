import Bugsnag, { type Event } from '@bugsnag/react-native';
import type { Services } from '../types';
import { settings } from './settings';

/** The engine words these itself, from the names in our code. Any other message may quote an order. */
const ENGINE_ERRORS = ['TypeError', 'ReferenceError', 'RangeError'];

/** Where Bugsnag files a thrown value that is not an Error, such as a refusal with its order lines. */
const THROWN_VALUE_SECTIONS = [
  'promise rejection tracking',
  'ErrorUtils globalHandler',
  'notify()',
  'error cause',
];

function removeContents(event: Event) {
  event.breadcrumbs = [];
  THROWN_VALUE_SECTIONS.forEach(section => event.clearMetadata(section));
  for (const error of event.errors) {
    if (!ENGINE_ERRORS.includes(error.errorClass)) error.errorMessage = '';
  }
}

/** MainApplication and AppDelegate start the native half, with breadcrumbs and sessions off. */
export function startCrashReports(): Services['reportCrash'] {
  if (!settings.hasBugsnagKey) return console.error;
  Bugsnag.start({ onError: removeContents, onBreadcrumb: () => false });
  return error =>
    Bugsnag.notify(error, event => {
      event.unhandled = true;
      event.severity = 'error';
    });
}
