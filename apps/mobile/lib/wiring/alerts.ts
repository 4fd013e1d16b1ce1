import type { Notifier } from "@/lib/service-types/notifier";
import type { CreatePushGateway } from "@/lib/service-types/push";
import type { SocialSignIn } from "@/lib/service-types/social-sign-in";
import type { OpenSocket } from "@/lib/service-types/socket";

export type AlertsServices = {
  openSocket: OpenSocket;
  createPushGateway: CreatePushGateway;
  notifier: Notifier;
  socialSignIn: SocialSignIn;
};
