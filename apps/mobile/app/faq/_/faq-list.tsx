import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ListContent } from "@/components/screen/list-content";
import { ContactCards } from "@/components/support/contact-cards";
import { SectionHeading } from "@/components/ui/section-heading";
import type { Schemas } from "@/lib/api/types";

import { FaqCard } from "./faq-card";

type FaqListProps = {
  entries: Schemas["FaqAnswer"][];
  initialOpenId?: string;
  search?: string;
};

export function FaqList({ entries, initialOpenId, search }: FaqListProps) {
  const { t } = useTranslation();
  const [openId, setOpenId] = useState(initialOpenId);
  return (
    <ListContent
      data={entries}
      extraData={openId}
      keyExtractor={entry => entry.id}
      renderItem={({ item }) => (
        <FaqCard
          entry={item}
          isOpen={item.id === openId}
          onToggle={() => setOpenId(item.id === openId ? undefined : item.id)}
        />
      )}
      ListFooterComponent={
        <View className="gap-3 pt-5">
          <SectionHeading title={t("support.faq.notListed")} />
          <ContactCards subject={search} />
        </View>
      }
    />
  );
}
