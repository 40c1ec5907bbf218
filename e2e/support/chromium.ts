import which from 'which';

const NAMES = [
  // The same engine without the browser's own windows, so each new device opens much faster.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Chromium.app/Contents/MacOS/Chromium',
];

const executablePath =
  process.env.CHROMIUM ?? NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
if (!executablePath)
  throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM to its program.');

export const launchOptions = { executablePath, args: ['--disable-gpu', '--disable-quic'] };
