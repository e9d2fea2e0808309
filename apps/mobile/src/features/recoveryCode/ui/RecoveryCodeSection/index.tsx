import { View } from 'dripsy';
import { setStringAsync } from 'expo-clipboard';
import { type ReactElement, useState } from 'react';

import { useInstallId } from '@/entities/credits';
import { ApiError } from '@/shared/api';
import { formatCreditCount } from '@/shared/lib';
import { showToast } from '@/shared/model';
import { Button, Frame, IconButton, Text, TextField } from '@/shared/ui';

import { useTransferCredits } from '../../api/useTransferCredits';
import { parseRecoveryCode } from '../../lib/recoveryCode';

async function copyCode(code: string): Promise<void> {
  await setStringAsync(code);
  showToast('Recovery code copied', { tone: 'success' });
}

function describeTransferError(error: Error): string {
  return error instanceof ApiError && error.code === 'invalid_request'
    ? "We don't know that code. Check it for typos."
    : "Couldn't move the credits. Check your connection and try again.";
}

export function RecoveryCodeSection(): ReactElement {
  const installId = useInstallId() ?? '';
  const transfer = useTransferCredits();
  const [text, setText] = useState('');
  const [error, setError] = useState<string>();

  function changeText(value: string): void {
    setText(value);
    setError(undefined);
  }

  function reportTransfer(creditCount: number): void {
    if (creditCount > 0) {
      changeText('');
      showToast(`${formatCreditCount(creditCount)} moved to this device`, { tone: 'success' });
    } else {
      setError('That code has no bought credits left.');
    }
  }

  function submitCode(): void {
    const sourceInstallId = parseRecoveryCode(text);
    if (sourceInstallId === null) {
      setError('A recovery code has 32 characters: 0 to 9 and a to f.');
    } else if (sourceInstallId === installId) {
      setError("That's this device's own code. Enter the one from your other device.");
    } else {
      transfer.mutate(sourceInstallId, {
        onSuccess: reportTransfer,
        onError: transferError => setError(describeTransferError(transferError)),
      });
    }
  }

  return (
    <View sx={{ gap: 'md' }}>
      <Text variant="bodyMuted">
        This code moves the credits you bought to a new phone. Keep it private: anyone who has it can take them.
      </Text>
      <Frame fill="surfaceInset" sx={{ flexDirection: 'row', alignItems: 'center', pl: 'md', pr: 'xs', py: 'xs' }}>
        <Text selectable variant="captionStrong" sx={{ flex: 1 }}>
          {installId}
        </Text>
        <IconButton
          icon="copy"
          label="Copy recovery code"
          disabled={installId === ''}
          onPress={() => void copyCode(installId)}
        />
      </Frame>
      <TextField
        label="Code from another device"
        placeholder="Code from another device"
        hint="Credits bought on that device move here."
        error={error}
        value={text}
        autoCapitalize="none"
        autoCorrect={false}
        onChangeText={changeText}
        onSubmitEditing={submitCode}
      />
      <Button
        label="Move credits here"
        variant="secondary"
        size="small"
        disabled={text.trim() === ''}
        isLoading={transfer.isPending}
        onPress={submitCode}
      />
    </View>
  );
}
