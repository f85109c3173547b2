import type { WebSockets } from '@/services/webSockets/WebSockets';

export const standardWebSockets: WebSockets = {
  openSocket: ({ url, protocols, onOpen, onMessage, onClose }) => {
    const socket = new WebSocket(url, protocols);
    socket.onopen = onOpen;
    socket.onmessage = onMessage;
    // A failed connection dispatches `close` after `error`.
    socket.onclose = onClose;
    return () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
