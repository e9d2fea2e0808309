import { useEffect, type ReactElement } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { ToolId } from '@/engine/tools';
import type { IconName } from '@/shared/config';
import { useHasSeenHint } from '@/shared/model';
import { FadeIn, Hint } from '@/shared/ui';

import { useToolStore } from '../../model/toolStore';

/** A hint `isPermanent` when the toolbar has no button that names its tool. */
const TOOL_HINTS: Partial<Record<ToolId, { message: string; icon: IconName; isPermanent?: true }>> = {
  lasso: { message: 'Circle the part you want to change', icon: 'lasso' },
  fill: { message: 'Tap inside a shape to color it', icon: 'bucket' },
  text: { message: 'Tap the page to add text', icon: 'message-text' },
  stayInLines: { message: 'Start in a shape, and paint stays in it', icon: 'shapes' },
  eraseBackground: { message: 'Erasing the background', icon: 'eraser', isPermanent: true },
  eyedropper: { message: 'Touch the page to pick a color', icon: 'pipette', isPermanent: true },
};

type Props = {
  /** Shows the hint although the tool has been used before. */
  isForced: boolean;
};

/** Explains the active tool until its first use. */
export function ToolHint({ isForced }: Props): ReactElement | null {
  const activeTool = useToolStore(state => state.activeTool);
  const hasSeenHint = useHasSeenHint(activeTool);
  const toolHint = TOOL_HINTS[activeTool];
  const hint = isForced || !hasSeenHint || toolHint?.isPermanent ? toolHint : undefined;

  useEffect(() => {
    if (hint) AccessibilityInfo.announceForAccessibility(hint.message);
  }, [hint]);

  if (hint === undefined) return null;
  return (
    <FadeIn key={activeTool} offsetY={-6} sx={{ mt: 'md', maxWidth: '100%', pointerEvents: 'none' }}>
      <Hint message={hint.message} icon={hint.icon} />
    </FadeIn>
  );
}
