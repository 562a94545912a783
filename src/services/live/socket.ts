export interface SocketHandlers {
  onOpen(): void;
  onMessage(message: unknown): void;
  /** Also follows a failure to connect. */
  onClose(code: number | undefined): void;
}

export interface Socket {
  send(message: string): void;
  /** No handler is called afterwards. */
  close(): void;
}

export type OpenSocket = (url: string, handlers: SocketHandlers) => Socket;

export const openWebSocket: OpenSocket = (url, handlers) => {
  const socket = new WebSocket(url);
  socket.onopen = () => handlers.onOpen();
  socket.onmessage = event => handlers.onMessage(event.data);
  socket.onclose = event => handlers.onClose(event.code);
  return {
    send: message => socket.send(message),
    close() {
      socket.onopen = null;
      socket.onmessage = null;
      socket.onclose = null;
      socket.close();
    },
  };
};
