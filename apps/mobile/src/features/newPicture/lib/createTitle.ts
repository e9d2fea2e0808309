import { type AiRequest, getTypedText } from '@/entities/aiRequest';
import { MAX_TITLE_LENGTH } from '@/entities/drawing';

/** Derives a title from the text of `request`, truncated to `MAX_TITLE_LENGTH` at a word boundary if there is one. */
export function createTitle(request: AiRequest): string {
  const text = (getTypedText(request) ?? '').replace(/\s+/g, ' ').replace(/^./u, letter => letter.toUpperCase());
  if (text.length <= MAX_TITLE_LENGTH) return text;
  // The second alternative is half of a surrogate pair.
  return `${text.slice(0, MAX_TITLE_LENGTH - 1).replace(/,? \S*$|[\uD800-\uDBFF]$/, '')}…`;
}
