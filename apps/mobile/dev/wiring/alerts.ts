import { stubBackgroundTask } from "@/dev/fakes/background-task";
import { FakeNotifier } from "@/dev/fakes/notifier";
import { createFakeSocialSignIn } from "@/dev/fakes/social-sign-in";
import { SocketPushGateway } from "@/lib/alerts/socket-push-gateway";
import { openSocket } from "@/lib/device/socket";
import type { AlertsServices } from "@/lib/wiring/alerts";

export function createAlertsServices(apiUrl: string): AlertsServices {
  return {
    openSocket,
    createPushGateway: connection =>
      new SocketPushGateway(connection, stubBackgroundTask),
    notifier: new FakeNotifier(({ title, body }) =>
      console.info(`Notification: ${title}. ${body}`),
    ),
    socialSignIn: createFakeSocialSignIn(apiUrl),
  };
}
