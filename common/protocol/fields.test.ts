import * as v from 'valibot';

import { formatCode, nameSchema } from './fields';

describe('nameSchema', () => {
  test.each([
    ['surrounding and repeated whitespace', '  Pupil \t\n 3 ', 'Pupil 3'],
    ['a NUL character', 'Pupil\u00003', 'Pupil3'],
    ['a bidirectional override', '\u202EPupil', 'Pupil'],
    ['an unpaired surrogate', 'Pupil\uD83D', 'Pupil'],
    ['a decomposed accent', 'E\u0301le\u0300ve', 'Élève'],
  ])('normalizes %s', (_description, input, expected) => {
    expect(v.parse(nameSchema, input)).toBe(expected);
  });

  test.each(['<b>Pupil</b>', 'معلمة', '先生', '👩‍🏫'])('keeps %s unchanged', name => {
    expect(v.parse(nameSchema, name)).toBe(name);
  });

  test('counts code points, not UTF-16 units', () => {
    expect(v.is(nameSchema, '😀'.repeat(30))).toBe(true);
  });

  test.each([
    ['only whitespace', '   ', 'empty'],
    ['only invisible characters', '\u200B\u3164', 'empty'],
    ['31 code points', 'a'.repeat(31), 'too_long'],
  ])('rejects %s', (_description, input, expectedMessage) => {
    expect(v.safeParse(nameSchema, input).issues[0].message).toBe(expectedMessage);
  });
});

test.each([
  ['123', '123'],
  ['1234', '123 4'],
  ['123456789', '123 456 789'],
])('formatCode groups %s as "%s"', (code, expected) => {
  expect(formatCode(code)).toBe(expected);
});
