import which from 'which';

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome', 'chrome'];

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
    args: ['--disable-gpu', '--disable-quic', ...extraArguments],
  };
}
