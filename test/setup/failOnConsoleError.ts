import { format } from 'node:util';

const logError = console.error;
const loggedErrors: string[] = [];

// Not a `jest.spyOn`, whose calls a test could erase with `jest.clearAllMocks`.
console.error = (...values: unknown[]) => {
  loggedErrors.push(format(...values));
  logError(...values);
};

afterEach(() => {
  const [firstError] = loggedErrors.splice(0);
  if (firstError !== undefined) throw new Error(`The test called console.error: ${firstError}`);
});
