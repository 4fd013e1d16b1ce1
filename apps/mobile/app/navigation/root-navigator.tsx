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
import { useIsSignedIn } from "@/lib/runtime";
import { useColors } from "@/lib/theme/use-colors";

import { MainTabs } from "./main-tabs";
import type { RootStackParams } from "./routes";

const Stack = createNativeStackNavigator<RootStackParams>();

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
            <Stack.Screen name="Main" component={MainTabs} />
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
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
