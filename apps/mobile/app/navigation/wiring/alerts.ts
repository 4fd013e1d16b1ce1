import { AlertThresholdScreen } from "@/app/alert-threshold";
import { AlertsScreen } from "@/app/alerts";
import { DisableTwoFactorScreen } from "@/app/two-factor/disable";
import { EnableTwoFactorScreen } from "@/app/two-factor/enable";

export type AlertsParams = {
  Alerts: undefined;
  AlertThreshold: undefined;
  EnableTwoFactor: undefined;
  DisableTwoFactor: undefined;
};

/** Route name to screen component. */
export const alertsScreens = {
  Alerts: AlertsScreen,
  AlertThreshold: AlertThresholdScreen,
  EnableTwoFactor: EnableTwoFactorScreen,
  DisableTwoFactor: DisableTwoFactorScreen,
};
