import { format } from 'node:util';

/** react-native-toast-notifications renders React Native's deprecated SafeAreaView. */
const KNOWN_LIBRARY_WARNING = /^SafeAreaView has been deprecated/;

/** Makes a test fail when it writes an error or a warning to the console. */
export function failOnConsoleOutput() {
  const messages: string[] = [];
  const recordMessage = (...parts: unknown[]) => void messages.push(format(...parts));

  beforeEach(() => {
    jest.spyOn(console, 'error').mockImplementation(recordMessage);
    jest.spyOn(console, 'warn').mockImplementation(recordMessage);
  });

  afterEach(() => {
    const unexpected = messages.splice(0).find((message) => !KNOWN_LIBRARY_WARNING.test(message));
    if (unexpected) throw new Error(`Unexpected console output: ${unexpected}`);
  });
}
