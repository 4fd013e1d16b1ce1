import { setStringAsync } from "expo-clipboard";
import { useTranslation } from "react-i18next";

import { Button } from "@/components/ui/button";
import { Card } from "@/components/ui/card";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useLanguage } from "@/lib/i18n";
import { showToast } from "@/lib/toast";

type PromotionCardProps = { promotion: Schemas["OfferPromotion"] };

export function PromotionCard({ promotion }: PromotionCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();

  async function copyCode(): Promise<void> {
    await setStringAsync(promotion.referral_code);
    showToast(t("common.copied"));
  }

  return (
    <Card className="bg-warning-surface">
      <ListItem
        leading={<Icon name="gift-outline" color="warning" />}
        title={promotion[`text_${language}`]}
        description={t("offer.promotionNote", {
          date: formatter.formatDate(promotion.valid_to),
        })}
      />
      {promotion.referral_code !== "" && (
        <Button
          variant="outline"
          icon="copy-outline"
          label={t("offer.copyCode", { code: promotion.referral_code })}
          onPress={copyCode}
        />
      )}
    </Card>
  );
}
