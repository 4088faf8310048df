import { once } from 'node:events';
import { createServer, type RequestListener } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { startJobWorker } from './jobs/job-worker.js';
import { OperatorError } from './process.js';
import type { Services } from './services.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;

export interface RunningServer {
  port: number;
  /** Stops accepting connections, and resolves when the requests in progress have finished. */
  stop: () => Promise<void>;
}

export async function listenOnPort(
  listener: RequestListener,
  port: number,
  host?: string,
): Promise<RunningServer> {
  const httpServer = createServer(listener).listen(port, host);
  await once(httpServer, 'listening').catch((error: Error) => {
    throw new OperatorError(`Cannot listen on PORT ${port}: ${error.message}`);
  });

  async function stopServer(): Promise<void> {
    const timeout = setTimeout(() => httpServer.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await once(httpServer.close(), 'close');
    clearTimeout(timeout);
  }

  return { port: (httpServer.address() as AddressInfo).port, stop: stopServer };
}

/** Starts the HTTP server and the job worker. */
export async function startServer(services: Services): Promise<RunningServer> {
  const httpServer = await listenOnPort(createApp(services), services.config.port);
  const jobWorker = startJobWorker(services);
  return {
    port: httpServer.port,
    stop: async () => {
      await Promise.all([httpServer.stop(), jobWorker.stop()]);
    },
  };
}
