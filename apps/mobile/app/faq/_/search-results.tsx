import { useNavigation } from "@react-navigation/native";
import { keepPreviousData } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { ScrollContent } from "@/components/screen/scroll-content";
import { Button } from "@/components/ui/button";
import { EmptyState } from "@/components/ui/empty-state";
import { Skeleton } from "@/components/ui/skeleton";
import type { Schemas } from "@/lib/api/types";
import { useLanguage } from "@/lib/i18n";
import { useApi } from "@/lib/runtime";
import { matchesSearch } from "@/lib/search";

import { FaqList } from "./faq-list";

type SearchResultsProps = {
  search: string;
  /** Searched on the phone, by exact words, when the server cannot answer. */
  savedEntries: Schemas["FaqAnswer"][];
};

export function SearchResults({ search, savedEntries }: SearchResultsProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const locale = useLanguage();
  const searchQuery = useApi().useQuery(
    "get",
    "/faq",
    { params: { query: { locale, q: search } } },
    { gcTime: 0, placeholderData: keepPreviousData },
  );
  const entries =
    searchQuery.isPaused || searchQuery.isError
      ? savedEntries.filter(entry =>
          matchesSearch(`${entry.question} ${entry.answer}`, search),
        )
      : searchQuery.data;

  if (entries?.[0]) {
    const bestId = entries[0].id;
    return (
      <FaqList
        key={bestId}
        entries={entries}
        initialOpenId={bestId}
        search={search}
      />
    );
  }
  return (
    <ScrollContent>
      {entries ? (
        <EmptyState
          icon="search"
          title={t("support.faq.noResults.title")}
          message={t("support.faq.noResults.message")}
        >
          <Button
            icon="mail-outline"
            label={t("support.contact.title")}
            onPress={() => navigation.navigate("Contact", { subject: search })}
          />
        </EmptyState>
      ) : (
        <Skeleton />
      )}
    </ScrollContent>
  );
}
