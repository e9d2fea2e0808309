import { View } from 'dripsy';
import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import { type AiRequest, CANCELLED_MESSAGE, useAiRequestManager } from '@/entities/aiRequest';
import { showToast } from '@/shared/model';
import { Button, ProgressBar, Text } from '@/shared/ui';

import { describeRequest } from '../../lib/describeRequest';
import { useElapsedSeconds } from '../../model/useElapsedSeconds';
import { BouncingMascot } from './BouncingMascot';

/** The model reports no progress, so the bar approaches `MAX_PROGRESS` exponentially with this time constant. */
const PROGRESS_TIME_CONSTANT_SECONDS = 18;
const MAX_PROGRESS = 0.95;
const SLOW_REQUEST_SECONDS = 45;

type Props = { request: AiRequest };

function estimateProgress(elapsedSeconds: number): number {
  return MAX_PROGRESS * (1 - Math.exp(-(elapsedSeconds + 1) / PROGRESS_TIME_CONSTANT_SECONDS));
}

export function ProgressPanel({ request }: Props): ReactElement {
  const manager = useAiRequestManager();
  const elapsedSeconds = useElapsedSeconds(request.createdAt);
  const title = request.versions === 1 ? 'Drawing it now' : `Drawing ${request.versions} versions`;

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(title);
  }, [title]);

  function cancelRequest(): void {
    manager.cancelRequest(request.id);
    showToast(CANCELLED_MESSAGE);
  }

  return (
    <View sx={{ gap: 'md' }}>
      <View sx={{ flexDirection: 'row', alignItems: 'center', gap: 'md' }}>
        <BouncingMascot />
        <View sx={{ flex: 1 }}>
          <Text role="heading" variant="title">
            {title}
          </Text>
          <View sx={{ flexDirection: 'row', gap: 'sm' }}>
            <Text variant="bodyMuted" numberOfLines={2} sx={{ flex: 1 }}>
              {describeRequest(request)}
            </Text>
            <Text variant="bodyMuted">{`${elapsedSeconds} s`}</Text>
          </View>
        </View>
      </View>
      <ProgressBar label={title} progress={estimateProgress(elapsedSeconds)} />
      <Text variant="caption" sx={{ textAlign: 'center' }}>
        {elapsedSeconds >= SLOW_REQUEST_SECONDS && 'Still drawing. '}
        If it doesn't work, you aren't charged.
      </Text>
      <Button label="Cancel" variant="secondary" size="small" onPress={cancelRequest} sx={{ minHeight: 48 }} />
    </View>
  );
}
