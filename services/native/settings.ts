import Config from 'react-native-config';

/** Built into the app from `.env.phone`. */
export const settings = {
  apiUrl: (Config.API_URL ?? '').trim().replace(/\/+$/, ''),
  hasBugsnagKey: Boolean(Config.BUGSNAG_API_KEY),
  hasMapsKey: Boolean(Config.GOOGLE_MAPS_API_KEY),
};

export function requireHttps(apiUrl: string) {
  if (!/^https:\/\/\S+$/.test(apiUrl)) {
    throw new Error('A release build needs an https API_URL in .env.phone');
  }
  return apiUrl;
}
