import type { Round } from '@/entities/drawing';

/** `upper` and `lower` run along `lane` above and below the row's middle. `fork` joins `lane` to the lane before it. */
export type BranchLine = { part: 'upper' | 'lower' | 'fork'; lane: number; isActive: boolean };

/** Active rounds and lines lead from the first round to the current one. */
export type RoundTreeRow = { round: Round; lane: number; isActive: boolean; lines: BranchLine[] };

function addLine(row: RoundTreeRow, line: BranchLine): void {
  const existingLine = row.lines.find(({ part, lane }) => part === line.part && lane === line.lane);
  if (existingLine === undefined) row.lines.push(line);
  else existingLine.isActive ||= line.isActive;
}

/**
 * Lists each round before its descendants. A round's latest child continues its lane, and its earlier children fork
 * into the next lane. The order does not depend on the current round, so rows stay in place when one is selected.
 */
export function layOutRoundTree(rounds: Round[], currentRoundId: string): RoundTreeRow[] {
  function layOutSubtree(round: Round, lane: number): [RoundTreeRow, ...RoundTreeRow[]] {
    const row: RoundTreeRow = { round, lane, isActive: round.id === currentRoundId, lines: [] };
    const descendantRows: RoundTreeRow[] = [];
    const children = rounds.filter(({ parentRoundId }) => parentRoundId === round.id);
    for (const child of children) {
      const subtreeRows = layOutSubtree(child, child === children.at(-1) ? lane : lane + 1);
      const [childRow] = subtreeRows;
      const { isActive } = childRow;
      row.isActive ||= isActive;
      addLine(row, { part: 'lower', lane, isActive });
      for (const passedRow of descendantRows) {
        addLine(passedRow, { part: 'upper', lane, isActive });
        addLine(passedRow, { part: 'lower', lane, isActive });
      }
      if (childRow.lane !== lane) addLine(childRow, { part: 'fork', lane: childRow.lane, isActive });
      addLine(childRow, { part: 'upper', lane: childRow.lane, isActive });
      descendantRows.push(...subtreeRows);
    }
    return [row, ...descendantRows];
  }

  return rounds.filter(round => round.parentRoundId === null).flatMap(round => layOutSubtree(round, 0));
}
