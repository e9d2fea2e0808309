import { getCurrentRound, type DrawingSession, type Round } from '@/entities/drawing';
import { triggerHaptic } from '@/shared/lib';
import { showToast } from '@/shared/model';

export async function selectRound(session: DrawingSession, round: Round): Promise<void> {
  try {
    await session.selectRound(round.id);
  } catch {
    showToast(`Couldn't open round ${round.index}. Your device may be out of space.`, { tone: 'error' });
  }
}

export async function keepEdits(session: DrawingSession): Promise<void> {
  try {
    await session.keepEdits();
    triggerHaptic('success');
    showToast(`Kept as round ${getCurrentRound(session.store.getState()).index}`, { tone: 'success' });
  } catch {
    showToast("Couldn't keep your changes. Free up some space and try again.", { tone: 'error' });
  }
}
