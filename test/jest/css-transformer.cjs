const { execFileSync } = require('node:child_process');
const { hash } = require('node:crypto');
const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

const TAILWIND_CLI_PATH = require.resolve('tailwindcss/lib/cli');
const TAILWIND_CONFIG_PATH = require.resolve('../../mobile/tailwind.config.js');

let moduleSource;

/** Compiles the style sheet as Metro does for a phone. The app has only one. */
function getModuleSource(cssPath) {
  if (moduleSource) return moduleSource;
  const css = execFileSync(
    process.execPath,
    [TAILWIND_CLI_PATH, '--input', cssPath, '--config', TAILWIND_CONFIG_PATH, '--no-autoprefixer'],
    { env: { ...process.env, NATIVEWIND_OS: 'native' }, stdio: 'pipe' },
  );
  const styles = cssToReactNativeRuntime(css, { inlineRem: 16 });
  // NativeWind registers no component by itself when NODE_ENV is "test".
  moduleSource = `
    require('react-native-css-interop/dist/runtime/components');
    require('nativewind').StyleSheet.registerCompiled(${JSON.stringify(styles)});`;
  return moduleSource;
}

module.exports = {
  // The output also depends on the class names in the app's source.
  getCacheKey: (_source, cssPath) => hash('sha1', getModuleSource(cssPath)),
  process: (_source, cssPath) => ({ code: getModuleSource(cssPath) }),
};
