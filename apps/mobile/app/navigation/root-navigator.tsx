import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";

import { ConsumptionImportScreen } from "@/app/consumption-import";
import { OfferScreen } from "@/app/offer";
import { PricesScreen } from "@/app/prices";
import { SignInScreen } from "@/app/sign-in";
import { SocialDiscountScreen } from "@/app/social-discount";
import { SupplyScreen } from "@/app/supply";
import { AddSupplyScreen } from "@/app/supply-form/add";
import { EditSupplyScreen } from "@/app/supply-form/edit";
import { useAlertDelivery } from "@/lib/alerts/use-alert-delivery";
import { useIsSignedIn } from "@/lib/runtime";
import { useColors } from "@/lib/theme/use-colors";

import { MainTabs } from "./main-tabs";
import type { RootStackParams } from "./routes";
import { academyScreens } from "./wiring/academy";
import { alertsScreens } from "./wiring/alerts";
import { billsScreens } from "./wiring/bills";
import { metersScreens } from "./wiring/meters";
import { solarScreens } from "./wiring/solar";
import { stationsScreens } from "./wiring/stations";

const FEATURE_SCREENS = {
  ...billsScreens,
  ...metersScreens,
  ...alertsScreens,
  ...solarScreens,
  ...stationsScreens,
  ...academyScreens,
};

const Stack = createNativeStackNavigator<RootStackParams>();

/** The bottom of the stack, so it stays mounted for the whole session. */
function MainScreen() {
  useAlertDelivery();
  return <MainTabs />;
}

export function RootNavigator() {
  const isSignedIn = useIsSignedIn();
  const { background } = useColors();
  return (
    <NavigationContainer
      theme={{
        ...DefaultTheme,
        colors: { ...DefaultTheme.colors, background },
      }}
    >
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        {isSignedIn ? (
          <>
            <Stack.Screen name="Main" component={MainScreen} />
            <Stack.Screen name="Supply" component={SupplyScreen} />
            <Stack.Screen name="AddSupply" component={AddSupplyScreen} />
            <Stack.Screen name="EditSupply" component={EditSupplyScreen} />
            <Stack.Screen
              name="ConsumptionImport"
              component={ConsumptionImportScreen}
            />
            <Stack.Screen name="Offer" component={OfferScreen} />
            <Stack.Screen name="Prices" component={PricesScreen} />
            <Stack.Screen
              name="SocialDiscount"
              component={SocialDiscountScreen}
            />
            {Object.entries(FEATURE_SCREENS).map(([name, component]) => (
              <Stack.Screen
                key={name}
                name={name as never}
                component={component as never}
              />
            ))}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
