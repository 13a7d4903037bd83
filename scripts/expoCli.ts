export const EXPO_CLI = require.resolve('expo/bin/cli');

/** Keeps Expo's command line off the network. */
export const offlineEnv = (): NodeJS.ProcessEnv => ({
  ...process.env,
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_DEPENDENCY_VALIDATION: '1',
  EXPO_UNSTABLE_BONJOUR: '0',
  // Otherwise it downloads a debugger at each start.
  EXPO_UNSTABLE_HEADLESS: '1',
});
