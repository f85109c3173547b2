import type { WebSockets } from '@/services/webSockets/WebSockets';

/** React Native's constructor takes a third argument, which the DOM typings lack. */
type NativeWebSocketConstructor = new (
  url: string,
  protocols: undefined,
  options: { headers: Record<string, string> },
) => WebSocket;

export const nativeWebSockets: WebSockets = {
  openSocket: ({ url, headers, onOpen, onMessage, onClose }) => {
    const NativeWebSocket: NativeWebSocketConstructor = WebSocket;
    const socket = new NativeWebSocket(url, undefined, { headers });
    socket.onopen = onOpen;
    socket.onmessage = onMessage;
    // React Native dispatches `close` after `error` too.
    socket.onclose = onClose;
    return () => {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    };
  },
};
