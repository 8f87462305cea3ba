import * as fc from 'fast-check';

import { isOrderImplied, listGlobLiterals } from './nameLiterals';

function holdsLiteral(name, { text, isAtStart, isAtEnd }) {
  return new RegExp(`${isAtStart ? '^' : ''}${text}${isAtEnd ? '$' : ''}`).test(name);
}

function createTextArbitrary(characters) {
  return fc.string({ unit: fc.constantFrom(...characters), minLength: 1, maxLength: 6 });
}

describe('isOrderImplied', () => {
  it.each(['img*.jpg', '*2025*.png', 'img*2025*', 'img*2025*.png'])('is true for %s', (glob) => {
    expect(isOrderImplied(listGlobLiterals(glob))).toBe(true);
  });

  it.each(['ab*ba', '*a*b*', '*pd*.pdf', 'img*m*'])('is false for %s', (glob) => {
    expect(isOrderImplied(listGlobLiterals(glob))).toBe(false);
  });

  it('is true only for globs that match exactly the names that hold their literals', () => {
    const globs = createTextArbitrary('abc**').filter((glob) =>
      isOrderImplied(listGlobLiterals(glob)),
    );
    const property = fc.property(globs, createTextArbitrary('abc'), (glob, name) => {
      const isMatch = new RegExp(`^${glob.replaceAll('*', '.*')}$`).test(name);
      expect(listGlobLiterals(glob).every((literal) => holdsLiteral(name, literal))).toBe(isMatch);
    });
    fc.assert(property, { seed: 7, numRuns: 5000 });
  });
});
