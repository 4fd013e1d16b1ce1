import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ContactCards } from "@/components/contact-cards";
import { LinkCard } from "@/components/ui/link-card";
import { Text } from "@/components/ui/text";

export function HelpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Text variant="heading" role="heading" className="pt-1">
        {t("support.title")}
      </Text>
      <LinkCard
        icon="help-circle-outline"
        title={t("support.faq.title")}
        description={t("support.faq.teaser")}
        onPress={() => navigation.navigate("Faq")}
      />
      <ContactCards />
      <LinkCard
        icon="file-tray-outline"
        title={t("support.tickets.title")}
        description={t("support.tickets.teaser")}
        onPress={() => navigation.navigate("Tickets")}
      />
    </>
  );
}
