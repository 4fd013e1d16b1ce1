import { View } from "react-native";

import { useFormatter } from "@/lib/format";

import { Text } from "./text";

type AmountRowProps = {
  label: string;
  detail?: string;
  amountEur: number;
  isTotal?: boolean;
};

export function AmountRow({
  label,
  detail,
  amountEur,
  isTotal,
}: AmountRowProps) {
  const formatter = useFormatter();
  return (
    <View accessible className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text variant={isTotal ? "strong" : "body"}>{label}</Text>
        {detail && <Text variant="caption">{detail}</Text>}
      </View>
      <Text variant="strong">{formatter.formatEuros(amountEur, 2)}</Text>
    </View>
  );
}
