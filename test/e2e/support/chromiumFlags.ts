const DISABLED_FEATURES = [
  // The address bar's popups load in every new context, even headless, at about 1.5 s of CPU.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // Chromium reads only the last --disable-features, so these Playwright defaults are repeated.
  'AimEnabled',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'DialMediaRouteProvider',
  'HttpsUpgrades',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'Translate',
];

export const DISABLE_FEATURES_FLAG = `--disable-features=${DISABLED_FEATURES.join()}`;
