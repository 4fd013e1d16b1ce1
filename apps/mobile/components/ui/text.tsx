import { cva, type VariantProps } from "class-variance-authority";
import {
  Text as NativeText,
  type TextProps as NativeTextProps,
} from "react-native";

import { mergeClasses } from "@/lib/class-names";

const textStyles = cva("", {
  variants: {
    variant: {
      figure: "font-bold text-3xl text-foreground",
      title: "font-bold text-2xl text-foreground",
      heading: "font-bold text-foreground text-xl",
      value: "font-bold text-foreground text-lg",
      strong: "font-bold text-base text-foreground",
      body: "font-normal text-base text-foreground",
      label: "font-semibold text-foreground text-sm",
      caption: "font-normal text-muted-foreground text-sm",
    },
  },
  defaultVariants: { variant: "body" },
});

type TextProps = NativeTextProps & VariantProps<typeof textStyles>;

export function Text({ variant, className, ...props }: TextProps) {
  return (
    <NativeText
      className={mergeClasses(textStyles({ variant }), className)}
      {...props}
    />
  );
}
