import { closeDatabase, connectDatabase } from '../src/database/connection.js';
import { runMain, waitForShutdownSignal } from '../src/process.js';
import { startServer } from '../src/server.js';
import { getDevelopmentDatabaseUrl } from './databases.js';
import { EMPTY_DOMAIN_INVITE_CODE } from './demo/company.js';
import { TEST_PASSWORD } from './factories.js';
import { createDevelopmentServices } from './services.js';

runMain(async () => {
  const services = createDevelopmentServices({ DATABASE_URL: getDevelopmentDatabaseUrl() });
  await connectDatabase(services.config.databaseUrl);
  const server = await startServer(services);
  console.log(`
Worklane preview  http://localhost:8081/preview.html
API               http://localhost:${server.port}

Test logins, all with the password ${TEST_PASSWORD}
  admin      anna@norfield.example
  manager    maya@norfield.example
  member     jon@norfield.example
  no domain  noor@newcomer.example
Invite code of the empty domain: ${EMPTY_DOMAIN_INVITE_CODE}
`);

  await waitForShutdownSignal();
  await server.stop();
  await closeDatabase();
});
