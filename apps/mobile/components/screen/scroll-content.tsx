import type { ReactNode } from "react";
import { RefreshControl } from "react-native";
import { KeyboardAwareScrollView } from "react-native-keyboard-controller";

import { useContentPadding } from "./use-content-padding";
import { usePullToRefresh } from "./use-pull-to-refresh";

// Leaves room for the hint or the error under the focused field.
const KEYBOARD_OFFSET = 72;

type ScrollContentProps = { isRefreshable?: boolean; children: ReactNode };

export function ScrollContent({ isRefreshable, children }: ScrollContentProps) {
  const padding = useContentPadding();
  const pullToRefresh = usePullToRefresh();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_OFFSET}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={{ ...padding, gap: 12 }}
      refreshControl={
        isRefreshable ? <RefreshControl {...pullToRefresh} /> : undefined
      }
    >
      {children}
    </KeyboardAwareScrollView>
  );
}
