import { createIndexWith, findPaths, parseTokens } from '@test/engine/indexFixtures';

function testQueries(title, paths, cases) {
  describe(title, () => {
    test.each(cases)('%j finds %j', (query, expected) => {
      expect(findPaths(createIndexWith(paths), query).sort()).toEqual([...expected].sort());
    });
  });
}

testQueries(
  'terms and quotes',
  ['Bus Ticket.pdf', 'ticket bus.png', 'call 10:30.m4a', 'kind:x', '!todo', 'a|b'],
  [
    ['TICK', ['Bus Ticket.pdf', 'ticket bus.png']],
    ['ticket pdf', ['Bus Ticket.pdf']],
    ['ticket\u3000\u00a0\t\u0085pdf', ['Bus Ticket.pdf']],
    ['"bus ticket"', ['Bus Ticket.pdf']],
    ['“bus ticket”', ['Bus Ticket.pdf']],
    ['„bus ticket“', ['Bus Ticket.pdf']],
    ['«bus ticket»', ['Bus Ticket.pdf']],
    ['"bus tic', ['Bus Ticket.pdf']],
    ['bus" "tic', ['Bus Ticket.pdf']],
    ['"bus *.pdf"', ['Bus Ticket.pdf']],
    ['10:30', ['call 10:30.m4a']],
    ['"kind:x"', ['kind:x']],
    ['"!todo"', ['!todo']],
    ['"a|b"', ['a|b']],
  ],
);

testQueries(
  'direction marks',
  ['menu.pdf', '\u200eScan \u200f12.png'],
  [
    ['\u200emenu', ['menu.pdf']],
    ['\u202akind:documents\u202c', ['menu.pdf']],
    ['\u200eScan \u200f12.png', ['\u200eScan \u200f12.png']],
  ],
);

testQueries(
  'negation and alternatives',
  ['plan.pdf', 'plan old.pdf', 'map.png', 'Old/plan.txt'],
  [
    ['plan !old', ['plan.pdf', 'Old/plan.txt']],
    ['plan !Old/', ['plan.pdf', 'plan old.pdf']],
    ['!"plan old" !*.txt', ['plan.pdf', 'map.png']],
    ['!kind:documents', ['map.png']],
    ['!regex:^p', ['map.png']],
    ['map|old', ['map.png', 'plan old.pdf']],
    ['*.png|*.txt', ['map.png', 'Old/plan.txt']],
    ['"plan old"|map', ['plan old.pdf', 'map.png']],
    ['!map|old', ['plan.pdf', 'Old/plan.txt']],
    ['map|', ['map.png']],
    ['map !', ['map.png']],
  ],
);

testQueries(
  'accents and scripts',
  [
    'résumé',
    'Re\u0301sume\u0301 2',
    'resume',
    'Łódź',
    'Lodz',
    'ΑΘΉΝΑ',
    'ばら',
    'はな',
    'Мой',
    'Fuß',
  ],
  [
    ['resume', ['résumé', 'Re\u0301sume\u0301 2', 'resume']],
    ['RÉSUMÉ', ['résumé', 'Re\u0301sume\u0301 2']],
    ['re\u0301s', ['résumé', 'Re\u0301sume\u0301 2']],
    ['rèsumè', []],
    ['ré*é', ['résumé']],
    ['lodz', ['Łódź', 'Lodz']],
    ['łó', ['Łódź']],
    ['αθηνα', ['ΑΘΉΝΑ']],
    ['は', ['はな']],
    ['мои', []],
    ['МОЙ', ['Мой']],
    ['fuss', ['Fuß']],
    ['ＦＵＳＳ', ['Fuß']],
  ],
);

testQueries(
  'wildcards',
  ['DSC_01.jpg', 'DSC_012.jpg', 'aba', 'abba', 'a', '(1)+$.txt', '🌋.png', 'e\u0301.png', 'Maße'],
  [
    ['dsc_??.JPG', ['DSC_01.jpg']],
    ['DSC*', ['DSC_01.jpg', 'DSC_012.jpg']],
    ['*.jp', []],
    ['*_?1?.*', ['DSC_012.jpg']],
    ['*2*0*', []],
    ['ab*ba', ['abba']],
    ['a*a', ['aba', 'abba']],
    ['a?a', ['aba']],
    ['a**?*?*a', ['abba']],
    ['?', ['a']],
    ['(?)+$.*', ['(1)+$.txt']],
    ['?.png', ['🌋.png', 'e\u0301.png']],
    ['??.png', []],
    ['*?.png', ['🌋.png', 'e\u0301.png']],
    ['Ma?e', ['Maße']],
    ['Ma??e', []],
    ['Mas?e', []],
    ['Mass?', ['Maße']],
    ['*ß?', ['Maße']],
  ],
);

testQueries(
  'paths',
  [
    'Work/Tax/',
    'Work/Tax/a.pdf',
    'Work/Tax/2025/b.pdf',
    'Work/Taxi/c.pdf',
    'Work/tax notes.txt',
    'Café/Phone/Work/d.txt',
  ],
  [
    ['/work/tax/', ['Work/Tax/a.pdf', 'Work/Tax/2025/b.pdf']],
    [
      'ork/Ta',
      [
        'Work/Tax',
        'Work/Tax/a.pdf',
        'Work/Tax/2025/b.pdf',
        'Work/Taxi/c.pdf',
        'Work/tax notes.txt',
      ],
    ],
    ['Work/a.pdf', []],
    ['Tax/a', ['Work/Tax/a.pdf']],
    ['"Work/tax n"', ['Work/tax notes.txt']],
    ['Tax/*.pdf', ['Work/Tax/a.pdf', 'Work/Tax/2025/b.pdf']],
    ['Tax?/', ['Work/Taxi/c.pdf']],
    ['Work/*/', ['Work/Tax/a.pdf', 'Work/Tax/2025/b.pdf', 'Work/Taxi/c.pdf']],
    ['*axi*/', ['Work/Taxi/c.pdf']],
    ['Work/*/b.pdf', ['Work/Tax/2025/b.pdf']],
    ['Work/*/b', []],
    ['cafe/', ['Café/Phone/Work/d.txt']],
    ['café/', ['Café/Phone/Work/d.txt']],
    ['cafè/', []],
    ['/Phone/Work/ .txt', ['Work/tax notes.txt', 'Café/Phone/Work/d.txt']],
    ['//Phone/Work/ .txt', ['Work/tax notes.txt']],
    ['//Work/', []],
    ['2025', []],
  ],
);

test.each(['repo', '*.pdf', 'img*', '*a*', 'img*.jpg', '*', 'Docs/Inv', 'Tax/*.pdf', '*chat*/'])(
  '%p compiles to literals without a predicate',
  (query) => {
    for (const pattern of parseTokens(query)[0].filter.alternatives) {
      expect(pattern).toMatchObject({ matchName: null, matchDirectory: null });
    }
  },
);
