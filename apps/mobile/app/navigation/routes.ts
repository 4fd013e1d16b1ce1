import type { NavigatorScreenParams } from "@react-navigation/native";
import type { NativeStackScreenProps } from "@react-navigation/native-stack";

export type MainTabParams = {
  Home: undefined;
  Account: undefined;
};

export type SupplyTabParams = {
  Compare: undefined;
};

export type RootStackParams = {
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
