import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

// The omnibox popups cost a CPU second for each window. A second `--disable-features` replaces
// Playwright's own, so this list repeats its entries that prevent background requests.
const DISABLED_FEATURES = [
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'AimEnabled',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

function findChromium() {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean);
  if (!executablePath) {
    console.error('Chromium was not found on PATH. Install it, or set CHROMIUM_PATH.');
    process.exit(1);
  }
  return executablePath;
}

export function getChromiumLaunchOptions(extraArguments: string[] = []) {
  return {
    executablePath: findChromium(),
    args: [
      '--disable-gpu',
      '--disable-quic',
      `--disable-features=${DISABLED_FEATURES.join()}`,
      ...extraArguments,
    ],
  };
}
