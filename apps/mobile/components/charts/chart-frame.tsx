import { type ReactNode, useState } from "react";
import { type GestureResponderEvent, View } from "react-native";
import Svg from "react-native-svg";

export type ChartPoint = { x: number; y: number; width: number };

type ChartFrameProps = {
  height: number;
  /** What a screen reader says instead of the drawing. */
  summary: string;
  onTouch: (point: ChartPoint) => void;
  children: (width: number) => ReactNode;
};

/** An SVG canvas that fills the available width and reports touches. */
export function ChartFrame({
  height,
  summary,
  onTouch,
  children,
}: ChartFrameProps) {
  const [width, setWidth] = useState(0);

  function reportTouch({ nativeEvent }: GestureResponderEvent): void {
    onTouch({ x: nativeEvent.locationX, y: nativeEvent.locationY, width });
  }

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      style={{ height }}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderRelease={reportTouch}
    >
      <View style={{ pointerEvents: "none" }}>
        {width > 0 && (
          <Svg width={width} height={height}>
            {children(width)}
          </Svg>
        )}
      </View>
    </View>
  );
}
