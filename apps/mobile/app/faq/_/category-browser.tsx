import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { ChipGroup } from "@/components/ui/chip-group";
import type { Schemas } from "@/lib/api/types";

import { FaqList } from "./faq-list";

type CategoryBrowserProps = { entries: Schemas["FaqAnswer"][] };

export function CategoryBrowser({ entries }: CategoryBrowserProps) {
  const { t } = useTranslation();
  const categories = [...new Set(entries.map(entry => entry.category))];
  const [category, setCategory] = useState(categories[0] ?? "app");
  return (
    <>
      <View className="px-4 pb-3">
        <ChipGroup
          label={t("support.faq.category")}
          options={categories.map(value => ({
            value,
            label: t(`support.faq.categories.${value}`),
          }))}
          value={category}
          onChange={setCategory}
        />
      </View>
      <FaqList
        key={category}
        entries={entries.filter(entry => entry.category === category)}
      />
    </>
  );
}
