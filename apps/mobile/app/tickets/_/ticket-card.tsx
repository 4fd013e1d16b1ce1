import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { Text } from "@/components/ui/text";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

const STATUS_TONES = {
  open: "warning",
  answered: "success",
  closed: "neutral",
} as const;

type TicketCardProps = { ticket: Schemas["SupportTicket"] };

export function TicketCard({ ticket }: TicketCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <View className="flex-row flex-wrap items-center justify-between gap-2">
        <Badge
          label={t(`support.tickets.statuses.${ticket.status}`)}
          tone={STATUS_TONES[ticket.status]}
        />
        <Text variant="caption">{formatter.formatDate(ticket.created_at)}</Text>
      </View>
      <View className="gap-0.5">
        <Text variant="strong" role="heading">
          {ticket.subject}
        </Text>
        <Text className="text-muted-foreground">{ticket.body}</Text>
      </View>
      {ticket.answer !== "" && (
        <View className="gap-1 rounded-xl bg-background p-3">
          <Text variant="label" className="text-primary">
            {t("support.tickets.answer")}
          </Text>
          <Text selectable>{ticket.answer}</Text>
          {ticket.answered_at && (
            <Text variant="caption">
              {formatter.formatDate(ticket.answered_at)}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}
