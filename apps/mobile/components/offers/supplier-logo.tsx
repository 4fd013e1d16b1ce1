import { Image } from "expo-image";
import { View } from "react-native";

import { Text } from "@/components/ui/text";
import { useServices } from "@/lib/runtime";

const IMAGE_SIZE = 32;

type SupplierLogoProps = { name: string; logoUrl: string | null };

export function SupplierLogo({ name, logoUrl }: SupplierLogoProps) {
  const { apiUrl } = useServices();
  // Logos are drawn for a white background, also in dark mode.
  const background = logoUrl ? "bg-brand-foreground" : "bg-secondary";
  return (
    <View
      aria-hidden
      className={`h-10 w-10 items-center justify-center rounded-xl ${background}`}
    >
      {logoUrl ? (
        <Image
          source={`${apiUrl}${logoUrl}`}
          recyclingKey={logoUrl}
          contentFit="contain"
          style={{ width: IMAGE_SIZE, height: IMAGE_SIZE }}
        />
      ) : (
        <Text variant="label" className="text-primary" allowFontScaling={false}>
          {getInitials(name)}
        </Text>
      )}
    </View>
  );
}

function getInitials(name: string): string {
  const [firstWord = "", secondWord] = name.split(/[\s-]+/);
  return (
    firstWord.charAt(0) + (secondWord?.charAt(0) ?? firstWord.charAt(1))
  ).toUpperCase();
}
