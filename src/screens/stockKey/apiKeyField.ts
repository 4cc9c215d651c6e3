/** Secure storage can refuse a longer value. */
const MAX_API_KEY_LENGTH = 2048;

/** The key is sent as a Bearer token, and an HTTP header value carries only ASCII safely. */
const VISIBLE_ASCII = /^[!-~]+$/;

type ApiKeyFieldResult = { apiKey: string; error: null } | { apiKey: null; error: string };

function findApiKeyError(apiKey: string): string | null {
  if (apiKey === '') return 'Enter your key.';
  if (apiKey.length > MAX_API_KEY_LENGTH) return 'This is too long for a key. Paste only the key.';
  if (/\s/.test(apiKey)) return 'A key has no spaces or line breaks in it. Paste only the key.';
  if (!VISIBLE_ASCII.test(apiKey)) {
    return 'A key has no accents, curly quotes or hidden characters. Copy it again from your provider.';
  }
  return null;
}

/** Removes the whitespace around a pasted key. An error never repeats any part of the key. */
export function validateApiKeyField(text: string): ApiKeyFieldResult {
  const apiKey = text.trim();
  const error = findApiKeyError(apiKey);
  return error === null ? { apiKey, error } : { apiKey: null, error };
}
