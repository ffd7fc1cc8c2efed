const fs = require('node:fs');
const os = require('node:os');
const path = require('node:path');

const { signInCaller } = require('../scripts/httpCaller');
const {
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  findFreePort,
  startService,
  waitUntil,
} = require('../scripts/processes');

const UNREGISTERED_PHONE = '9000000012';

/** Starts the demo server on a temporary database, and Metro for the browser preview. */
async function startPreview() {
  const dataDirectory = fs.mkdtempSync(path.join(os.tmpdir(), 'aangan-preview-'));
  const [apiPort, appPort] = await Promise.all([findFreePort(), findFreePort()]);
  const apiUrl = `http://127.0.0.1:${apiPort}`;
  const appUrl = `http://localhost:${appPort}`;
  const [server, metro] = await Promise.all([
    startService({
      command: PYTHON_PATH,
      commandArguments: [
        '-m',
        'dev',
        '--host=127.0.0.1',
        `--port=${apiPort}`,
        `--data-directory=${dataDirectory}`,
      ],
      cwd: SERVER_DIRECTORY,
      healthUrl: `${apiUrl}/health`,
    }),
    startService({
      command: process.execPath,
      commandArguments: [
        require.resolve('expo/bin/cli'),
        'start',
        '--localhost',
        '--port',
        appPort,
      ],
      cwd: path.join(ROOT_DIRECTORY, 'dev'),
      env: { CI: '1', EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: apiUrl },
      healthUrl: `${appUrl}/status`,
    }),
  ]);

  async function readCode(phone) {
    const findCode = () =>
      [...server.getOutput().matchAll(`SMS to ${phone}: (\\d{6})`)].at(-1)?.[1];
    await waitUntil(findCode, `code for ${phone} is printed`);
    return findCode();
  }

  const callers = {};
  /** `login` is the name of a test login. Any other name gives an account without a profile. */
  function getCaller(login) {
    const phone = server.getOutput().match(`(\\d{10}) +${login}`)?.[1] ?? UNREGISTERED_PHONE;
    callers[phone] ??= signInCaller({ apiUrl, readCode }, phone);
    return callers[phone];
  }

  async function stop() {
    await Promise.all([server.stop(), metro.stop()]);
    fs.rmSync(dataDirectory, { recursive: true });
  }

  return { apiUrl, appUrl, getCaller, stop };
}

module.exports = { startPreview };
