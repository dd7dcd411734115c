import {format} from 'node:util';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation(() => {}).
const CHECKED_METHODS = ['error', 'warn'];
// @react-navigation/stack triggers this warning on its first transition; the app does not use InteractionManager.
const LIBRARY_WARNING = 'InteractionManager has been deprecated';
const recordedMessages = [];

function recordConsoleOutput() {
  for (const method of CHECKED_METHODS) {
    console[method] = (...values) => recordedMessages.push(`console.${method}: ${format(...values)}`);
  }
}

function assertNoConsoleOutput() {
  const messages = recordedMessages.splice(0).filter(message => !message.includes(LIBRARY_WARNING));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
}

// The first call covers output from importing the test file's modules.
recordConsoleOutput();
beforeEach(recordConsoleOutput);
afterEach(assertNoConsoleOutput);
