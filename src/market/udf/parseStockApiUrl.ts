/** HTTPS, a host and an optional path. The API key travels in a header, so nothing else is needed. */
const BASE_URL_PATTERN = /^https:\/\/[^\s/?#@]+(\/[^\s?#]*)?$/i;

/** Returns the base URL without a trailing slash, or null when `value` is unset or blank. */
export function parseStockApiUrl(value: string | undefined): string | null {
  const url = value?.trim();
  if (!url) return null;
  if (BASE_URL_PATTERN.test(url)) return url.replace(/\/+$/, '');
  // The message omits `value`, which may contain a credential.
  throw new Error(
    'EXPO_PUBLIC_STOCK_API_URL must be an HTTPS URL without credentials, query or fragment, such as https://stocks.example.com/udf',
  );
}
