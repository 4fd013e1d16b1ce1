import { PersistQueryClientProvider } from "@tanstack/react-query-persist-client";
import { registerRootComponent } from "expo";
import * as SplashScreen from "expo-splash-screen";
import { StatusBar } from "expo-status-bar";
import { KeyboardProvider } from "react-native-keyboard-controller";
import { SafeAreaProvider } from "react-native-safe-area-context";

import { ErrorBoundary } from "@/components/error-boundary";
import { ToastHost } from "@/components/toast-host";
import { persistOptions } from "@/lib/query-cache";
import { getRuntime, RuntimeContext } from "@/lib/runtime";
import type { Services } from "@/lib/services";

import { RootNavigator } from "./navigation/root-navigator";
import { useStartup } from "./use-startup";

type AppProps = { services: Services };

export function App({ services }: AppProps) {
  const runtime = getRuntime(services);
  const isReady = useStartup(runtime);
  if (!isReady) return null;
  return (
    <RuntimeContext value={runtime}>
      <PersistQueryClientProvider
        client={runtime.queryClient}
        persistOptions={persistOptions}
      >
        <SafeAreaProvider>
          <KeyboardProvider>
            <StatusBar />
            <ErrorBoundary onReset={() => runtime.queryClient.clear()}>
              <RootNavigator />
            </ErrorBoundary>
            <ToastHost />
          </KeyboardProvider>
        </SafeAreaProvider>
      </PersistQueryClientProvider>
    </RuntimeContext>
  );
}

export function registerApp(services: Services): void {
  SplashScreen.preventAutoHideAsync();
  registerRootComponent(() => <App services={services} />);
}
