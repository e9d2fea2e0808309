import type { Round, RoundSource } from '@/entities/drawing';

const SOURCE_DESCRIPTIONS: Record<RoundSource, (quotedPrompt: string) => string> = {
  manual: () => 'Your drawing',
  aiFix: () => 'Fixed a part',
  aiAdd: quotedPrompt => `Added ${quotedPrompt}`,
  aiReplace: quotedPrompt => `Replaced with ${quotedPrompt}`,
  describe: quotedPrompt => `Drawn from ${quotedPrompt}`,
  layout: () => 'Drawn from your layout',
  import: () => 'Imported photo',
  extract: () => 'Extracted lines',
};

export function getRoundName(round: Round): string {
  return `Round ${round.index}`;
}

export function findParentRound(round: Round, rounds: Round[]): Round | undefined {
  return rounds.find(({ id }) => id === round.parentRoundId);
}

/** Describes the `source` of `round`, and names its parent unless that has the preceding `index`. */
export function describeRound(round: Round, rounds: Round[]): string {
  const description = SOURCE_DESCRIPTIONS[round.source](`“${round.prompt}”`);
  const parent = findParentRound(round, rounds);
  if (parent === undefined) return description;
  if (round.source === 'manual') return `From round ${parent.index}`;
  return parent.index === round.index - 1 ? description : `From round ${parent.index} · ${description}`;
}
