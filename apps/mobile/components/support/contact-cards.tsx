import { useNavigation } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { LinkCard } from "@/components/ui/link-card";
import { openLink } from "@/lib/links";
import { useApi } from "@/lib/runtime";

type ContactCardsProps = { subject?: string };

/** Links to the chat assistant, if the server has one, and to the contact form. */
export function ContactCards({ subject }: ContactCardsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const assistantUrl = useApi().useQuery("get", "/assistant").data?.url;
  return (
    <>
      {assistantUrl && (
        <LinkCard
          icon="chatbubbles-outline"
          title={t("support.assistant.title")}
          description={t("support.assistant.teaser")}
          onPress={() => openLink(assistantUrl)}
        />
      )}
      <LinkCard
        icon="mail-outline"
        title={t("support.contact.title")}
        description={t("support.contact.teaser")}
        onPress={() => navigation.navigate("Contact", { subject })}
      />
    </>
  );
}
