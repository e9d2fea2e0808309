/** Space-separated words, and the sprites that successive versions use for them. */
const SYNONYM_GROUPS: Record<string, string[]> = {
  'puppy pup dog doggy': ['sitting puppy', 'standing puppy', 'playful puppy'],
  'kitten kitty cat': ['kitten', 'cat', 'cat face'],
  'person people man boy child kid dad friend human figure': ['waving boy'],
  'woman girl mom mum lady sister': ['waving girl'],
  'tree oak': ['round tree', 'evergreen tree'],
  'forest wood pine fir': ['evergreen tree'],
  'flower daisy garden': ['blossom', 'tulip', 'sunflower'],
  'house home cottage cabin barn farm village': ['house'],
  'lake pond pool puddle water sea ocean': ['lake'],
  'river stream creek': ['river'],
  'grass lawn field meadow': ['grass'],
  'bush hedge shrub': ['bush'],
  'mountain cliff': ['mountain'],
  'boat yacht': ['sailboat'],
  'bird robin sparrow': ['bird', 'dove', 'baby chick'],
  'seagull gull': ['dove'],
  'bunny hare': ['rabbit', 'rabbit face'],
  'dinosaur dino': ['sauropod', 't rex'],
  'city town skyscraper': ['cityscape'],
  'face smile smiley': ['slightly smiling face', 'grinning face', 'smiling face with smiling eyes'],
  'road street path': ['motorway'],
  'plane jet': ['airplane'],
  'sky cloud': ['cloud'],
  apple: ['red apple', 'green apple'],
  ball: ['soccer ball', 'basketball', 'volleyball'],
  bike: ['bicycle'],
  cake: ['birthday cake', 'shortcake', 'cupcake'],
  car: ['automobile', 'sport utility vehicle', 'taxi'],
  fish: ['fish', 'tropical fish', 'blowfish'],
  hat: ['top hat', 'woman s hat', 'billed cap'],
  heart: ['red heart', 'sparkling heart', 'two hearts'],
  moon: ['crescent moon'],
  sun: ['sun', 'sun with face'],
};

export const SYNONYMS = new Map(
  Object.entries(SYNONYM_GROUPS).flatMap(([words, spriteNames]) =>
    words.split(' ').map(word => [word, spriteNames] as const),
  ),
);

export const COLOR_WORDS = new Map(
  Object.entries({
    red: '#e5392f',
    orange: '#f79433',
    yellow: '#fbdb3a',
    golden: '#f2bd45',
    green: '#62b455',
    blue: '#4f94e8',
    purple: '#9a6fdb',
    pink: '#ff96bb',
    brown: '#a5713f',
    black: '#4a4653',
    gray: '#a5a5ad',
    grey: '#a5a5ad',
    white: '#ffffff',
  }),
);

/** Words that match a sprite's name or tags but name no thing to draw. */
export const STOP_WORDS = new Set(
  `a an the and or of on in at to by for from with without into over under above below near next behind beside up down
   my our your his her its it this that some one two three is are big small little tiny large cute new old more here
   make draw add please like top back left right front sitting standing walking running flying playing sleeping
   wearing holding day night dusk dawn sunset sunrise evening morning space`.split(/\s+/),
);

export function splitWords(text: string): string[] {
  return text.toLowerCase().match(/[\p{L}\p{N}]+|\p{Extended_Pictographic}/gu) ?? [];
}
