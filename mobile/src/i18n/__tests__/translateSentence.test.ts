import { i18n, translateSentence } from '..';

test('a sentence with no entry is shown as it is, whatever it holds', () => {
  const sentence = 'Unknown: {{name}} and $t(common:back). Use at most 1.5';
  expect(translateSentence(sentence)).toBe(sentence);
});

test('a sentence with an entry is translated', async () => {
  i18n.addResourceBundle('de', 'sentences', { 'Sign in again.': 'Bitte neu anmelden.' });
  await i18n.changeLanguage('de');
  expect(translateSentence('Sign in again.')).toBe('Bitte neu anmelden.');
});
