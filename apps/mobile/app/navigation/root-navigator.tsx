import { DefaultTheme, NavigationContainer } from "@react-navigation/native";

import { SignInScreen } from "@/app/sign-in";
import { useAlertDelivery } from "@/lib/alerts/use-alert-delivery";
import { useIsSignedIn } from "@/lib/runtime";
import { useColors } from "@/lib/theme/use-colors";

import { MainTabs } from "./main-tabs";
import { Stack, stackScreens } from "./stack";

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
            {stackScreens}
          </>
        ) : (
          <Stack.Screen name="SignIn" component={SignInScreen} />
        )}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
