import { expect, test } from 'vitest';
import { email, emailOrEmpty, freeText, instant, requiredText } from '../fields';

const problem = (schema, input) => schema.safeParse(input).error?.issues[0].message;

test.each(['2027-01-06T09:00+03:00', '2027-01-06T06:00Z', '2027-01-06T06:00:00.000000Z'])(
  '%s is a time',
  (time) => expect(Date.parse(instant.parse(time))).toBe(Date.UTC(2027, 0, 6, 6)),
);

test.each(['2027-01-06T09:00', '2027-01-06', '2027-02-30T09:00Z', 'x2027-01-06T06:00Z', 5])(
  '%s is not',
  (time) => expect(problem(instant, time)).toBe('Must be an ISO 8601 time with a zone'),
);

test('text with nothing to see in it is empty, and other text keeps its marks', () => {
  expect(problem(requiredText(9), '\u200b \u200e')).toBe('Required');
  expect(freeText(9).parse(' \u200fمی\u200cرود ')).toBe('\u200fمی\u200cرود');
});

test('a number in place of text is not called missing', () => {
  expect(problem(requiredText(9), 12.5)).toBe('Must be a string');
  expect(problem(requiredText(9), undefined)).toBe('Required');
});

test('a pasted e-mail address loses its direction marks', () => {
  expect(email.parse('\u202a Isik@Example.com\u202c')).toBe('isik@example.com');
  expect(emailOrEmpty.parse('\u200e')).toBe('');
  expect(problem(email, '')).toBe('Enter a valid e-mail');
  expect(problem(emailOrEmpty, 'isik@')).toBe('Enter a valid e-mail');
});
