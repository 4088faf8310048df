import { fork } from 'node:child_process';
import { once } from 'node:events';

/** Starts the real server on a temporary database, and returns the function that stops it. */
export default async function startTestServer() {
  const server = fork('dev/e2e-main.ts', { cwd: 'server', execArgv: ['--import', 'tsx'] });
  const exit = once(server, 'exit');
  const [message] = await Promise.race([once(server, 'message'), exit]);
  if (!message?.apiPort) {
    process.exit(1);
  }
  process.env.E2E_API_URL = `http://localhost:${message.apiPort}`;
  process.env.E2E_FIXTURE_URL = `http://127.0.0.1:${message.fixturePort}`;

  return async () => {
    server.disconnect();
    await exit;
  };
}
