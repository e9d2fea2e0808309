import { View } from 'dripsy';
import { type ReactElement, useEffect, useState } from 'react';
import { useWindowDimensions } from 'react-native';

import { type AiJob, useSendAuthorization } from '@/entities/aiRequest';
import { useLayoutSize } from '@/shared/lib';
import { showDialog } from '@/shared/model';
import { Button, Notice } from '@/shared/ui';

import { VersionPicker } from '../VersionPicker';

/** The width that the three buttons need in one row, at the default text size. */
const SINGLE_ROW_MIN_WIDTH = 328;
/** The buttons appear where Cancel was. A tap meant for it must not discard the result or pay for another. */
const INPUT_DELAY_MS = 400;

type Props = {
  job: AiJob;
  selectedPath: string;
  isUnreadable: boolean;
  /** Must be memoized. */
  loadThumbnailUri(path: string): Promise<string>;
  onSelect(path: string): void;
  onDiscard(): void;
  onTryAgain(): void;
  onKeep(): void;
};

export function ComparePanel({
  job,
  isUnreadable,
  onDiscard,
  onTryAgain,
  onKeep,
  ...pickerProps
}: Props): ReactElement {
  const { consentNotice, authorizeSend } = useSendAuthorization();
  const { fontScale } = useWindowDimensions();
  const [panelSize, handleLayout] = useLayoutSize();
  const [isInputEnabled, setIsInputEnabled] = useState(false);
  const isSingleRow = panelSize === null || panelSize.width >= SINGLE_ROW_MIN_WIDTH * fontScale;
  const size = isSingleRow ? 'large' : 'small';
  const cost = job.latestRequest.versions;

  useEffect(() => {
    const timer = setTimeout(() => setIsInputEnabled(true), INPUT_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);

  function resendRequest(): void {
    if (authorizeSend(cost)) onTryAgain();
  }

  function handleTryAgain(): void {
    if (consentNotice === null) {
      resendRequest();
      return;
    }
    showDialog({
      title: 'Our AI provider has changed',
      message: consentNotice,
      buttons: [
        { label: 'Cancel', variant: 'secondary' },
        { label: 'Agree and send', onPress: resendRequest },
      ],
    });
  }

  return (
    <View onLayout={handleLayout} sx={{ gap: 'lg', pointerEvents: isInputEnabled ? 'auto' : 'none' }}>
      {job.errorMessage !== null && <Notice tone="error" message={job.errorMessage} />}
      {isUnreadable && <Notice tone="error" message="This picture can't be opened" />}
      {job.results.length > 1 && <VersionPicker {...pickerProps} paths={job.results.map(({ path }) => path)} />}
      <View sx={{ flexDirection: 'row', flexWrap: isSingleRow ? 'nowrap' : 'wrap', gap: 'sm' }}>
        <Button label="Discard" variant="secondary" size={size} onPress={onDiscard} sx={{ flexGrow: 1 }} />
        <Button
          label="Try again"
          variant="secondary"
          size={size}
          creditCost={cost}
          onPress={handleTryAgain}
          sx={{ flexGrow: 1 }}
        />
        <Button
          label="Keep"
          variant="success"
          haptic={null}
          disabled={isUnreadable}
          onPress={onKeep}
          sx={{ flexGrow: 4, flexBasis: isSingleRow ? 'auto' : '100%' }}
        />
      </View>
    </View>
  );
}
