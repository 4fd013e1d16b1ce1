import type { ReactNode } from "react";

import { Text } from "./text";

type FootnoteProps = { children: ReactNode };

export function Footnote({ children }: FootnoteProps) {
  return (
    <Text variant="caption" className="text-center">
      {children}
    </Text>
  );
}
