import { LinearGradient } from "expo-linear-gradient";
import { StatusBar } from "expo-status-bar";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { BrandMark } from "@/components/brand-mark";
import { Footnote } from "@/components/ui/footnote";
import { Text } from "@/components/ui/text";
import { useColors } from "@/lib/theme/use-colors";

import { SignInSteps } from "./_/sign-in-steps";

// Keeps the submit button visible above the keyboard.
const KEYBOARD_OFFSET = 110;

export function SignInScreen() {
  const { t } = useTranslation();
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      bounces={false}
      keyboardShouldPersistTaps="handled"
      style={{ backgroundColor: colors.card }}
      contentContainerStyle={{ flexGrow: 1 }}
    >
      <StatusBar style="light" />
      <LinearGradient
        colors={[colors["brand-light"], colors["brand-dark"]]}
        style={{ flexGrow: 1, paddingTop: insets.top }}
      >
        <View className="grow items-center justify-center px-10 pt-8 pb-14">
          <BrandMark />
          <Text variant="figure" className="text-brand-foreground">
            Tarifaro
          </Text>
          <Text className="max-w-64 text-center text-brand-muted">
            {t("signIn.tagline")}
          </Text>
        </View>
      </LinearGradient>
      <View
        className="-mt-7 gap-4 rounded-t-[28px] bg-card p-6"
        style={{ paddingBottom: insets.bottom + 32 }}
      >
        <SignInSteps />
        <Footnote>{t("signIn.independence")}</Footnote>
      </View>
    </KeyboardAwareScrollView>
  );
}
