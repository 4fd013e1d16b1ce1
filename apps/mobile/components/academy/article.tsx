import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { Section } from "@/components/ui/section";
import { Text } from "@/components/ui/text";
import type { Guide, Lesson } from "@/lib/academy";

import { ArticleBlock } from "./article-block";
import { ScreenLink } from "./screen-link";

type ArticleProps = { article: Guide | Lesson };

export function Article({ article }: ArticleProps) {
  const { t } = useTranslation();
  return (
    <>
      <Card variant="brand" className="gap-1">
        <Text variant="label" className="text-accent">
          {t("academy.readingTime", { minutes: article.reading_minutes })}
        </Text>
        <Text
          variant="heading"
          role="heading"
          className="text-brand-foreground"
        >
          {article.title}
        </Text>
        <Text className="text-brand-muted">{article.summary}</Text>
      </Card>
      <Card>
        {article.blocks.map(block => (
          <ArticleBlock key={block.lines.join()} block={block} />
        ))}
      </Card>
      <Section title={t("academy.apply")}>
        <ScreenLink screen={article.screen} />
      </Section>
    </>
  );
}
