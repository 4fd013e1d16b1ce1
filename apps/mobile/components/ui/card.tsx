import { cva, type VariantProps } from "class-variance-authority";
import { Pressable, View, type ViewProps } from "react-native";

import { mergeClasses } from "@/lib/class-names";

const cardStyles = cva("gap-3 rounded-2xl p-4", {
  variants: { variant: { plain: "bg-card", brand: "bg-brand" } },
  defaultVariants: { variant: "plain" },
});

type CardProps = ViewProps &
  VariantProps<typeof cardStyles> & { onPress?: () => void };

export function Card({ variant, className, onPress, ...props }: CardProps) {
  const classes = mergeClasses(cardStyles({ variant }), className);
  if (!onPress) return <View className={classes} {...props} />;
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className={`${classes} active:opacity-70`}
      {...props}
    />
  );
}
