import { parseTokens } from '@test/engine/indexFixtures';

import { getHighlightRanges } from './highlights';

function markRanges(text, ranges) {
  return ranges.reduceRight(
    (marked, { start, end }) =>
      `${marked.slice(0, start)}[${marked.slice(start, end)}]${marked.slice(end)}`,
    text,
  );
}

test.each([
  ['repo', 'Phone', '[Repo]rt.pdf'],
  ['pdf rep', 'Phone', '[Rep]ort.[pdf]'],
  ['rep por t', 'Phone', '[Report].pdf'],
  ['tax|port', 'Phone', 'Re[port].pdf'],
  ['!tax kind:documents', 'Phone', 'Report.pdf'],
  ['docs', 'Phone/Docs', 'old [docs]'],
  ['pdf', 'Phone', 'Straße ﬁle.[pdf]'],
  ['stras', 'Phone', '[Straß]e'],
  ['cafe', 'Phone', '[Cafe\u0301] 2'],
  ['é', 'Phone', 'see Caf[é]'],
  ['한', 'Phone', '[\u1112\u1161\u11ab]글'],
  ['क', 'Phone', '[कि]ताब'],
  ['👍', 'Phone', '🌋[👍🏽].png'],
  ['IMG_??.jpg', 'Phone', '[IMG_]12[.jpg]'],
  ['*a', 'Phone', 'banan[a]'],
  ['regex:\\d+', 'Phone', 'e\u0301te\u0301 [2026].txt'],
  ['regex:(\\d+)+x', 'Phone', '🌋 [12x].txt'],
  ['regex:^', 'Phone', 'a'],
  ['Docs/Inv', 'Phone/[Docs/Inv]oices', 'a.pdf'],
  ['Docs/Inv', 'Phone/[Docs]', '[Inv]oice.pdf'],
  ['//Phone/Docs/', '[Phone/Docs]', 'a.pdf'],
  ['Tax/*.pdf', 'Große/[Tax/]2025', 'a[.pdf]'],
  ['Tax/*.pdf|a', 'Phone/Tax', '[a].txt'],
])('%j highlights %j and %j', (query, markedPath, markedName) => {
  const [parentPath, name] = [markedPath, markedName].map((text) => text.replace(/[[\]]/g, ''));
  const ranges = getHighlightRanges({ name, parentPath }, parseTokens(query));
  expect(markRanges(parentPath, ranges.parentPath)).toBe(markedPath);
  expect(markRanges(name, ranges.name)).toBe(markedName);
});
