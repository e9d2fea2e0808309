import { getContrast, MIN_TEXT_CONTRAST } from '@test/contrast';

import { colors } from './tokens';

const TEXT_TOKENS_BY_FILL = {
  background: ['text', 'textMuted', 'primary', 'secondary', 'credit', 'success', 'danger'],
  surface: ['text', 'textMuted', 'primary', 'secondary', 'credit', 'success', 'danger'],
  surfaceRaised: ['text', 'textMuted', 'credit', 'success', 'danger'],
  surfaceInset: ['text', 'textMuted', 'textPlaceholder'],
  hint: ['text'],
  primary: ['onPrimary', 'onLight'],
  success: ['onSuccess', 'onLight'],
  danger: ['onLight'],
  secondary: ['onLight'],
  credit: ['onLight'],
  text: ['onLight'],
};

const pairs = Object.entries(TEXT_TOKENS_BY_FILL).flatMap(([fill, tokens]) => tokens.map(token => [token, fill]));

it.each(pairs)('%s text has a contrast of at least 4.5 on %s', (textToken, fillToken) => {
  expect(getContrast(colors[textToken], colors[fillToken])).toBeGreaterThanOrEqual(MIN_TEXT_CONTRAST);
});
