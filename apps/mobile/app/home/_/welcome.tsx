import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { BrandMark } from "@/components/brand-mark";
import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { LinkCard } from "@/components/ui/link-card";
import { ListItem } from "@/components/ui/list-item";
import { Text } from "@/components/ui/text";

const STEPS = [
  { key: "compare", icon: "swap-horizontal-outline" },
  { key: "alert", icon: "notifications-outline" },
] as const;

export function Welcome() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Card variant="brand" className="gap-4 p-5">
        <View className="items-center gap-2">
          <BrandMark />
          <Text
            variant="heading"
            role="heading"
            className="text-center text-brand-foreground"
          >
            {t("home.welcome.title")}
          </Text>
          <Text className="text-center text-brand-muted">
            {t("home.welcome.message")}
          </Text>
        </View>
        <Button
          needsServer
          variant="accent"
          label={t("home.welcome.addFirst")}
          onPress={() => navigation.navigate("AddSupply")}
        />
      </Card>
      <LinkCard
        icon="qr-code-outline"
        title={t("home.steps.scan.title")}
        description={t("home.steps.scan.description")}
        onPress={() => navigation.navigate("BillScan", {})}
      />
      {STEPS.map(({ key, icon }) => (
        <Card key={key}>
          <ListItem
            leading={<IconDisc name={icon} />}
            title={t(`home.steps.${key}.title`)}
            description={t(`home.steps.${key}.description`)}
          />
        </Card>
      ))}
    </>
  );
}
