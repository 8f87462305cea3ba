import { runTaskSynchronously } from '@/lib/task';
import {
  applyChanges,
  BY_PATH,
  createIndexWith,
  createUpsert,
  findPaths,
  parseTokens,
  searchIndex,
} from '@test/engine/indexFixtures';

const NUMBERED_NAMES = Array.from({ length: 3000 }, (_, number) => `file ${2999 - number}`);

describe('filters', () => {
  it('matches no directory and no unknown size with a size filter', () => {
    const index = createIndexWith(['a/', createUpsert('b', { size: null }), 'c']);
    expect(findPaths(index, 'size:<1mb')).toEqual(['c']);
  });

  it('matches directories and unknown sizes with a negated size filter', () => {
    const index = createIndexWith(['a/', createUpsert('b', { size: null }), 'c']);
    expect(findPaths(index, '!size:<1mb')).toEqual(['a', 'b']);
  });

  it('matches no unknown time with a date filter that has no start', () => {
    const index = createIndexWith([createUpsert('a', { modifiedAt: 0 }), 'b']);
    expect(findPaths(index, 'modified:<2030')).toEqual(['b']);
  });

  it('matches neither a directory nor a dot file with an extension filter', () => {
    expect(findPaths(createIndexWith(['a.env/', '.env', 'b.ENV']), 'ext:env')).toEqual(['b.ENV']);
  });

  it('finds no term that spans two adjacent names', () => {
    expect(findPaths(createIndexWith(['ab', 'cd']), 'bc')).toEqual([]);
  });

  it('finds nothing for a regex that contains the separator of two adjacent names', () => {
    expect(findPaths(createIndexWith(['ab', 'cd']), 'regex:b/c')).toEqual([]);
  });

  it('finds an entry that was added after the same query was cached', () => {
    const index = createIndexWith(['a1']);
    searchIndex(index, 'a');
    applyChanges(index, ['a2']);
    expect(findPaths(index, 'a')).toEqual(['a1', 'a2']);
  });
});

describe('getRows', () => {
  it.each(['file', '12'])('extends the first page of "%s" to the whole order', (queryText) => {
    const index = createIndexWith(NUMBERED_NAMES);
    const results = searchIndex(index, queryText);
    const firstRows = results.getRows(20);
    const allRows = results.getRows(5000);
    const expectedNames = NUMBERED_NAMES.filter((name) => name.includes(queryText)).reverse();
    expect(allRows.map((row) => index.getEntry(row).name)).toEqual(expectedNames);
    expect(firstRows).toEqual(allRows.slice(0, 20));
  });
});

describe('a slow search', () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  /** Accepts the names that end in an even digit, and takes 3 ms of fake time for each name. */
  function createSlowRequest(queryText = '') {
    const matchName = jest.fn((name) => {
      jest.advanceTimersByTime(3);
      return /[02468]$/.test(name);
    });
    const [token] = parseTokens('*');
    const alternatives = [{ ...token.filter.alternatives[0], matchName }];
    const slowToken = { ...token, cacheKey: 'slow', filter: { type: 'text', alternatives } };
    const tokens = [slowToken, ...parseTokens(queryText)];
    return { matchName, request: { tokens, sortOrder: BY_PATH, onFirstRows: jest.fn() } };
  }

  it('pauses after each call of a predicate that takes 3 ms', () => {
    const { matchName, request } = createSlowRequest();
    const search = createIndexWith(NUMBERED_NAMES).search(request);
    for (let pauseCount = 0; pauseCount < 50; pauseCount++) search.next();
    expect(matchName.mock.calls.length).toBeGreaterThan(40);
    expect(matchName.mock.calls.length).toBeLessThanOrEqual(50);
  });

  it('reports the leading rows of its final order once', () => {
    const { request } = createSlowRequest();
    const results = runTaskSynchronously(createIndexWith(NUMBERED_NAMES).search(request));
    expect(request.onFirstRows.mock.calls).toEqual([[results.getRows(3)]]);
    expect(results.matches.count).toBe(1500);
  });

  it('calls the predicate only for the names that the later tokens leave', () => {
    const { matchName, request } = createSlowRequest('2998');
    runTaskSynchronously(createIndexWith(NUMBERED_NAMES).search(request));
    expect(matchName.mock.calls).toEqual([['file 2998', 'file 2998']]);
  });

  it('reports no first rows when it ends within a frame', () => {
    const { request } = createSlowRequest();
    runTaskSynchronously(createIndexWith(['2', '4']).search(request));
    expect(request.onFirstRows).not.toHaveBeenCalled();
  });

  it('leaves no outdated result in the cache when the index changed during a pause', () => {
    const { request } = createSlowRequest();
    const index = createIndexWith(['2', '4']);
    const search = index.search(request);
    search.next();
    applyChanges(index, ['6']);
    expect(runTaskSynchronously(search).matches.count).toBe(2);
    expect(runTaskSynchronously(index.search(request)).matches.count).toBe(3);
  });
});
