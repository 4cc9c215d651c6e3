import * as fc from 'fast-check';
import { describe, expect, test } from 'vitest';

import { USER_DATA_V1_TEXT } from '../../test/fixtures/storedFiles';
import {
  buildAlert,
  buildInstrument,
  buildInstruments,
  buildPosition,
  buildUserData,
} from '../../test/fixtures/userData';
import { userDataArbitrary } from '../../test/fixtures/userDataArbitrary';
import {
  assertValidChange,
  createDocument,
  parseDocument,
  serializeDocument,
  type DocumentProblem,
} from './userDataDocument';

const bitcoin = buildInstrument('BTC/USDT');
const validData = buildUserData({ instruments: [bitcoin], positions: [buildPosition()] });
const validDocument = createDocument(validData);

function matchProblem(problem: Partial<DocumentProblem>) {
  return expect.objectContaining({ problem: expect.objectContaining(problem) });
}

describe('parseDocument', () => {
  test('a version 1 document opens with every record and setting', () => {
    const document = JSON.parse(USER_DATA_V1_TEXT);

    const data = parseDocument(document);

    expect({ format: 'tenki-user-data', version: 1, ...data }).toEqual(document);
  });

  test('any serialised data parses to the same data', () => {
    fc.assert(
      fc.property(userDataArbitrary, (data) => {
        expect(parseDocument(JSON.parse(serializeDocument(data)))).toEqual(data);
      }),
    );
  });

  test('instruments are ordered by sortIndex', () => {
    const instruments = [{ ...bitcoin, sortIndex: 5 }, buildInstrument('AAPL')];

    const data = parseDocument({ ...validDocument, instruments });

    expect(data.instruments.map(({ id }) => id)).toEqual(['AAPL', 'BTC/USDT']);
  });

  test('a newer version is reported before its fields are validated', () => {
    expect(() => parseDocument({ version: 2, watchlist: [] })).toThrow(
      matchProblem({ kind: 'newer_version', version: 2 }),
    );
  });

  test.each([
    [['version'], { version: '1' }],
    [['alerts'], { alerts: undefined }],
    [['instruments', 0, 'id'], { instruments: [{ ...bitcoin, base: 'ETH' }] }],
    [['instruments', 0, 'primarySource'], { instruments: [{ ...bitcoin, primarySource: 'ftx' }] }],
    [['alerts', 0, 'target'], { alerts: [buildAlert({ target: 0 })] }],
    [['alerts', 0, 'target'], { alerts: [buildAlert({ target: 1.1e15 })] }],
    [['alerts', 0, 'armedAt'], { alerts: [buildAlert({ armedAt: 1e16 })] }],
    [['positions', 0, 'quantity'], { positions: [buildPosition({ quantity: -1 })] }],
    [['positions', 0, 'quantity'], { positions: [buildPosition({ quantity: 1e308 })] }],
    [['positions', 0, 'avgPrice'], { positions: [buildPosition({ avgPrice: 9e-19 })] }],
    [['positions', 0, 'broker'], { positions: [buildPosition({ broker: 'x'.repeat(41) })] }],
    [['positions', 0, 'note'], { positions: [buildPosition({ note: 'x'.repeat(201) })] }],
    [
      ['settings', 'signalTimeframes'],
      { settings: { ...validData.settings, signalTimeframes: ['4h', '4h'] } },
    ],
  ])('an invalid value at %j is reported with its path', (path, fields) => {
    expect(() => parseDocument({ ...validDocument, ...fields })).toThrow(
      matchProblem({ kind: 'invalid_field', path }),
    );
  });
});

describe('assertValidChange', () => {
  test('a new record that JSON cannot represent is refused', () => {
    const data = { ...validData, alerts: [buildAlert({ target: Infinity })] };

    expect(() => assertValidChange(data, validData)).toThrow(
      matchProblem({ kind: 'invalid_field' }),
    );
  });

  test('removing an instrument without its position is refused', () => {
    expect(() => assertValidChange({ ...validData, instruments: [] }, validData)).toThrow(
      matchProblem({ kind: 'missing_instrument' }),
    );
  });

  test('one instrument added to 100 valid ones is refused', () => {
    const fullData = buildUserData({ instruments: buildInstruments(100) });
    const data = { ...fullData, instruments: [...fullData.instruments, bitcoin] };

    expect(() => assertValidChange(data, fullData)).toThrow(
      matchProblem({ kind: 'too_many_instruments', instrumentCount: 101 }),
    );
  });
});

describe('serializeDocument', () => {
  function buildDataWithNotes(note: string) {
    return { ...validData, positions: Array(3000).fill(buildPosition({ note })) };
  }

  test('1.1 MB of data is accepted', () => {
    expect(() => serializeDocument(buildDataWithNotes('x'.repeat(200)))).not.toThrow();
  });

  test('the limit counts bytes, so the same length in three-byte characters is refused', () => {
    expect(() => serializeDocument(buildDataWithNotes('天'.repeat(200)))).toThrow(
      'Tenki can store up to 1.5 MB of alerts and positions, and this would be more.',
    );
  });
});
