import { isPlainText, isSimpleText } from './clusters';
import { foldText, selectFoldFunction } from './foldText';

const CODE_UNITS = Array.from({ length: 0x10000 }, (_, code) => String.fromCharCode(code));

describe('isSimpleText', () => {
  it.each([
    ['without', foldText],
    ['with', selectFoldFunction('é')],
  ])('accepts only characters that fold, %s accents, to one like them', (_accents, fold) => {
    const violations = CODE_UNITS.filter(isSimpleText).filter((character) => {
      const folded = fold(character);
      const keepsScript = isSimpleText(folded) && isPlainText(folded) === isPlainText(character);
      return folded.length !== 1 || !keepsScript;
    });
    expect(violations).toEqual([]);
  });
});

describe('foldText', () => {
  it('folds a character alike whether or not the text holds an emoji', () => {
    const violations = CODE_UNITS.slice(0x20, 0x700).filter(
      (character) => foldText(`É${character}B🏖`) !== `${foldText(`É${character}B`)}🏖`,
    );
    expect(violations).toEqual([]);
  });
});
