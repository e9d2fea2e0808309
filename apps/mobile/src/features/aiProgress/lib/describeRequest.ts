import { type AiRequest, getTypedText } from '@/entities/aiRequest';

/** Returns the user-facing description of a running `request`. */
export function describeRequest(request: AiRequest): string {
  switch (request.mode) {
    case 'fix':
      return 'Fixing the circled part';
    case 'add':
      return `Adding “${request.prompt}”`;
    case 'replace':
      return `Replacing with “${request.prompt}”`;
    case 'describe':
      return `“${request.prompt}”`;
    case 'layout':
      return `Placing ${getTypedText(request)}`;
  }
}
