// Reads the sentences that apps/server/src/image_model/prompts.rs writes.

import type { Rect, Size } from '@/engine/geometry';

const STYLE_NAMES = ['simple', 'pencil', 'watercolor', 'crayon', 'manga'] as const;

export type StyleName = (typeof STYLE_NAMES)[number];
export type Region = { name: string; box: Rect };

type ParsedPrompt = {
  /** The first word: Fix, Add, Replace or Draw. */
  verb: string;
  userText: string;
  styleName?: StyleName;
  lineWidth?: number;
};

export function parsePrompt(prompt: string): ParsedPrompt {
  const lineWidthText = /^The nearby lines are about (\d+) px/m.exec(prompt)?.[1];
  return {
    verb: /^\w+/.exec(prompt)?.[0] ?? '',
    userText: /"(.*)"/.exec(prompt)?.[1] ?? '',
    styleName: STYLE_NAMES.find(name => prompt.includes(`\nStyle: ${name}`)),
    lineWidth: lineWidthText === undefined ? undefined : Number(lineWidthText),
  };
}

/** Returns the regions of a layout prompt, scaled from its page to `pictureSize`. */
export function parseRegions(prompt: string, pictureSize: Size): Region[] {
  const [, pageWidth, pageHeight] = /page of (\d+)x(\d+) px/.exec(prompt) ?? [];
  const scale = Math.min(pictureSize.width / Number(pageWidth), pictureSize.height / Number(pageHeight));
  return [...prompt.matchAll(/^- (.+) inside box \((\d+),(\d+),(\d+),(\d+)\)/gm)].map(([, name = '', ...lengths]) => {
    const [x = 0, y = 0, width = 0, height = 0] = lengths.map(length => Number(length) * scale);
    return { name, box: { x, y, width, height } };
  });
}
