import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { runSearchCommand } from './runSearchCommand';

const FILE_SIZES = {
  'Tax/invoice 10.pdf': 1,
  'invoice 2.pdf': 3,
  '.invoice': 0,
  'Game.app/invoice': 0,
};
const MODIFIED_AT = new Date(2026, 2, 12, 9, 30);

let rootPath;

beforeAll(() => {
  rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'filespot-search-'));
  for (const [relativePath, size] of Object.entries(FILE_SIZES)) {
    const filePath = path.join(rootPath, relativePath);
    fs.mkdirSync(path.dirname(filePath), { recursive: true });
    fs.writeFileSync(filePath, 'x'.repeat(size));
    fs.utimesSync(filePath, MODIFIED_AT, MODIFIED_AT);
  }
  fs.symlinkSync(rootPath, path.join(rootPath, 'Tax/loop'));
});

afterAll(() => fs.rmSync(rootPath, { recursive: true }));

async function readOutput(...args) {
  let output = '';
  for await (const chunk of runSearchCommand(['--root', rootPath, ...args], () => {}))
    output += chunk;
  return output;
}

const readLine = async (...args) => JSON.parse(await readOutput(...args));

test.each([
  [[], ['invoice 2.pdf', 'Tax/invoice 10.pdf']],
  [['--descending'], ['Tax/invoice 10.pdf', 'invoice 2.pdf']],
  [
    ['--sort', 'size'],
    ['Tax/invoice 10.pdf', 'invoice 2.pdf'],
  ],
  [['--include-hidden'], ['.invoice', 'invoice 2.pdf', 'Tax/invoice 10.pdf']],
  [['--include-packages'], ['Game.app/invoice', 'invoice 2.pdf', 'Tax/invoice 10.pdf']],
])('"invoice" with the options %j lists %j', async (args, paths) => {
  expect(await readLine(...args, 'invoice')).toEqual({
    query: 'invoice',
    paths,
    invalidTokens: [],
    hints: [],
  });
});

test('--now decides what modified:today means', async () => {
  const { paths } = await readLine('--now', '2026-03-12T23:00', 'modified:today *.pdf');
  expect(paths).toHaveLength(2);
});

test('a query of one invalid token names it and lists nothing', async () => {
  expect(await readLine('size:big')).toMatchObject({ paths: [], invalidTokens: ['size:big'] });
});

test('a misspelled term gets its correction as a hint', async () => {
  expect(await readLine('invocie')).toMatchObject({ paths: [], hints: ['invoice'] });
});

test('--csv prints the header and one record for each match', async () => {
  const lines = (await readOutput('--csv', '2.pdf')).split('\r\n');
  expect(lines).toEqual([
    '\ufeffname,path,size_bytes,modified_iso,kind',
    expect.stringContaining(`invoice 2.pdf,${path.basename(rootPath)}/invoice 2.pdf,3,2026-03-12T`),
    '',
  ]);
});

test.each([
  ['no query', [], 'QUERY is required'],
  ['an unknown option', ['--fast', 'a'], "Unknown option '--fast'"],
  ['an unknown sort field', ['--sort', 'age', 'a'], '--sort "age" is not one of'],
  ['a malformed time', ['--now', 'noon', 'a'], '--now "noon" is not an ISO 8601 time'],
  ['a missing root', ['--root', 'absent', 'a'], '--root "absent" is not a directory'],
  ['501 characters', ['a'.repeat(501)], 'the limit is 500'],
  ['--csv with two queries', ['--csv', 'a', 'b'], '--csv takes one QUERY'],
])('%s is refused', async (_, args, message) => {
  await expect(readOutput(...args)).rejects.toThrow(message);
});

describe('npm run search', () => {
  const runScript = (...args) =>
    spawnSync('npm', ['run', '-s', 'search', '--', ...args], { encoding: 'utf8' });

  test('two queries print two lines and exit with 0', () => {
    const { status, stdout } = runScript('--root', rootPath, 'loop', 'game');
    const lines = stdout.trimEnd().split('\n');
    expect(lines.map((line) => JSON.parse(line).paths)).toEqual([['Tax/loop'], ['Game.app']]);
    expect(status).toBe(0);
  });

  test('no --root prints one line to standard error and exits with 1', () => {
    expect(runScript('a')).toMatchObject({
      status: 1,
      stdout: '',
      stderr: expect.stringMatching(/^search: --root is required.*\n$/),
    });
  });
});
