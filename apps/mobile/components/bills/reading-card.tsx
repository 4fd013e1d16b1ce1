import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator } from "react-native";

import { Card } from "@/components/ui/card";
import { ListItem } from "@/components/ui/list-item";
import { useColors } from "@/lib/theme/use-colors";

type ReadingCardProps = { message?: string; children?: ReactNode };

export function ReadingCard({ message, children }: ReadingCardProps) {
  const { t } = useTranslation();
  const colors = useColors();
  return (
    <Card aria-live="polite" className="py-6">
      <ListItem
        leading={<ActivityIndicator size="large" color={colors.primary} />}
        title={t("billImport.reading.title")}
        description={message}
      />
      {children}
    </Card>
  );
}
