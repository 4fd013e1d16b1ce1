import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { IconButton } from "@/components/ui/icon-button";
import { Text } from "@/components/ui/text";
import { useApi } from "@/lib/runtime";

const MAX_SHOWN_COUNT = 9;

export function AlertBell() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const alerts = useApi().useQuery("get", "/alerts").data ?? [];
  const count = alerts.filter(alert => !alert.read).length;
  return (
    <View>
      <IconButton
        icon="notifications-outline"
        label={count > 0 ? t("alerts.bell", { count }) : t("alerts.title")}
        onPress={() => navigation.navigate("Alerts")}
      />
      {count > 0 && (
        <View
          aria-hidden
          className="pointer-events-none absolute -top-1 -right-1 h-5 min-w-5 items-center justify-center rounded-full bg-accent px-1"
        >
          <Text
            variant="label"
            allowFontScaling={false}
            className="text-accent-foreground"
          >
            {count > MAX_SHOWN_COUNT ? `${MAX_SHOWN_COUNT}+` : count}
          </Text>
        </View>
      )}
    </View>
  );
}
