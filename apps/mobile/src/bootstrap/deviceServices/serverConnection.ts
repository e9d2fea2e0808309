import type { ServerConnection } from '@/shared/services';

export function createServerConnection(baseUrl: string): ServerConnection {
  return {
    baseUrl,
    openSocket(url, { onMessage, onClose }) {
      const socket = new WebSocket(url);
      socket.onmessage = event => onMessage(String(event.data));
      socket.onclose = onClose;
      return () => {
        socket.onmessage = null;
        socket.onclose = null;
        socket.close();
      };
    },
  };
}
