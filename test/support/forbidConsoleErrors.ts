import { format } from 'node:util';

const consoleErrors: Error[] = [];

// Each call is stored as an Error, so that the failure shows the stack of its caller.
for (const methodName of ['error', 'warn'] as const) {
  console[methodName] = (...parameters) => {
    consoleErrors.push(new Error(`console.${methodName} was called: ${format(...parameters)}`));
  };
}

/** Returns and clears the console errors and warnings so far, for a test that asserts on them. */
export function takeConsoleErrors() {
  return consoleErrors.splice(0);
}

afterEach(() => {
  const errors = takeConsoleErrors();
  if (errors.length > 0) throw new Error(errors.map(({ stack }) => stack).join('\n\n'));
});
