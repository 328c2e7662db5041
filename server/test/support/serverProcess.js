import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { fileURLToPath } from 'node:url';

export const PRODUCTION_ENTRY_POINT = fileURLToPath(new URL('../../src/main.js', import.meta.url));

/** Every setting has a value, so that none comes from a developer's .env file. */
export function buildEnvironment(settings) {
  return {
    PORT: '0',
    PUBLIC_URL: 'https://fettle.test',
    SMTP_URL: 'smtp://127.0.0.1',
    MAIL_FROM: 'hello@fettle.test',
    TLS_CERT_FILE: '',
    TRUST_PROXY_HOPS: '1',
    ...settings,
  };
}

/** Runs `entryPoint` in its own process. Its first log line must hold the `port` it listens on. */
export async function startServerProcess(environment, entryPoint = PRODUCTION_ENTRY_POINT) {
  const child = spawn(process.execPath, [entryPoint], {
    env: environment,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exit = once(child, 'exit');
  const logLines = createInterface({ input: child.stdout });
  const [listeningLine] = await Promise.race([
    once(logLines, 'line'),
    exit.then(([exitCode]) =>
      Promise.reject(new Error(`${entryPoint} exited with code ${exitCode}.`)),
    ),
  ]);
  // The remaining output is discarded, but must be read, or the process blocks on a full pipe.
  logLines.close();
  child.stdout.resume();

  const { port } = JSON.parse(listeningLine);
  return {
    port,
    pid: child.pid,
    url: `http://127.0.0.1:${port}`,
    /** Sends `signal` and returns the exit code. */
    async stop(signal = 'SIGTERM') {
      child.kill(signal);
      const [exitCode] = await exit;
      return exitCode;
    },
  };
}
