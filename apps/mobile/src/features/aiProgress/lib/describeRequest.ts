import { type AiRequest, getTypedText } from '@/entities/aiRequest';

/** Says in the user's words what a running request does. */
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
