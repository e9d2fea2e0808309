export { CANCELLED_MESSAGE, createConsentNotice, OFFLINE_MESSAGE } from './config/messages';
export type { AiJob, AiResult } from './model/aiJob';
export {
  type AiRequest,
  getTypedText,
  isNewPictureRequest,
  type NewPictureInput,
  type NewPictureRequest,
  type RegionEditInput,
  type RegionEditRequest,
} from './model/aiRequest';
export { useHasConsent, withdrawConsent } from './model/consentStore';
export { useAiRequestManager } from './model/context';
export { useAiJobs, useNewPictureJob, useRegionEditJob } from './model/useAiJobs';
export { useSendAuthorization } from './model/useSendAuthorization';
export { AiRequestProvider } from './ui/AiRequestProvider';
export { SendButton } from './ui/SendButton';
