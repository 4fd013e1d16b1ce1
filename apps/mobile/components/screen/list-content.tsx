import { FlashList, type FlashListProps } from "@shopify/flash-list";
import { View } from "react-native";

import { useContentPadding } from "./use-content-padding";
import { usePullToRefresh } from "./use-pull-to-refresh";

/** A virtualised list of cards that fills a screen. */
export function ListContent<Item>(props: FlashListProps<Item>) {
  const padding = useContentPadding();
  const pullToRefresh = usePullToRefresh();
  return (
    <FlashList
      contentContainerStyle={padding}
      ItemSeparatorComponent={CardGap}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      maintainVisibleContentPosition={{ disabled: true }}
      {...pullToRefresh}
      {...props}
    />
  );
}

function CardGap() {
  return <View className="h-3" />;
}
