import { execFile } from 'node:child_process';
import { inject } from 'vitest';

export function runScript(scriptPath, args = [], { input = '', environment = {} } = {}) {
  return new Promise((resolve) => {
    const env = { ...process.env, ...inject('environment'), ...environment };
    const child = execFile(
      process.execPath,
      ['--import', 'tsx', scriptPath, ...args],
      { env },
      (_error, stdout, stderr) => resolve({ exitCode: child.exitCode, stdout, stderr }),
    );
    child.stdin.end(input);
  });
}

export function runAdminCommand(args, options) {
  return runScript('src/cli/admin.ts', args, options);
}
