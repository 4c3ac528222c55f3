import { format } from 'node:util';
import fc from 'fast-check';

fc.configureGlobal({ seed: 20270111, numRuns: 200 });

// A console error or warning fails its test. A test that expects one replaces the method with `jest.spyOn`.
const consoleMessages = [];
const recordMessage = (...values) => consoleMessages.push(format(...values));
console.error = recordMessage;
console.warn = recordMessage;

afterEach(() => {
  const messages = consoleMessages.splice(0);
  if (messages.length > 0) throw new Error(`Unexpected console output:\n${messages.join('\n')}`);
});
