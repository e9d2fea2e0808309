import { splitWords } from '../sprites/vocabulary';

/** A sprite's name, then its center and size as fractions of the page. */
export type Decoration = [name: string, centerX: number, centerY: number, size: number];

type Sky = {
  keywords: string;
  /** Bands from the top of the page to the horizon. */
  colors: string[];
  decorations: Decoration[];
};

type Terrain = {
  keywords: string;
  /** Bands from the horizon to the bottom of the page. */
  bands: { color: string; isWater?: boolean }[];
  decorations: Decoration[];
  /** Replaces the sky that the time of day would give. */
  sky?: Omit<Sky, 'keywords'>;
};

export type Setting = { skyColors: string[]; groundBands: Terrain['bands']; decorations: Decoration[] };

const DAY: Sky = {
  keywords: '',
  colors: ['#b5defa', '#cdeafc', '#e6f5fd'],
  decorations: [
    ['sun', 0.82, 0.12, 0.22],
    ['cloud', 0.2, 0.13, 0.27],
    ['cloud', 0.88, 0.36, 0.17],
  ],
};

const SKIES: Sky[] = [
  {
    keywords: 'dusk dawn sunset sunrise evening twilight',
    colors: ['#b49be0', '#f7a3b5', '#ffcd8a'],
    decorations: [
      ['orange sun', 0.15, 0.54, 0.2],
      ['cloud', 0.19, 0.11, 0.26],
      ['cloud', 0.8, 0.2, 0.2],
      ['star', 0.62, 0.07, 0.06],
    ],
  },
  {
    keywords: 'night midnight moonlight moonlit moon stars starry dark',
    colors: ['#6470c2', '#7f8cd6', '#a3aee6'],
    decorations: [
      ['moon', 0.82, 0.13, 0.19],
      ['star', 0.14, 0.1, 0.09],
      ['star', 0.42, 0.07, 0.06],
      ['star', 0.1, 0.36, 0.06],
      ['star', 0.9, 0.38, 0.07],
    ],
  },
  {
    keywords: 'rain rainy storm stormy',
    colors: ['#aebbd0', '#c6d0df', '#dde4ee'],
    decorations: [
      ['cloud with rain', 0.2, 0.15, 0.28],
      ['cloud with rain', 0.82, 0.2, 0.24],
    ],
  },
];

const MEADOW: Terrain = {
  keywords: '',
  bands: [{ color: '#c2e592' }, { color: '#9ad473' }],
  decorations: [
    ['tree', 0.11, 0.58, 0.22],
    ['bush', 0.89, 0.67, 0.16],
    ['pink flower', 0.13, 0.9, 0.14],
    ['grass', 0.52, 0.94, 0.09],
    ['flower', 0.87, 0.91, 0.13],
  ],
};

const TERRAINS: Terrain[] = [
  {
    keywords: 'space planet galaxy astronaut rocket alien ufo mars',
    bands: [{ color: '#cfc9e2' }, { color: '#e6e1f0' }],
    decorations: [
      ['rock', 0.14, 0.9, 0.12],
      ['rock', 0.87, 0.71, 0.08],
    ],
    sky: {
      colors: ['#6558b0', '#7b6bc4', '#9784d6'],
      decorations: [
        ['ringed planet', 0.18, 0.13, 0.27],
        ['star', 0.86, 0.09, 0.09],
        ['star', 0.1, 0.42, 0.06],
        ['sparkles', 0.89, 0.4, 0.12],
      ],
    },
  },
  {
    keywords: 'underwater fish octopus shark whale jellyfish mermaid reef coral dolphin',
    bands: [{ color: '#ecd7a4' }, { color: '#f7e6bd' }],
    decorations: [
      ['coral', 0.14, 0.82, 0.24],
      ['grass', 0.86, 0.75, 0.2],
      ['crab', 0.66, 0.92, 0.14],
    ],
    sky: {
      colors: ['#bdeaf2', '#93d8ea', '#72c2e2'],
      decorations: [
        ['bubbles', 0.16, 0.12, 0.17],
        ['tropical fish', 0.84, 0.1, 0.15],
      ],
    },
  },
  {
    keywords: 'boat sailboat ship sailing canoe swan duck',
    bands: [
      { color: '#8fcdf0', isWater: true },
      { color: '#68b3e8', isWater: true },
    ],
    decorations: [['orange fish', 0.16, 0.93, 0.11]],
  },
  {
    keywords: 'sea ocean beach coast shore island lighthouse harbor lake river seaside',
    bands: [{ color: '#74b9e8', isWater: true }, { color: '#f5dda6' }],
    decorations: [
      ['sailboat', 0.87, 0.63, 0.14],
      ['grass', 0.1, 0.9, 0.13],
      ['crab', 0.82, 0.93, 0.12],
    ],
  },
  {
    keywords: 'desert camel cactus pyramid dune',
    bands: [{ color: '#f2c98a' }, { color: '#f9e0ac' }],
    decorations: [
      ['cactus', 0.11, 0.62, 0.2],
      ['rock', 0.87, 0.92, 0.11],
    ],
  },
  {
    keywords: 'snow snowy winter snowman penguin ice christmas arctic',
    bands: [{ color: '#e2eefa' }, { color: '#ffffff' }],
    decorations: [
      ['pine', 0.1, 0.59, 0.22],
      ['pine', 0.9, 0.63, 0.16],
      ['snowflake', 0.1, 0.33, 0.08],
      ['snowflake', 0.52, 0.08, 0.07],
    ],
  },
  {
    ...MEADOW,
    keywords: 'forest woods jungle camping',
    decorations: [
      ['pine', 0.24, 0.56, 0.24],
      ['pine', 0.76, 0.57, 0.22],
      ['pine', 0.1, 0.6, 0.34],
      ['pine', 0.9, 0.61, 0.32],
      ['mushroom', 0.14, 0.91, 0.11],
      ['grass', 0.85, 0.93, 0.1],
    ],
  },
];

/** Picks the sky and the terrain that `text` mentions; by default, a meadow in daylight. */
export function selectSetting(text: string): Setting {
  const words = splitWords(text);
  const isMentioned = ({ keywords }: { keywords: string }): boolean =>
    keywords.split(' ').some(keyword => words.includes(keyword));
  const terrain = TERRAINS.find(isMentioned) ?? MEADOW;
  const sky = terrain.sky ?? SKIES.find(isMentioned) ?? DAY;
  return {
    skyColors: sky.colors,
    groundBands: terrain.bands,
    decorations: [...sky.decorations, ...terrain.decorations],
  };
}
