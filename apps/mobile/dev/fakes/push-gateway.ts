import type { Schemas } from "@/lib/api/types";
import type { AlertHandler, PushGateway } from "@/lib/service-types/push";

export class FakePushGateway implements PushGateway {
  private isRegistered = false;
  private readonly handlers = new Set<AlertHandler>();

  async register(): Promise<void> {
    this.isRegistered = true;
  }

  async unregister(): Promise<void> {
    this.isRegistered = false;
  }

  onReceive(handler: AlertHandler): () => void {
    this.handlers.add(handler);
    return () => this.handlers.delete(handler);
  }

  emitAlert(alert: Schemas["Alert"]): void {
    if (!this.isRegistered) return;
    for (const handler of this.handlers) handler(alert);
  }
}
