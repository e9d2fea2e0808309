import spriteSheet from '../config/sprites.json';

export type SpriteName = keyof typeof spriteSheet.sprites;

type SpriteShape = { columnCount: number; rowCount: number; paths: { color: string; data: string }[] };

function traceRuns(rows: string[], paletteKey: string): string {
  const runPattern = new RegExp(`${paletteKey}+`, 'g');
  return rows
    .flatMap((row, y) =>
      [...row.matchAll(runPattern)].map(run => `M${run.index} ${y}h${run[0].length}v1H${run.index}z`),
    )
    .join('');
}

/** Converts a sprite, stored as rows of palette keys, to one SVG path per color. */
export function traceSprite(name: SpriteName): SpriteShape {
  const rows = spriteSheet.sprites[name];
  const paths = Object.entries(spriteSheet.palette)
    .map(([paletteKey, color]) => ({ color, data: traceRuns(rows, paletteKey) }))
    .filter(({ data }) => data !== '');
  return { columnCount: rows[0]?.length ?? 0, rowCount: rows.length, paths };
}
