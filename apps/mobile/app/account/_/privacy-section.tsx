import { useTranslation } from "react-i18next";

import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import { Section } from "@/components/ui/section";

const COMMITMENTS = [
  { name: "noCommercialUse", icon: "lock-closed-outline" },
  { name: "noSwitching", icon: "hand-left-outline" },
  { name: "control", icon: "key-outline" },
] as const;

export function PrivacySection() {
  const { t } = useTranslation();
  return (
    <Section title={t("privacy.title")}>
      {COMMITMENTS.map(({ name, icon }) => (
        <ListItem
          key={name}
          leading={<IconDisc name={icon} />}
          title={t(`privacy.commitments.${name}.title`)}
          description={t(`privacy.commitments.${name}.description`)}
        />
      ))}
    </Section>
  );
}
