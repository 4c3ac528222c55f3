import { collapseWhitespace, foldText } from '../text';

it.each([
  ['GUJI', 'guji'],
  ['Caffè Nariño', 'caffe narino'],
  ['Caffe\u0300', 'caffe'],
  ['烘焙 ☕', '烘焙 ☕'],
])('folds %p to %p', (text, expected) => {
  expect(foldText(text)).toBe(expected);
});

it('trims text and collapses its inner whitespace', () => {
  expect(collapseWhitespace('  Finca \t El\nParaíso ')).toBe('Finca El Paraíso');
});
