import { type ApiConnection, subscribeToSocket } from "@/lib/api/subscription";
import type { Schemas } from "@/lib/api/types";
import type { AlertHandler, PushGateway } from "@/lib/service-types/push";

import { fetchUnreadAlerts } from "./notifications";

type AlertMessage = { type: "alert"; alert: Schemas["Alert"] };

export type BackgroundTask = {
  register(): Promise<void>;
  unregister(): Promise<void>;
};

/** Listens on a WebSocket while the app is open. `backgroundTask` polls while it is closed. */
export class SocketPushGateway implements PushGateway {
  private readonly handlers = new Set<AlertHandler>();
  private stopSubscription?: () => void;

  constructor(
    private readonly connection: ApiConnection,
    private readonly backgroundTask: BackgroundTask,
  ) {}

  async register(): Promise<void> {
    this.stopSubscription ??= subscribeToSocket<AlertMessage>(
      this.connection,
      "/alerts/live",
      {
        onReady: () => this.emitMissedAlerts(),
        onMessage: ({ alert }) => this.emitAlert(alert),
      },
    );
    await this.backgroundTask.register();
  }

  async unregister(): Promise<void> {
    this.stopSubscription?.();
    this.stopSubscription = undefined;
    await this.backgroundTask.unregister();
  }

  onReceive(handler: AlertHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  private emitAlert(alert: Schemas["Alert"]): void {
    for (const handler of this.handlers) handler(alert);
  }

  private async emitMissedAlerts(): Promise<void> {
    try {
      const alerts = await fetchUnreadAlerts(this.connection.client);
      for (const alert of alerts) this.emitAlert(alert);
    } catch (error) {
      console.warn("Fetching the missed alerts failed.", error);
    }
  }
}
