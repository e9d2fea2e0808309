import { readFileSync } from 'node:fs';

import { ICON_CODE_POINTS } from './icons';

it('matches the code points of the installed icon font', () => {
  const stylesheet = readFileSync(require.resolve('pixelarticons/fonts/pixelart-icons-font.css'), 'utf8');
  const rules = stylesheet.matchAll(/\.pixelart-icons-font-([\w-]+):+before\s*\{\s*content:\s*"\\(\w+)"/g);
  const installedCodePoints = Object.fromEntries([...rules].map(([, name, hexCode]) => [name, parseInt(hexCode, 16)]));

  expect(installedCodePoints).toMatchObject(ICON_CODE_POINTS);
});
