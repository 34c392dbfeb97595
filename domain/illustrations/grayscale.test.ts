import { convertToGrayscale } from './grayscale';

test('convertToGrayscale converts fills and strokes', () => {
  const illustration = { width: 1, height: 1, shapes: '<path fill="#FF0000" stroke="#FFFFFF"/>' };

  expect(convertToGrayscale(illustration).shapes).toBe('<path fill="#4c4c4c" stroke="#ffffff"/>');
});
