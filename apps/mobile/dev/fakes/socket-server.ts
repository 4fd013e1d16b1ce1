import type { OpenSocket, SocketEvents } from "@/lib/service-types/socket";

type FakeConnection = {
  url: string;
  events: SocketEvents;
  sentFrames: string[];
  isOpen: boolean;
};

/** Plays the server's side of every socket opened through `openSocket`. */
export class FakeSocketServer {
  readonly connections: FakeConnection[] = [];

  openSocket: OpenSocket = (url, events) => {
    const connection: FakeConnection = {
      url,
      events,
      sentFrames: [],
      isOpen: true,
    };
    this.connections.push(connection);
    return {
      send: text => connection.sentFrames.push(text),
      close() {
        connection.isOpen = false;
      },
    };
  };

  /** Completes the handshake of the open connections. */
  acceptConnections(): void {
    for (const { events } of this.listOpenConnections()) events.onOpen();
    this.sendMessage({ type: "ready" });
  }

  sendMessage(message: object): void {
    for (const { events } of this.listOpenConnections()) {
      events.onMessage(JSON.stringify(message));
    }
  }

  closeConnections(code: number): void {
    for (const connection of this.listOpenConnections()) {
      connection.isOpen = false;
      connection.events.onClose(code);
    }
  }

  listOpenConnections(): FakeConnection[] {
    return this.connections.filter(connection => connection.isOpen);
  }
}
