import AsyncStorage from "@react-native-async-storage/async-storage";
import { getLocales } from "expo-localization";
import { createInstance } from "i18next";
import { initReactI18next, useTranslation } from "react-i18next";

import { resources } from "@/locales";

declare module "i18next" {
  interface CustomTypeOptions {
    resources: (typeof resources)["es"];
  }
}

export type Language = keyof typeof resources;

export const LANGUAGE_KEY = "language";
// A phone set to Catalan, Galician or Basque gets Spanish rather than English.
const SPANISH_LANGUAGE_CODES = ["es", "ca", "gl", "eu"];

export const i18n = createInstance();
i18n.use(initReactI18next).init({
  resources,
  lng: getDeviceLanguage(),
  interpolation: { escapeValue: false },
});

function getDeviceLanguage(): Language {
  return SPANISH_LANGUAGE_CODES.includes(getLocales()[0]?.languageCode ?? "es")
    ? "es"
    : "en";
}

export function useLanguage(): Language {
  return useTranslation().i18n.language === "en" ? "en" : "es";
}

export async function restoreLanguage(): Promise<void> {
  await i18n.changeLanguage(
    (await AsyncStorage.getItem(LANGUAGE_KEY)) ?? getDeviceLanguage(),
  );
}

export async function saveLanguage(language: Language): Promise<void> {
  await i18n.changeLanguage(language);
  await AsyncStorage.setItem(LANGUAGE_KEY, language);
}
