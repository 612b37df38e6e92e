import {format} from 'node:util';

// @react-navigation/stack reads this export of React Native as it loads.
const STACK_IMPORT_WARNING = 'InteractionManager has been deprecated';

const messages = [];
for (const method of ['warn', 'error']) {
  jest
    .spyOn(console, method)
    .mockImplementation((...args) => messages.push(format(...args)));
}

/** Any warning or error that a test does not take fails it. */
export function takeConsoleMessages() {
  return messages
    .splice(0)
    .filter(message => !message.startsWith(STACK_IMPORT_WARNING));
}

afterEach(() => expect(takeConsoleMessages()).toEqual([]));
