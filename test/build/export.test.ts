import { readFileSync, statSync } from 'node:fs';
import path from 'node:path';

import { beforeAll, describe, expect, test } from 'vitest';

import { createTemporaryDirectory, PROJECT_ROOT, runExpo } from './expoCli';

const outputDirectory = createTemporaryDirectory();

function readJson(filePath: string) {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

function getBytecodePath(platform: string): string {
  const { fileMetadata } = readJson(path.join(outputDirectory, 'metadata.json'));
  return path.join(outputDirectory, fileMetadata[platform].bundle);
}

/** Returns the bundle's modules as paths from the project root, such as `/src/App.tsx`. */
function listModules(platform: string): string[] {
  return readJson(`${getBytecodePath(platform)}.map`).sources;
}

beforeAll(async () => {
  const platformArgs = ['--platform', 'ios', '--platform', 'android'];
  const outputArgs = ['--source-maps', '--output-dir', outputDirectory];
  await runExpo(['export', ...platformArgs, ...outputArgs], PROJECT_ROOT);
});

describe.each(['ios', 'android'])('the %s bundle', (platform) => {
  test('holds no development or test code', () => {
    const nonProductionPattern = /^\/(dev|test|e2e|scripts)\/|^\/src\/.*\.test\./;

    const modules = listModules(platform).filter((module) => nonProductionPattern.test(module));

    expect(modules).toEqual([]);
  });

  test('holds the five exchange adapters and the stock client', () => {
    expect(listModules(platform)).toEqual(
      expect.arrayContaining([
        '/src/market/exchanges/binance.ts',
        '/src/market/exchanges/okx.ts',
        '/src/market/exchanges/bybit.ts',
        '/src/market/exchanges/coinbase.ts',
        '/src/market/exchanges/kraken.ts',
        '/src/market/udf/createUdfStockSource.ts',
      ]),
    );
  });

  test('holds only its own widget publisher', () => {
    const modules = listModules(platform).filter((module) => module.includes('/widgetPublisher'));

    expect(modules).toEqual([`/src/platform/widgets/widgetPublisher.${platform}.ts`]);
  });
});

test('the iOS bytecode is under 6 MB', async ({ annotate }) => {
  const byteCount = statSync(getBytecodePath('ios')).size;
  await annotate(`${byteCount} bytes`);

  expect(byteCount).toBeLessThan(6_000_000);
});
