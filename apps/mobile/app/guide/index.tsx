import { useTranslation } from "react-i18next";

import type { ScreenProps } from "@/app/navigation/routes";
import { Article } from "@/components/academy/article";
import { ContentMissing } from "@/components/academy/content-missing";
import { QueryState } from "@/components/query-state";
import { Screen } from "@/components/screen/screen";
import { ScrollContent } from "@/components/screen/scroll-content";
import { useGuidesQuery } from "@/lib/academy";

export function GuideScreen({ route }: ScreenProps<"Guide">) {
  const { t } = useTranslation();
  const guidesQuery = useGuidesQuery();
  const guide = guidesQuery.data?.find(({ id }) => id === route.params.guideId);
  return (
    <Screen title={t("academy.guide")}>
      <QueryState query={guidesQuery}>
        {() =>
          guide ? (
            <ScrollContent>
              <Article article={guide} />
            </ScrollContent>
          ) : (
            <ContentMissing />
          )
        }
      </QueryState>
    </Screen>
  );
}
