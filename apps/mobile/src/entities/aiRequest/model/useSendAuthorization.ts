import { Keyboard } from 'react-native';

import { useBalance, useModelProviderName } from '@/entities/credits';
import { useIsOnline } from '@/shared/api';
import { useAppRouter } from '@/shared/lib';
import { showToast } from '@/shared/model';

import { createConsentNotice, OFFLINE_MESSAGE } from '../config/messages';
import { recordConsent, useHasConsent } from './consentStore';

type SendAuthorization = {
  /** Null once the user has agreed to the current provider. Show it before calling `authorizeSend`. */
  consentNotice: string | null;
  /** Records the consent and returns true. Otherwise it shows the offline message or opens Credits. */
  authorizeSend(cost: number): boolean;
};

export function useSendAuthorization(): SendAuthorization {
  const router = useAppRouter();
  const isOnline = useIsOnline();
  const balance = useBalance();
  const providerName = useModelProviderName();
  const needsConsent = !useHasConsent() && providerName !== null;

  function authorizeSend(cost: number): boolean {
    Keyboard.dismiss();
    if (!isOnline) {
      showToast(OFFLINE_MESSAGE, { tone: 'warning' });
      return false;
    }
    if (balance !== null && balance < cost) {
      router.push('/credits');
      return false;
    }
    if (needsConsent) recordConsent(providerName);
    return true;
  }

  return { consentNotice: needsConsent ? createConsentNotice(providerName) : null, authorizeSend };
}
