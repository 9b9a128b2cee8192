const { execFileSync } = require('node:child_process');

const { cssToReactNativeRuntime } = require('react-native-css-interop/css-to-rn');

/** Compiles the Tailwind classes for iOS and passes the result to the workers in the environment. */
module.exports = function compileNativeStyles() {
  const css = execFileSync(
    process.execPath,
    [require.resolve('tailwindcss/lib/cli'), '--input', 'global.css'],
    {
      env: { ...process.env, NATIVEWIND_OS: 'ios' },
      stdio: 'pipe',
    },
  );
  process.env.NATIVE_STYLES_JSON = JSON.stringify(cssToReactNativeRuntime(css, { inlineRem: 16 }));
};
