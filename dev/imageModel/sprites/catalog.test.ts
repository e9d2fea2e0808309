import { findSubject } from './catalog';
import { COLOR_WORDS, SYNONYMS } from './vocabulary';

it.each([
  ['a happy puppy', 'sitting puppy'],
  ['two butterflies', 'butterfly'],
  ['a palm tree', 'palm tree'],
  ['a lighthouse at dusk', 'lighthouse'],
  ['a burger', 'hamburger'],
  ['an orange cat', 'kitten'],
  ['an orange', 'tangerine'],
  ['🦒', 'giraffe'],
  ['a zorblax', 'sparkles'],
])('draws "%s" as the sprite "%s"', (text, expectedName) => {
  expect(findSubject(text).entries[0].name).toBe(expectedName);
});

it('takes the color that precedes the subject', () => {
  expect(findSubject('a blue balloon').color).toBe(COLOR_WORDS.get('blue'));
});

it('has a sprite for every synonym', () => {
  for (const [word, spriteNames] of SYNONYMS) {
    expect(findSubject(word).entries.map(({ name }) => name)).toEqual(spriteNames);
  }
});
