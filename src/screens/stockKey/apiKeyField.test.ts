import { expect, test } from 'vitest';

import { validateApiKeyField } from './apiKeyField';

test.each(['aB3-_.~+/=', '  aB3-_.~+/= ', 'aB3-_.~+/=\r\n', '\t\u00A0aB3-_.~+/='])(
  '%j gives the key without surrounding whitespace',
  (text) => {
    expect(validateApiKeyField(text)).toEqual({ apiKey: 'aB3-_.~+/=', error: null });
  },
);

test.each([
  ['a blank field', ' \n', 'Enter your key.'],
  ['an inner space', 'Bearer abc123', 'no spaces or line breaks'],
  ['an inner line break', 'abc\r\n123', 'no spaces or line breaks'],
  ['a curly quote', '“abc123”', 'no accents, curly quotes or hidden characters'],
  ['an accented letter', 'abcé123', 'no accents, curly quotes or hidden characters'],
  ['a zero-width space', 'abc\u200B123', 'no accents, curly quotes or hidden characters'],
  ['a control character', 'abc\u007F123', 'no accents, curly quotes or hidden characters'],
  ['a text of 2,049 characters', 'a'.repeat(2049), 'too long for a key'],
])('%s is refused with the cause', (_description, text, expectedMessage) => {
  expect(validateApiKeyField(text)).toEqual({
    apiKey: null,
    error: expect.stringContaining(expectedMessage),
  });
});
