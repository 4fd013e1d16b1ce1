import { useTranslation } from "react-i18next";

import { Card } from "@/components/ui/card";
import { CopyButton } from "@/components/ui/copy-button";
import { Icon } from "@/components/ui/icon";
import { ListItem } from "@/components/ui/list-item";
import type { Schemas } from "@/lib/api/types";
import { useFormatter } from "@/lib/format";
import { useLanguage } from "@/lib/i18n";

type PromotionCardProps = { promotion: Schemas["OfferPromotion"] };

export function PromotionCard({ promotion }: PromotionCardProps) {
  const { t } = useTranslation();
  const formatter = useFormatter();
  const language = useLanguage();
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
        <CopyButton
          label={t("offer.copyCode", { code: promotion.referral_code })}
          text={promotion.referral_code}
        />
      )}
    </Card>
  );
}
