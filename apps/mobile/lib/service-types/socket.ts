export type SocketEvents = {
  onOpen(): void;
  onMessage(text: string): void;
  /** Also follows a failure to connect. */
  onClose(code: number): void;
};

export type Socket = { send(text: string): void; close(): void };

/** Opens one WebSocket. No event follows a call to `close`. */
export type OpenSocket = (url: string, events: SocketEvents) => Socket;
