import type { Device } from '@tto/client/device';

/** A phone's WebSocket takes headers as a third argument. A browser sends its cookie instead. */
export const openSocket: Device['openSocket'] = (url, token, { onMessage, onClose }) => {
  const options = token ? [[], { headers: { authorization: `Bearer ${token}` } }] : [];
  const socket: WebSocket = Reflect.construct(WebSocket, [url, ...options]);
  socket.onmessage = ({ data }) => onMessage(String(data));
  socket.onclose = onClose;
  return socket;
};
