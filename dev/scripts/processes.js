const { spawn } = require('node:child_process');
const { once } = require('node:events');
const net = require('node:net');
const path = require('node:path');
const timers = require('node:timers/promises');

const ROOT_DIRECTORY = path.resolve(__dirname, '../..');
const SERVER_DIRECTORY = path.join(ROOT_DIRECTORY, 'server');
const PYTHON_PATH = path.join(SERVER_DIRECTORY, '.venv/bin/python');
const STARTUP_TIMEOUT_MS = 120_000;

async function findFreePort() {
  const server = net.createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

async function waitUntil(isConditionMet, description, timeoutMs = STARTUP_TIMEOUT_MS) {
  const deadline = Date.now() + timeoutMs;
  while (!(await isConditionMet())) {
    if (Date.now() > deadline) throw new Error(`timed out after ${timeoutMs} ms: ${description}`);
    await timers.setTimeout(100);
  }
}

/** Starts a process and resolves once `healthUrl` responds. */
async function startService({ command, commandArguments, cwd, env, healthUrl }) {
  const child = spawn(command, commandArguments, { cwd, env: { ...process.env, ...env } });
  const exitEvent = once(child, 'exit');
  const killChild = () => child.kill('SIGKILL');
  process.once('exit', killChild);
  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  await waitUntil(async () => {
    if (child.exitCode !== null) throw new Error(`${command} exited during startup:\n${output}`);
    return (await fetch(healthUrl).catch(() => null))?.ok;
  }, `${healthUrl} responds`);
  return {
    getOutput: () => output,
    async stop() {
      process.off('exit', killChild);
      killChild();
      await exitEvent;
    },
  };
}

module.exports = {
  PYTHON_PATH,
  ROOT_DIRECTORY,
  SERVER_DIRECTORY,
  findFreePort,
  startService,
  waitUntil,
};
