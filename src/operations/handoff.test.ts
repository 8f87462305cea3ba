import { CancellationSource } from '@/lib/cancellation';
import { createMemoryFixture } from '@test/operationsFixture';

import { prepareEntries, verifyEntries } from './handoff';

/** `a.pdf` is dataless until `downloadFile` has succeeded, if `isDownloadEffective`. */
function createDatalessFixture({ isDownloadEffective = true } = {}) {
  const fixture = createMemoryFixture({ 'a.pdf': 'remote' });
  const { fileSource, context, faults } = fixture;
  const countDownloads = () =>
    faults.calls.filter(({ method }) => method === 'downloadFile').length;
  const statEntry = fileSource.statEntry.bind(fileSource);
  fileSource.statEntry = async (location) => ({
    ...(await statEntry(location)),
    isDataless: !isDownloadEffective || countDownloads() === 0,
  });
  const runHandoff = (handoff) =>
    handoff(context, [fixture.getEntry('a.pdf')], { cancellation: new CancellationSource() });
  return { countDownloads, runHandoff };
}

describe('a dataless file', () => {
  test('is downloaded by prepareEntries', async () => {
    const { countDownloads, runHandoff } = createDatalessFixture();
    expect(await runHandoff(prepareEntries)).toMatchObject({ succeededCount: 1 });
    expect(countDownloads()).toBe(1);
  });

  test('is not downloaded by verifyEntries', async () => {
    const { countDownloads, runHandoff } = createDatalessFixture();
    expect(await runHandoff(verifyEntries)).toMatchObject({ succeededCount: 1 });
    expect(countDownloads()).toBe(0);
  });

  test('that stays dataless after its download fails as notDownloaded', async () => {
    const { runHandoff } = createDatalessFixture({ isDownloadEffective: false });
    const { failures } = await runHandoff(prepareEntries);
    expect(failures).toEqual([{ path: 'Source/a.pdf', reason: 'notDownloaded' }]);
  });
});
