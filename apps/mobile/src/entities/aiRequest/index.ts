export { createConsentNotice, OFFLINE_MESSAGE } from './config/messages';
export { useHasConsent, withdrawConsent } from './model/consentStore';
