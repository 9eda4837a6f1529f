import * as v from 'valibot';

import { joinFormSchema } from './joinForm';

test.each([
  ['spaces', ' 123 456 789\n'],
  ['dashes', '123-456–789'],
  ['non-breaking spaces', '123\u00A0456\u202F789'],
  ['direction marks', '\u200E123456789\u200F'],
  ['full-width digits', '１２３４５６７８９'],
  ['Arabic-Indic digits', '١٢٣٤٥٦٧٨٩'],
  ['Persian digits', '۱۲۳۴۵۶۷۸۹'],
])('accepts a code with %s', (_description, code) => {
  expect(v.parse(joinFormSchema, { code, password: '1234' }).code).toBe('123456789');
});

test('keeps the leading zeros of a password', () => {
  expect(v.parse(joinFormSchema, { code: '123456', password: '00 07' }).password).toBe('0007');
});

test.each(['12345', '1234567890', '12345678O'])('rejects the code %s', code => {
  expect(v.is(joinFormSchema, { code, password: '1234' })).toBe(false);
});

test.each(['123', '12345', '12a4'])('rejects the password %s', password => {
  expect(v.is(joinFormSchema, { code: '123456', password })).toBe(false);
});
