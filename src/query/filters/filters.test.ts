import { createIndexWith, createUpsert, findPaths } from '@test/engine/indexFixtures';

describe('kind: and ext:', () => {
  const index = createIndexWith([
    'a.apk',
    'b.bin',
    'c.jpg/',
    'd.JPG',
    'e.mkv',
    'f.opus',
    'g.pdf',
    'h.tar.gz',
    'i.e\u0301t',
  ]);

  test.each([
    ['kind:images', ['d.JPG']],
    ['kind:image', ['d.JPG']],
    ['kind:videos', ['e.mkv']],
    ['kind:documents', ['g.pdf']],
    ['kind:folder', ['c.jpg']],
    ['kind:audio', ['f.opus']],
    ['kind:archives', ['h.tar.gz']],
    ['kind:app', ['a.apk']],
    ['kind:other', ['b.bin', 'i.e\u0301t']],
    ['jpg kind:files', ['d.JPG']],
    ['kind:apps,folders', ['a.apk', 'c.jpg']],
    ['kind:apps,videos kind:videos', ['e.mkv']],
    ['ext:jpg', ['d.JPG']],
    ['ext:.PDF,gz', ['g.pdf', 'h.tar.gz']],
    ['ext:pd', []],
    ['ext:ét', ['i.e\u0301t']],
  ])('%p finds %j', (query, expected) => {
    expect(findPaths(index, query)).toEqual(expected);
  });
});

describe('size:', () => {
  const sizes = [0, 1023, 1024, 1025, 1536, 1024 ** 2, 1024 ** 3, 1024 ** 4];
  const index = createIndexWith([
    ...sizes.map((size) => createUpsert(String(size), { size })),
    createUpsert('unknown', { size: null }),
    'directory/',
  ]);

  test.each([
    ['size:<1kb', [0, 1023]],
    ['size:<=1k', [0, 1023, 1024]],
    ['size:<1', [0]],
    ['size:<0', []],
    ['size:<1023.5b', [0, 1023]],
    ['size:>1kb size:<1.5kb', [1025]],
    ['size:>=1,5kb size:<1m', [1536]],
    ['size:>=1g', [1024 ** 3, 1024 ** 4]],
    ['size:>.5tb', [1024 ** 4]],
    ['size:1025..1mb', [1025, 1536, 1024 ** 2]],
    ['size:1kb..1024', [1024]],
    ['size:>=0', sizes],
  ])('%p finds the sizes %j', (query, expected) => {
    expect(findPaths(index, query).map(Number)).toEqual(expected);
  });
});

describe('modified:', () => {
  const index = createIndexWith([
    createUpsert('first', { modifiedAt: new Date(2026, 5, 15).getTime() }),
    createUpsert('last', { modifiedAt: new Date(2026, 5, 16).getTime() - 1 }),
    createUpsert('next', { modifiedAt: new Date(2026, 5, 16).getTime() }),
    createUpsert('previous', { modifiedAt: new Date(2026, 5, 15).getTime() - 1 }),
    createUpsert('unknown', { modifiedAt: 0 }),
  ]);

  test.each([
    ['modified:today', ['first', 'last']],
    ['modified:>today', ['next']],
    ['modified:<2026-06-15', ['previous']],
    ['modified:1969..1970', []],
  ])('%p finds %j on 15 June 2026', (query, expected) => {
    expect(findPaths(index, query)).toEqual(expected);
  });
});
