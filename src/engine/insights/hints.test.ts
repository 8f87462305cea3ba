import {
  applyChanges,
  createIndexWith,
  createUpsert,
  createVolume,
  NOW,
} from '@test/engine/indexFixtures';

import { runTaskSynchronously } from '@/lib/task';
import { parseQueryText } from '@/query';

import { findHints } from './hints';

const PATHS = [
  'invoice_2026.pdf',
  'MyInvoices.zip',
  'Presentation.key',
  'bus ticket.png',
  'cart 1.txt',
  'card 1.jpg',
  'card 2.jpg',
  'Отпуск.mov',
  'Chat Media/',
  'Chat Media/Sent/menu.pdf',
];

function findHintsIn(index, text, disconnectedVolumeIds) {
  const query = parseQueryText(text, NOW);
  return runTaskSynchronously(findHints(index, query, NOW, disconnectedVolumeIds));
}

test.each([
  ['invocie', 'spelling', 'invoice', 2],
  ['Invoce', 'spelling', 'invoice', 2],
  ['invoicce', 'spelling', 'invoice', 2],
  ['ibvoice', 'spelling', 'invoice', 2],
  ['invoicee pdf', 'spelling', 'invoice pdf', 1],
  ['persentaton', 'spelling', 'presentation', 1],
  ['"bus tikcet"', 'spelling', '"bus ticket"', 1],
  ['invocie pfd', 'spelling', 'invoice pdf', 1],
  ['отпсук', 'spelling', 'отпуск', 1],
  ['carx', 'spelling', 'card', 2],
  ['carx txt', 'spelling', 'cart txt', 1],
  ['chat pdf', 'directory', '*chat*/ pdf', 1],
  ['menu "chat media"', 'directory', 'menu "*chat media*/"', 1],
  ['voice*2026', 'wildcard', '*voice*2026*', 1],
  ['Sent/e?u', 'wildcard', 'Sent/*e?u*', 1],
  ['card size:>1gb kind:images', 'withoutFilter', 'card kind:images', 2],
  ['menu !ext:pdf', 'withoutFilter', 'menu', 1],
  ['regex:^z menu', 'withoutFilter', 'menu', 1],
])('%p is offered only the %s replacement %p with %i matches', (text, kind, query, count) => {
  expect(findHintsIn(createIndexWith(PATHS), text).replacements).toEqual([{ kind, query, count }]);
});

test.each(['', 'zzzzzz', 'inxxice', '2027', 'size:>1gb', 'zzzzzz size:>1gb', 'menu ticket'])(
  '%p is offered no replacement',
  (text) => {
    expect(findHintsIn(createIndexWith(PATHS), text).replacements).toEqual([]);
  },
);

test('a query with four removable filters is offered three replacements', () => {
  const index = createIndexWith(['a.jpg', 'b.pdf', 'c.zip', 'd.mov']);
  const { replacements } = findHintsIn(index, '!ext:jpg !ext:pdf !ext:zip !ext:mov');
  expect(replacements).toHaveLength(3);
});

test('matches are counted on each disconnected volume that has any', () => {
  const index = createIndexWith([]);
  const hiddenVolumes = ['USB-A', 'USB-B'].map((id) => createVolume(id, { visibility: 'hidden' }));
  runTaskSynchronously(index.setVolumes([createVolume('Phone'), ...hiddenVolumes]));
  applyChanges(index, [
    createUpsert('lease.pdf', {}, 'USB-A'),
    createUpsert('Old/lease.doc', {}, 'USB-A'),
    createUpsert('menu.pdf', {}, 'USB-B'),
  ]);
  expect(findHintsIn(index, 'lease', ['USB-A', 'USB-B'])).toEqual({
    replacements: [],
    disconnectedMatches: [{ volumeId: 'USB-A', count: 2 }],
  });
});
