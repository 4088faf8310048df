// Fails a test that logs an error or a warning. A test that expects one mocks the console method.
import { format } from 'node:util';

const messages = [];

beforeEach(() => {
  for (const method of ['error', 'warn']) {
    jest.spyOn(console, method).mockImplementation((...args) => messages.push(format(...args)));
  }
});

afterEach(() => {
  const unexpectedMessages = new Set(messages.splice(0));
  if (unexpectedMessages.size > 0) {
    throw new Error(`Unexpected console output:\n\n${[...unexpectedMessages].join('\n\n')}`);
  }
});
