import { focusManager, onlineManager } from "@tanstack/react-query";
import { loadAsync as loadFonts } from "expo-font";
import * as SplashScreen from "expo-splash-screen";
import { useEffect, useState } from "react";
import { AppState } from "react-native";

import { restoreLanguage } from "@/lib/i18n";
import type { Runtime } from "@/lib/runtime";
import { fonts } from "@/lib/theme/fonts";

/** Restores the saved state and subscribes to device events. Returns true once ready. */
export function useStartup({ services, session }: Runtime): boolean {
  const [isReady, setIsReady] = useState(false);

  useEffect(() => {
    Promise.allSettled([
      session.restoreTokens(),
      restoreLanguage(),
      loadFonts(fonts),
    ]).then(results => {
      // The app is usable without any of these: signed out, or with the system font.
      for (const result of results) {
        if (result.status === "rejected")
          console.error("A startup step failed.", result.reason);
      }
      setIsReady(true);
      SplashScreen.hide();
    });
  }, [session]);

  useEffect(
    () =>
      services.connectivity.addListener(isOnline =>
        onlineManager.setOnline(isOnline),
      ),
    [services],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener("change", state =>
      focusManager.setFocused(state === "active"),
    );
    return () => subscription.remove();
  }, []);

  return isReady;
}
