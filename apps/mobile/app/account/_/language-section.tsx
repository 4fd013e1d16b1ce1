import { useTranslation } from "react-i18next";

import { Section } from "@/components/ui/section";
import { SegmentedControl } from "@/components/ui/segmented-control";
import { type Language, saveLanguage, useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";

const OPTIONS: { value: Language; label: string }[] = [
  { value: "es", label: "Español" },
  { value: "en", label: "English" },
];

export function LanguageSection() {
  const { t } = useTranslation();
  const language = useLanguage();
  // The language changes offline too; the account is updated on reconnection.
  const updateAccount = useApi().useMutation("patch", "/account", {
    networkMode: "online",
  });

  function changeLanguage(locale: Language): void {
    saveLanguage(locale);
    updateAccount.mutate({ body: { locale } });
  }

  return (
    <Section title={t("account.language")}>
      <SegmentedControl
        label={t("account.language")}
        options={OPTIONS}
        value={language}
        onChange={changeLanguage}
      />
    </Section>
  );
}
