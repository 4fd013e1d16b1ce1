import { useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { SearchField } from "@/components/ui/search-field";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";
import { useDebouncedValue } from "@/lib/use-debounced-value";

import { CategoryBrowser } from "./_/category-browser";
import { SearchResults } from "./_/search-results";

const SEARCH_DELAY_MS = 300;
const MIN_SEARCH_LENGTH = 2;
// A search without results becomes the subject of a ticket, which has this limit.
const MAX_SEARCH_LENGTH = 120;

export function FaqScreen() {
  const { t } = useTranslation();
  const locale = useLanguage();
  const [text, setText] = useState("");
  const search = useDebouncedValue(text.trim(), SEARCH_DELAY_MS);
  const faqQuery = useApi().useQuery("get", "/faq", {
    params: { query: { locale } },
  });
  return (
    <Screen title={t("support.faq.title")}>
      <View className="px-4 pb-3">
        <SearchField
          label={t("support.faq.searchLabel")}
          maxLength={MAX_SEARCH_LENGTH}
          value={text}
          onChange={setText}
        />
      </View>
      <QueryState query={faqQuery}>
        {entries =>
          search.length < MIN_SEARCH_LENGTH ? (
            <CategoryBrowser entries={entries} />
          ) : (
            <SearchResults search={search} savedEntries={entries} />
          )
        }
      </QueryState>
    </Screen>
  );
}
