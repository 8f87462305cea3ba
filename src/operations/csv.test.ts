import Papa from 'papaparse';

import { createCsvFileName, createCsvReader } from './csv';

const HEADER_LINE = '\ufeffname,path,size_bytes,modified_iso,kind\r\n';

function createEntry(overrides = {}) {
  const name = overrides.name ?? 'a.pdf';
  const defaults = { size: 12, modifiedAt: 0, kind: 'document', isDirectory: false };
  return { name, path: `Docs/${name}`, ...defaults, ...overrides };
}

async function readChunks(entries, onProgress?) {
  const rows = entries.map((_, row) => row);
  const readChunk = createCsvReader({ getEntry: (row) => entries[row] }, rows, onProgress);
  const chunks = [];
  for (let chunk = await readChunk(); chunk !== null; chunk = await readChunk()) chunks.push(chunk);
  return chunks;
}

const readText = async (entries) => (await readChunks(entries)).join('');
const readRecords = async (entries) =>
  Papa.parse(await readText(entries), { header: true, skipEmptyLines: true }).data;

describe('createCsvReader', () => {
  test('no rows give a byte order mark and the header', async () => {
    expect(await readText([])).toBe(HEADER_LINE);
  });

  test('a file with an unknown time gives a CRLF line with an empty modified_iso', async () => {
    expect(await readText([createEntry()])).toBe(`${HEADER_LINE}a.pdf,Docs/a.pdf,12,,document\r\n`);
  });

  test('a directory gives an empty size and the kind that users see', async () => {
    const entry = createEntry({ name: 'Tax', isDirectory: true, kind: 'directory', size: null });
    expect(await readText([entry])).toBe(`${HEADER_LINE}Tax,Docs/Tax,,,folder\r\n`);
  });

  test('a modification time gives the local time and its offset', async () => {
    const modifiedAt = new Date(2025, 2, 12, 14, 30, 5).getTime();
    const [record] = await readRecords([createEntry({ modifiedAt })]);
    expect(record.modified_iso).toMatch(/^2025-03-12T14:30:05(Z|[+-]\d\d:\d\d)$/);
    expect(Date.parse(record.modified_iso)).toBe(modifiedAt);
  });

  test.each(['a,b.txt', 'say "hi".txt', 'two\nlines.txt', ' padded ', '🏖 שלום.jpg'])(
    'the name %j survives a round trip',
    async (name) => {
      const [record] = await readRecords([createEntry({ name })]);
      expect(record).toMatchObject({ name, path: `Docs/${name}` });
    },
  );

  test.each(['=1+1', '+1', '-1', '@sum', '\tx', '\rx', '=1+1\nsecond line', '=a\u2028b'])(
    'the name %j gets a leading apostrophe',
    async (name) => {
      const [record] = await readRecords([createEntry({ name })]);
      expect(record.name).toBe(`'${name}`);
    },
  );

  test('a path that starts like a formula gets a leading apostrophe', async () => {
    const [record] = await readRecords([createEntry({ path: '=Root/a.pdf' })]);
    expect(record.path).toBe("'=Root/a.pdf");
  });

  test('4,321 rows arrive in order, in several chunks, with rising progress', async () => {
    const entries = Array.from({ length: 4321 }, (_, row) => createEntry({ name: `f${row}` }));
    const progress = [];
    const chunks = await readChunks(entries, (rowCount) => progress.push(rowCount));
    const lines = chunks.join('').trimEnd().split('\r\n').slice(1);
    expect(lines.map((line) => line.split(',')[0])).toEqual(entries.map(({ name }) => name));
    expect(progress).toEqual([0, 2000, 4000, 4321]);
  });
});

test('createCsvFileName of 5 March 2026 at 09:07 gives search-export-20260305-0907.csv', () => {
  expect(createCsvFileName(new Date(2026, 2, 5, 9, 7).getTime())).toBe(
    'search-export-20260305-0907.csv',
  );
});
