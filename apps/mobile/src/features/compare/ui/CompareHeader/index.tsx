import { type ReactElement, useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';

import type { AiRequest } from '@/entities/aiRequest';
import { BalanceChip } from '@/entities/credits';
import { useAppRouter, useBackHandler } from '@/shared/lib';
import { showDialog } from '@/shared/model';
import { IconButton, ScreenHeader } from '@/shared/ui';

import { useReportResult } from '../../api/useReportResult';

type Props = {
  /** The request of the selected result. */
  request: AiRequest;
  resultCount: number;
  onDiscard(): void;
};

export function CompareHeader({ request, resultCount, onDiscard }: Props): ReactElement {
  const router = useAppRouter();
  const reportResult = useReportResult(request);

  function confirmDiscard(): void {
    showDialog({
      title: resultCount === 1 ? 'Discard this result?' : `Discard all ${resultCount} versions?`,
      message: "You won't get the credits back. You can also decide later, from the Gallery.",
      buttons: [
        { label: 'Discard', variant: 'danger', onPress: onDiscard },
        { label: 'Decide later', variant: 'secondary', onPress: router.goBack },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  useBackHandler(confirmDiscard);
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility('Your picture is ready');
  }, []);

  return (
    <ScreenHeader title={resultCount === 1 ? 'Compare' : 'Pick a version'} backButton="close" onBack={confirmDiscard}>
      <IconButton icon="flag" label="Report" color="textMuted" onPress={reportResult} />
      <BalanceChip />
    </ScreenHeader>
  );
}
