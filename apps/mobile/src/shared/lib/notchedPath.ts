type NotchedPathOptions = {
  width: number;
  height: number;
  /** Side length of each of a corner's two steps. */
  step: number;
  /** Distance of the outline from the edges of the box. */
  inset?: number;
  corners?: 'all' | 'top';
};

/** Returns the SVG path of a rectangle whose corners are cut in two steps. */
export function createNotchedPath({ width, height, step, inset = 0, corners = 'all' }: NotchedPathOptions): string {
  const bottomStep = corners === 'all' ? step : 0;
  return [
    `M${inset} ${inset + 2 * step}h${step}v${-step}h${step}v${-step}`,
    `H${width - inset - 2 * step}v${step}h${step}v${step}h${step}`,
    `V${height - inset - 2 * bottomStep}h${-bottomStep}v${bottomStep}h${-bottomStep}v${bottomStep}`,
    `H${inset + 2 * bottomStep}v${-bottomStep}h${-bottomStep}v${-bottomStep}h${-bottomStep}z`,
  ].join('');
}
