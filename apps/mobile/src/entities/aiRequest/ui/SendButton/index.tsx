import { View } from 'dripsy';
import type { ReactElement } from 'react';

import { useCredits, useModelProviderName } from '@/entities/credits';
import { useIsOnline } from '@/shared/api';
import { Button, Notice, Text } from '@/shared/ui';

import { OFFLINE_MESSAGE } from '../../config/messages';
import { useSendAuthorization } from '../../model/useSendAuthorization';

type Props = {
  label: 'Send' | 'Generate';
  cost: number;
  /** Why the previous request failed. */
  errorMessage: string | null;
  /** Returns false, after showing why, when the form cannot be sent. */
  onValidate(): boolean;
  onSend(): void;
};

/** The button that starts a paid request, with the notices that precede it: connection, last failure and consent. */
export function SendButton({ label, cost, errorMessage, onValidate, onSend }: Props): ReactElement {
  const isOnline = useIsOnline();
  const { isError, refetch } = useCredits();
  // Consent must name the provider, so nothing is sent before the server's first reply.
  const isProviderUnknown = useModelProviderName() === null;
  const isServerUnreachable = isOnline && isProviderUnknown && isError;
  const isDisabled = !isOnline || isServerUnreachable;
  const { consentNotice, authorizeSend } = useSendAuthorization();

  function handlePress(): void {
    if (onValidate() && authorizeSend(cost)) {
      onSend();
    }
  }

  return (
    <View sx={{ gap: 'md' }}>
      {!isOnline && <Notice tone="warning" icon="wifi-off" message={OFFLINE_MESSAGE} />}
      {isServerUnreachable && (
        <Notice
          tone="warning"
          message="Can't reach Scribloop right now"
          action={{ label: 'Retry', onPress: refetch }}
        />
      )}
      {errorMessage !== null && <Notice tone="error" message={errorMessage} />}
      {consentNotice !== null && !isDisabled && <Text variant="caption">{consentNotice}</Text>}
      <Button
        label={consentNotice === null || isDisabled ? label : `Agree and ${label.toLowerCase()}`}
        icon="sparkles"
        creditCost={cost}
        disabled={isDisabled}
        isLoading={isProviderUnknown && !isDisabled}
        onPress={handlePress}
      />
    </View>
  );
}
