import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { ContactCards } from "@/components/support/contact-cards";
import { LinkCard } from "@/components/ui/link-card";
import { SectionHeading } from "@/components/ui/section-heading";

export function HelpSection() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <SectionHeading title={t("support.title")} />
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
