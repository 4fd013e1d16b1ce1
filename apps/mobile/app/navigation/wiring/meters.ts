import { ConsumptionDayScreen } from "@/app/consumption-day";
import { MeterLinkScreen } from "@/app/meter-link";

export type MetersParams = {
  MeterLink: { supplyId: string };
  ConsumptionDay: { supplyId: string; date: string };
};

/** Route name to screen component. */
export const metersScreens = {
  MeterLink: MeterLinkScreen,
  ConsumptionDay: ConsumptionDayScreen,
};
