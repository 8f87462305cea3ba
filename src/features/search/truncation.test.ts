import { getLineBreakOffset, getNameEndingOffset, getPathEndingOffset } from './truncation';

test.each([
  ['short.pdf', ''],
  ['IMG_20250312_143200.jpg', '_143200.jpg'],
  ['Quarterly report for Q3.pdf', ' Q3.pdf'],
  ['Lease agreement (signed).pdf', ' (signed).pdf'],
  ['Holiday photographs.zip', 'aphs.zip'],
  ['二〇二五年度第三季度财务报表与审计说明.xlsx', '.xlsx'],
  ['חשבונית מס 2026.pdf', '.pdf'],
  ['A long name without extension', ''],
])('the visible ending of the name %p is %p', (name, expected) => {
  expect(name.slice(getNameEndingOffset(name, 'long'))).toBe(expected);
});

test.each([
  ['Phone/Docs', 20, 'Phone/Docs'],
  ['Phone/Docs/Invoices/2025', 16, '/Invoices/2025'],
  ['Phone/A very long directory name', 10, '/A very long directory name'],
  ['A very long root name', 10, 'A very long root name'],
])('the visible ending of the path %p within %p characters is %p', (path, maxLength, expected) => {
  expect(path.slice(getPathEndingOffset(path, maxLength))).toBe(expected);
});

test.each([
  ['plan.dwg', ''],
  ['Bank statement May.csv', 'May.csv'],
  ['IMG_20250312_143200.jpg', '143200.jpg'],
  ['a_verylongunbrokenname.pdf', 'kenname.pdf'],
  ['二〇二五年度第三季度.xlsx', '三季度.xlsx'],
  ['20250312143200123.jpg', '0123.jpg'],
  ['Presentation1.pptx', '.pptx'],
  ['🏖🏖🏖🏖🏖🏖🏖🏖🏖', '🏖🏖'],
])('the second line of %p, at 15 characters a line, is %p', (name, expected) => {
  expect(name.slice(getLineBreakOffset(name, 15))).toBe(expected);
});
