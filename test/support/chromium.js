import which from 'which';

const NAMES = ['chromium', 'chromium-browser', 'google-chrome'];

// Each browser context gets a window, and with it these pages and processes that no journey uses.
const UNUSED_FEATURES = [
  'InitialWebUI',
  'PreloadTopChromeWebUI',
  'SpareRendererForSitePerProcess',
  'WebUIOmniboxAimPopup',
  'WebUIOmniboxFullPopup',
  'WebUIOmniboxPopup',
  'WebUIReloadButton',
];

// Chromium reads only the last --disable-features, so ours has to repeat Playwright's.
const OFF_FOR_PLAYWRIGHT = [
  'AimEnabled',
  'AvoidCorsURLLoaderRestartOnRedirect',
  'AvoidUnnecessaryBeforeUnloadCheckSync',
  'DestroyProfileOnBrowserClose',
  'HttpsFirstBalancedModeAutoEnable',
  'HttpsUpgrades',
  'LensOverlay',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
  'ThirdPartyStoragePartitioning',
];

function findChromium() {
  const onPath = NAMES.map((name) => which.sync(name, { nothrow: true }));
  const found = [process.env.CHROMIUM_PATH, ...onPath].find(Boolean);
  if (!found) throw new Error('Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.');
  return found;
}

export const launchOptions = {
  executablePath: findChromium(),
  args: [
    '--disable-background-networking',
    '--disable-gpu',
    `--disable-features=${[...UNUSED_FEATURES, ...OFF_FOR_PLAYWRIGHT]}`,
  ],
};
