import which from 'which';

// The headless shell is preferred because it starts no browser UI for each context.
const EXECUTABLE_NAMES = [
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
];

const installedPaths = EXECUTABLE_NAMES.map(name => which.sync(name, { nothrow: true }));
const executablePath = process.env.CHROMIUM_PATH || installedPaths.find(Boolean);
if (!executablePath)
  throw new Error('Chromium is not on the PATH: install it, or set CHROMIUM_PATH.');

export const launchOptions = { executablePath, args: ['--disable-quic'] };

/** Its clock is far from London's, so every journey shows that the phone's zone does not matter. */
export const PHONE = {
  viewport: { width: 390, height: 844 },
  locale: 'en-GB',
  timezoneId: 'Asia/Kolkata',
};
