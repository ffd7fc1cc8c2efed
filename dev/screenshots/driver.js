const { createInstance } = require('i18next');
const fs = require('node:fs');
const path = require('node:path');

const { ROOT_DIRECTORY, waitUntil } = require('../scripts/processes');

const LONG_NAME = 'Venkatanarasimharajuvaripeta Lakshminarayan';
const BUNDLE_TIMEOUT_MS = 300_000;
const ACTION_TIMEOUT_MS = 20_000;
// Covers the search debounce and the sheet animation.
const IDLE_DURATION_MS = 900;

function createTranslator(language) {
  const i18n = createInstance();
  i18n.init({
    lng: language,
    resources: {},
    initAsync: false,
    interpolation: { escapeValue: false },
  });
  const localeDirectory = path.join(ROOT_DIRECTORY, 'src/i18n/locales', language);
  for (const fileName of fs.readdirSync(localeDirectory).filter((name) => name.endsWith('.json'))) {
    i18n.addResourceBundle(
      language,
      'translation',
      require(path.join(localeDirectory, fileName)),
      true,
    );
  }
  return i18n.t;
}

/** The actions of a scenario. A `label` is a translation key or literal text. */
function createDriver(page, preview, language) {
  const t = createTranslator(language);
  const matchApiPath = (pattern) => (url) =>
    url.origin === preview.apiUrl && new RegExp(`^${pattern}$`).test(url.pathname);
  let lastActivityTime = Date.now();
  for (const eventName of ['request', 'requestfinished']) {
    page.on(eventName, () => (lastActivityTime = Date.now()));
  }
  page.setDefaultTimeout(ACTION_TIMEOUT_MS);

  async function waitUntilIdle() {
    lastActivityTime = Date.now();
    await waitUntil(async () => {
      await page.evaluate(
        () => new Promise((resolve) => requestIdleCallback(resolve, { timeout: 1000 })),
      );
      return Date.now() - lastActivityTime > IDLE_DURATION_MS;
    }, 'page is idle');
  }

  async function pressControl(label, values) {
    const name = t(label, values);
    const controls = page
      .getByLabel(name, { exact: true })
      .or(page.getByText(name, { exact: true }));
    await controls.filter({ visible: true }).last().click();
    await waitUntilIdle();
  }

  async function chooseFile(label, file) {
    const chooser = page.waitForEvent('filechooser');
    await pressControl(label);
    await (await chooser).setFiles(file);
    await waitUntilIdle();
  }

  return {
    page,
    preview,
    waitUntilIdle,
    pressControl,
    chooseFile,
    async openApp(appPath) {
      await page.goto(preview.appUrl + appPath, { timeout: BUNDLE_TIMEOUT_MS });
      await page
        .locator('[role=button], [role=heading], [role=progressbar]')
        .filter({ visible: true })
        .first()
        .waitFor();
      await waitUntilIdle();
    },
    fillField: (label, text) => page.getByLabel(t(label), { exact: true }).last().fill(text),
    waitForText: (label) => page.getByText(t(label)).filter({ visible: true }).first().waitFor(),
    choosePhoto: () => chooseFile('photos.library', path.join(ROOT_DIRECTORY, 'assets/icon.png')),
    async disconnectNetwork() {
      await page.context().setOffline(true);
      await page.evaluate(() => navigator.connection.dispatchEvent(new Event('change')));
    },
    async scrollToEnd() {
      await page.mouse.move(8, 400);
      await page.mouse.wheel(0, 5000);
    },
    lengthenNames: () =>
      page.route(matchApiPath('(?!/media).*'), async (route) => {
        const response = await route.fetch();
        const body = (await response.text()).replace(
          /"(name|\w+Name|title|body|text|venue)":"/g,
          `$&${LONG_NAME} `,
        );
        await route.fulfill({ response, body });
      }),
    delayResponse: (pattern) => page.route(matchApiPath(pattern), () => {}),
    replaceResponse: (pattern, json, status = 200) =>
      page.route(matchApiPath(pattern), (route) => route.fulfill({ status, json })),
  };
}

module.exports = { createDriver };
