import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

import { NodeFileSource } from './nodeFileSource';

let rootPath;

async function listRoot() {
  const source = new NodeFileSource();
  const [listing] = await source.listDirectories([
    { root: source.getRoot(rootPath), relativePath: '' },
  ]);
  return listing;
}

beforeEach(() => {
  rootPath = fs.mkdtempSync(path.join(os.tmpdir(), 'node-file-source-'));
  fs.writeFileSync(path.join(rootPath, 'a.txt'), '');
});

afterEach(() => {
  jest.restoreAllMocks();
  fs.rmSync(rootPath, { recursive: true });
});

test('a name that vanishes during a listing makes it partial and keeps the other names', async () => {
  jest.spyOn(fs, 'readdirSync').mockReturnValueOnce(['vanished.txt', 'a.txt']);
  expect(await listRoot()).toMatchObject({ status: 'partial', children: [{ name: 'a.txt' }] });
});

// File modes do not restrict the superuser, so the error is injected.
test('EACCES from readdir gives a denied listing', async () => {
  jest.spyOn(fs, 'readdirSync').mockImplementationOnce(() => {
    throw Object.assign(new Error('permission denied'), { code: 'EACCES' });
  });
  expect(await listRoot()).toEqual({ status: 'denied', children: [] });
});
