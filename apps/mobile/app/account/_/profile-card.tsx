import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { Badge } from "@/components/ui/badge";
import { Card } from "@/components/ui/card";
import { IconDisc } from "@/components/ui/icon-disc";
import { ListItem } from "@/components/ui/list-item";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";

type ProfileCardProps = { account: Schemas["Account"] };

export function ProfileCard({ account }: ProfileCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  return (
    <Card>
      <ListItem
        leading={<IconDisc name="person" />}
        title={account.email}
        description={t("account.memberSince", {
          month: formatter.formatDate(account.created_at, "monthYear"),
        })}
      />
      {account.social_identities.length > 0 && (
        <View className="flex-row flex-wrap gap-2">
          {account.social_identities.map(({ provider, auth_subject }) => (
            <Badge
              key={`${provider} ${auth_subject}`}
              label={t(`account.linkedProviders.${provider}`)}
            />
          ))}
        </View>
      )}
    </Card>
  );
}
