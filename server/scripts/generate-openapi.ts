import { readFile, writeFile } from 'node:fs/promises';
import { buildOpenApiDocument } from '../src/http/openapi.js';
import { OperatorError, runMain } from '../src/process.js';
import { createApiRouter } from '../src/routes.js';

const OUTPUT_URL = new URL('../openapi.json', import.meta.url);

runMain(async () => {
  const content = `${JSON.stringify(buildOpenApiDocument(createApiRouter()), null, 2)}\n`;
  if (!process.argv.includes('--check')) {
    await writeFile(OUTPUT_URL, content);
  } else if (content !== (await readFile(OUTPUT_URL, 'utf8'))) {
    throw new OperatorError('server/openapi.json is out of date. Run `npm run generate:api`.');
  }
});
