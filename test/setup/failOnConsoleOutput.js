import {format} from 'node:util';

// A test that expects output replaces the method: jest.spyOn(console, 'error').mockImplementation(() => {}).
const CHECKED_METHODS = ['error', 'warn'];
const LIBRARY_MESSAGES = [
  // @react-navigation/stack triggers this on its first transition; the app does not use InteractionManager.
  'InteractionManager has been deprecated',
  // @react-navigation/bottom-tabs sets internal state on a 32 ms timer after each tab change, which no test can await.
  'An update to BottomTabView inside a test was not wrapped in act',
  // FlatList recalculates its rendered rows on a 50 ms timer after each update, which no test can await either.
  'An update to VirtualizedList inside a test was not wrapped in act',
];
const recordedMessages = [];

function recordConsoleOutput() {
  for (const method of CHECKED_METHODS) {
    console[method] = (...values) => recordedMessages.push(`console.${method}: ${format(...values)}`);
  }
}

function assertNoConsoleOutput() {
  const messages = recordedMessages.splice(0).filter(message => !LIBRARY_MESSAGES.some(text => message.includes(text)));
  if (messages.length > 0) {
    throw new Error(`Unexpected console output:\n\n${messages.join('\n\n')}`);
  }
}

// The first call covers output from importing the test file's modules.
recordConsoleOutput();
beforeEach(recordConsoleOutput);
afterEach(assertNoConsoleOutput);
