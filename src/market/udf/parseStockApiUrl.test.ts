import { expect, test } from 'vitest';

import { parseStockApiUrl } from './parseStockApiUrl';

test.each([undefined, '', '  '])('%j means that no stock service is configured', (value) => {
  expect(parseStockApiUrl(value)).toBeNull();
});

test.each([
  ['https://stocks.test', 'https://stocks.test'],
  ['https://stocks.test:8443/v1/udf', 'https://stocks.test:8443/v1/udf'],
  [' https://stocks.test/udf/\n', 'https://stocks.test/udf'],
])('%j gives the base URL %s', (value, expectedUrl) => {
  expect(parseStockApiUrl(value)).toBe(expectedUrl);
});

test.each([
  'http://stocks.test',
  'stocks.test',
  'https://',
  'https://user:secret@stocks.test',
  'https://stocks.test/udf?token=secret',
  'https://stocks.test/udf#top',
])('%s is refused with the name of the setting', (value) => {
  expect(() => parseStockApiUrl(value)).toThrow('EXPO_PUBLIC_STOCK_API_URL must be an HTTPS URL');
});
