import { parseQueryText } from '@/query';

import { getNameError, suggestName } from './savedSearchName';

describe('getNameError', () => {
  test.each([
    ['1 character', null, 'a'],
    ['60 characters', null, 'a'.repeat(60)],
    ['60 emoji', null, '🏖'.repeat(60)],
    ['0 characters', 'Enter a name', ''],
    ['61 characters', 'Use 60 characters or fewer', 'a'.repeat(61)],
  ])('a name of %s gives the error %p', (_, expectedError, name) => {
    expect(getNameError(name)).toBe(expectedError);
  });
});

describe('suggestName', () => {
  test.each([
    ['invoice 2025', 'Invoice 2025'],
    ['"tax return"', 'Tax return'],
    ['modified:today', 'Modified today'],
    ['kind:videos size:>500mb', 'Videos over 500mb'],
    ['kind:images,videos size: <=1mb', 'Images, videos under 1mb'],
    ['ext:pdf,docx !draft', 'PDF, DOCX not draft'],
    ['//Phone/Docs/Invoices/ *.pdf', 'Invoices *.pdf'],
    ['/', '/'],
    ['report size:>', 'Report'],
  ])('%s gives %s', (queryText, expectedName) => {
    expect(suggestName(parseQueryText(queryText, 0))).toBe(expectedName);
  });

  test('a query of 100 emoji gives a name of 60 whole emoji', () => {
    expect(suggestName(parseQueryText('🏖'.repeat(100), 0))).toBe('🏖'.repeat(60));
  });
});
