import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

import type { AcademyParams } from "./wiring/academy";
import type { AlertsParams } from "./wiring/alerts";
import type { BillsParams } from "./wiring/bills";
import type { MetersParams } from "./wiring/meters";
import type { SolarParams } from "./wiring/solar";
import type { StationsParams } from "./wiring/stations";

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

export type RootStackParams = BillsParams &
  MetersParams &
  AlertsParams &
  SolarParams &
  StationsParams &
  AcademyParams & {
    SignIn: undefined;
    Main: NavigatorScreenParams<MainTabParams> | undefined;
    Supply: { supplyId: string; screen?: keyof SupplyTabParams };
    AddSupply: undefined;
    EditSupply: { supplyId: string; isTariffOnly?: boolean };
    ConsumptionImport: { supplyId: string };
    Prices: undefined;
    SocialDiscount: undefined;
    Offer: { supplyId: string; tariffId: string };
  };

export type ScreenProps<Name extends keyof RootStackParams> =
  NativeStackScreenProps<RootStackParams, Name>;

declare global {
  namespace ReactNavigation {
    interface RootParamList extends RootStackParams {}
  }
}
