import { parseRecoveryCode } from './recoveryCode';

const INSTALL_ID = '3f2b8c1e-7a4d-4e9b-b6c2-0d5f1a8e9c47';

it.each([
  ['as shown', INSTALL_ID],
  ['in upper case', INSTALL_ID.toUpperCase()],
  ['without dashes', INSTALL_ID.replaceAll('-', '')],
  ['with typographic dashes', INSTALL_ID.replaceAll('-', '–')],
  ['with surrounding whitespace', ` ${INSTALL_ID}\n`],
])('parses a code %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toBe(INSTALL_ID);
});

it.each([
  ['a missing digit', INSTALL_ID.slice(1)],
  ['a letter that is not hexadecimal', INSTALL_ID.replace('0', 'o')],
])('rejects a code with %s', (_description, text) => {
  expect(parseRecoveryCode(text)).toBeNull();
});
