import type {
  AlertLink,
  AlertNotification,
  NotificationPermission,
  Notifier,
} from "@/lib/service-types/notifier";

export class FakeNotifier implements Notifier {
  permission: NotificationPermission = "granted";
  readonly visibleNotifications = new Map<string, AlertNotification>();
  private readonly pressHandlers = new Set<(link: AlertLink) => void>();

  constructor(
    private readonly onShow: (notification: AlertNotification) => void,
  ) {}

  async getPermission(): Promise<NotificationPermission> {
    return this.permission;
  }

  async requestPermission(): Promise<void> {
    if (this.permission === "requestable") this.permission = "granted";
  }

  async showNotification(notification: AlertNotification): Promise<void> {
    this.visibleNotifications.set(notification.link.id, notification);
    this.onShow(notification);
  }

  async dismissNotification(alertId: string): Promise<void> {
    this.visibleNotifications.delete(alertId);
  }

  async dismissAllNotifications(): Promise<void> {
    this.visibleNotifications.clear();
  }

  onPress(handler: (link: AlertLink) => void): () => void {
    this.pressHandlers.add(handler);
    return () => this.pressHandlers.delete(handler);
  }

  pressNotification({ link }: AlertNotification): void {
    for (const handler of this.pressHandlers) handler(link);
  }
}
