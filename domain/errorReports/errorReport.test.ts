import { z } from 'zod';
import { buildErrorReport, errorReportSchema } from './errorReport';

function buildReport(error) {
  return buildErrorReport(error, 'outbox.send', '2.0.0 ios 26.1');
}

test.each([
  ['a message', new SyntaxError('Unexpected token in "private diary"')],
  ['a message that resembles a frame', new Error('text:\n    at private diary 10:30:00')],
  ['a thrown string', 'private diary'],
  ['a thrown object', { text: 'private diary' }],
])('buildErrorReport omits the text of %s', (_description, error) => {
  expect(JSON.stringify(buildReport(error))).not.toContain('private diary');
});

test("buildErrorReport keeps an error's name, code and frames", () => {
  const report = buildReport(Object.assign(new TypeError('failed'), { code: 'storage/full' }));

  expect(report).toMatchObject({ name: 'TypeError', code: 'storage/full' });
  expect(report.frames[0]).toContain('errorReport.test.ts');
});

test('buildErrorReport names the field that failed a schema', async () => {
  const schema = z.object({ category: z.enum(['litter']) });
  const error = await schema.parseAsync({ category: 'unknown' }).catch((zodError) => zodError);

  expect(buildReport(error).code).toBe('category:invalid_value');
});

test('buildErrorReport fits an oversized stack to errorReportSchema', () => {
  const stack = `    at 関数 (${'a'.repeat(500)}:1:2)\n`.repeat(100);

  const report = buildReport(Object.assign(new Error('failed'), { stack }));

  expect(errorReportSchema.safeParse(report).error).toBeUndefined();
});
