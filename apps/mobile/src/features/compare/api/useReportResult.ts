import type { ReportReason } from '@scribloop/api';
import { useMutation } from '@tanstack/react-query';

import { type AiRequest, getTypedText } from '@/entities/aiRequest';
import { useApi } from '@/shared/api';
import { showActionMenu, showToast } from '@/shared/model';

const REASONS: { reason: ReportReason; label: string }[] = [
  { reason: 'offensive', label: 'Offensive' },
  { reason: 'sexual', label: 'Sexual' },
  { reason: 'violent', label: 'Violent' },
  { reason: 'hateful', label: 'Hateful' },
  { reason: 'other', label: 'Something else' },
];

/** Returns the function that asks for a reason and reports the result of `request` to the operator. */
export function useReportResult(request: AiRequest): () => void {
  const api = useApi();
  const { mutate } = useMutation({
    mutationFn: (reason: ReportReason) =>
      api.reportResult({ requestId: request.id, reason, prompt: getTypedText(request) }),
    onSuccess: () => showToast('Report sent. Thank you.', { tone: 'success' }),
    onError: () => showToast("Couldn't send the report. Check your connection and try again.", { tone: 'error' }),
  });

  return () =>
    showActionMenu({
      title: 'Report this result',
      message: "We get your reason and the words you typed. The picture isn't sent.",
      items: REASONS.map(({ reason, label }) => ({ label, onPress: () => mutate(reason) })),
    });
}
