import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { Schemas } from "@/lib/api/types";
import type { Bounds } from "@/lib/map/geometry";
import type { StationFilter } from "@/lib/stations/filter";
import type { FuelType, StationKey } from "@/lib/stations/station";
import type { MissingData } from "@/lib/supply";

export type MainTabParams = {
  Home: undefined;
  Solar: undefined;
  Map: undefined;
  Learn: undefined;
  Account: undefined;
};

export type SupplyTabParams = {
  Consumption: undefined;
  Compare: undefined;
  Power: undefined;
  Bills: undefined;
  Weather: undefined;
};

export type RootStackParams = {
  SignIn: undefined;
  Main: NavigatorScreenParams<MainTabParams> | undefined;
  Supply: { supplyId: string; screen?: keyof SupplyTabParams };
  AddSupply: undefined;
  EditSupply: { supplyId: string; missingData?: MissingData };
  ConsumptionImport: { supplyId: string };
  Prices: undefined;
  SocialDiscount: undefined;
  Offer: { supplyId: string; tariffId: string };
  BillImport: { supplyId?: string };
  BillScan: { supplyId?: string };
  BillReview: { supplyId?: string; draft?: Schemas["BillDraftResult"] };
  AddSupplyFromBill: {
    draft: Schemas["BillDraftResult"];
    bill: Schemas["BillCreateRequest"];
  };
  Bill: { supplyId: string; billId: string };
  EditBill: { bill: Schemas["Bill"] };
  BillViewer: { bill: Schemas["Bill"] };
  MeterLink: { supplyId: string };
  ConsumptionDay: { supplyId: string; date: string };
  Alerts: undefined;
  AlertThreshold: undefined;
  EnableTwoFactor: undefined;
  DisableTwoFactor: undefined;
  InverterLink: {
    supplyId: string;
    maker?: Schemas["SolarLinkState"]["maker"];
  };
  SolarDesign: { supplyId: string; design: Schemas["SolarDesign"] };
  Station: { stationKey: StationKey; fuel: FuelType };
  StationGroup: { bounds: Bounds; filter: StationFilter };
  SavedPlaces: { fuel: FuelType };
  Guide: { guideId: string };
  Course: { courseId: string };
  Lesson: { courseId: string; lessonId: string };
  Quiz: { courseId: string };
  Certificate: { courseId: string };
  Faq: undefined;
  Contact: { subject?: string };
  Tickets: undefined;
};

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
