import { once } from 'node:events';
import express from 'express';
import { closeDatabase, connectDatabase } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrator.js';
import { Membership, type Role } from '../src/database/models/membership.js';
import { runMain, waitForShutdownSignal } from '../src/process.js';
import { listenOnPort, startServer } from '../src/server.js';
import { seedDemoData } from './demo/index.js';
import { insertDomain, insertUser, TEST_PASSWORD } from './factories.js';
import { createDevelopmentServices } from './services.js';
import { createTemporaryEnvironment, removeTemporaryEnvironment } from './temporary-environment.js';

async function createAccount(
  displayName: string,
  membership?: { domainId: string; role: Role },
): Promise<object> {
  const user = await insertUser(displayName);
  if (membership) {
    await Membership.create({ ...membership, userId: user.id });
  }
  return { userId: user.id, displayName, email: user.email, password: TEST_PASSWORD };
}

/** Creates an empty domain with one account per role, so that each test has data of its own. */
async function createCompany(): Promise<object> {
  const { id: domainId, name, inviteCode } = await insertDomain('Acme Heating');
  return {
    domainId,
    name,
    inviteCode,
    admin: await createAccount('Ada Brandt', { domainId, role: 'admin' }),
    manager: await createAccount('Max Keller', { domainId, role: 'manager' }),
    member: await createAccount('Mia Novak', { domainId, role: 'member' }),
    nonMember: await createAccount('Olli Virtanen'),
  };
}

// Playwright forks this entry, receives its ports over IPC, and disconnects to stop it.
runMain(async () => {
  const shutdownRequest = Promise.race([once(process, 'disconnect'), waitForShutdownSignal()]);
  const environment = await createTemporaryEnvironment('e2e');
  try {
    const services = createDevelopmentServices({ ...environment, PORT: '0' });
    await connectDatabase(environment.DATABASE_URL);
    await migrateDatabase();
    await seedDemoData(services.fileStorage);

    const apiServer = await startServer(services);
    const fixtureApp = express().post('/companies', async (_request, response) => {
      response.json(await createCompany());
    });
    const fixtureServer = await listenOnPort(fixtureApp, 0, '127.0.0.1');
    process.send?.({ apiPort: apiServer.port, fixturePort: fixtureServer.port });

    await shutdownRequest;
    await Promise.all([apiServer.stop(), fixtureServer.stop()]);
    await closeDatabase();
  } finally {
    await removeTemporaryEnvironment(environment);
  }
});
