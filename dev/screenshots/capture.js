// Usage: npm run capture:screenshots -- [--only REGEX] [--variant REGEX]
const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');
const { parseArgs } = require('node:util');
const { chromium } = require('playwright-core');

const { ROOT_DIRECTORY } = require('../scripts/processes');
const { createDriver } = require('./driver');
const { startPreview } = require('./preview');

const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'screenshots');
const SCENARIO_DIRECTORY = path.join(__dirname, 'scenarios');
// Every pair of language, theme and width occurs once.
const VARIANTS = [
  { language: 'en', colorScheme: 'light', width: 390, height: 844 },
  { language: 'hi', colorScheme: 'dark', width: 390, height: 844 },
  { language: 'hi', colorScheme: 'light', width: 320, height: 640 },
  { language: 'en', colorScheme: 'dark', width: 320, height: 640 },
].map((variant) => ({
  ...variant,
  name: `${variant.language}-${variant.colorScheme}-${variant.width}`,
}));
// Messages from react-native-web about library code, and from the failures that scenarios inject.
const IGNORED_CONSOLE_PATTERN =
  /Failed to load resource|is deprecated|are deprecated|useNativeDriver|BackHandler is not supported|WebSocket connection/;

function findChromium() {
  const candidates = process.env.PATH.split(path.delimiter).flatMap((directory) =>
    ['chromium', 'chromium-browser', 'google-chrome'].map((name) => path.join(directory, name)),
  );
  const executablePath = process.env.CHROMIUM_PATH ?? candidates.find(fs.existsSync);
  if (!executablePath) throw new Error('chromium is not on PATH; set CHROMIUM_PATH');
  return executablePath;
}

/** Resolves to the scenario's failures and console warnings. */
async function captureScenario(browser, preview, variant, scenario) {
  const localStorage = [{ name: 'language', value: variant.language }];
  if (scenario.login) {
    const caller = await preview.getCaller(scenario.login);
    localStorage.push({ name: 'credentials', value: caller.storedCredentials });
  }
  const context = await browser.newContext({
    viewport: { width: variant.width, height: variant.height },
    colorScheme: variant.colorScheme,

    timezoneId: 'Asia/Kolkata',
    storageState: { origins: [{ origin: preview.appUrl, localStorage }] },
    ...scenario.contextOptions,
  });
  const page = await context.newPage();
  const problems = [];
  page.on('pageerror', (error) => problems.push(error.message));
  page.on('console', (message) => {
    const isProblem = ['error', 'warning'].includes(message.type());
    if (isProblem && !IGNORED_CONSOLE_PATTERN.test(message.text())) problems.push(message.text());
  });

  const driver = createDriver(page, preview, variant.language);
  try {
    await scenario.prepare?.(driver);
    await driver.openApp(scenario.path);
    await scenario.interact?.(driver);
    await driver.waitUntilIdle();
  } catch (error) {
    problems.push(error.message);
  }
  await page.screenshot({
    path: path.join(OUTPUT_DIRECTORY, variant.name, `${scenario.name}.png`),
  });
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await context.close();
  return problems;
}

async function main() {
  const pattern = { type: 'string', default: '' };
  const { values: options } = parseArgs({ options: { only: pattern, variant: pattern } });
  const scenarios = fs
    .readdirSync(SCENARIO_DIRECTORY)
    .flatMap((fileName) => require(path.join(SCENARIO_DIRECTORY, fileName)))
    .filter(({ name }) => name.match(options.only));
  const variants = VARIANTS.filter(({ name }) => name.match(options.variant));
  const tasks = scenarios.flatMap((scenario) => variants.map((variant) => ({ scenario, variant })));

  const browser = await chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu'],
  });
  const preview = await startPreview();
  const taskIterator = tasks.values();
  async function runWorker() {
    for (const { scenario, variant } of taskIterator) {
      for (const problem of new Set(await captureScenario(browser, preview, variant, scenario))) {
        console.error(`${variant.name}/${scenario.name}: ${problem.slice(0, 400)}`);
        process.exitCode = 1;
      }
    }
  }
  try {
    await Promise.all(Array.from({ length: Math.min(os.availableParallelism(), 4) }, runWorker));
  } finally {
    await Promise.all([browser.close(), preview.stop()]);
  }
  console.log(`Saved ${tasks.length} screenshots in ${OUTPUT_DIRECTORY}`);
}

main();
