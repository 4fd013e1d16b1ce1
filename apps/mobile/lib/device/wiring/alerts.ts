import { SocketPushGateway } from "@/lib/alerts/socket-push-gateway";
import { alertTask } from "@/lib/device/alert-task";
import { createNotifier } from "@/lib/device/notifier";
import { socialSignIn } from "@/lib/device/social-sign-in";
import { openSocket } from "@/lib/device/socket";
import type { AlertsServices } from "@/lib/wiring/alerts";

export function createAlertsServices(_apiUrl: string): AlertsServices {
  return {
    openSocket,
    createPushGateway: connection =>
      new SocketPushGateway(connection, alertTask),
    notifier: createNotifier(),
    socialSignIn,
  };
}
