import { Image } from "expo-image";
import { useState } from "react";
import { ScrollView, useWindowDimensions } from "react-native";

const A4_ASPECT_RATIO = Math.SQRT1_2;
// A ScrollView has pinch zoom only on iOS, so a button switches between two sizes.
const ZOOM_FACTOR = 2.5;

type PageImageProps = { uri: string; label: string; isZoomed: boolean };

export function PageImage({ uri, label, isZoomed }: PageImageProps) {
  const width = useWindowDimensions().width * (isZoomed ? ZOOM_FACTOR : 1);
  const [aspectRatio, setAspectRatio] = useState(A4_ASPECT_RATIO);
  return (
    <ScrollView>
      <ScrollView horizontal>
        <Image
          accessible
          source={uri}
          accessibilityLabel={label}
          // A copy in the image cache would outlive sign-out.
          cachePolicy="none"
          onLoad={({ source }) => setAspectRatio(source.width / source.height)}
          style={{ width, height: width / aspectRatio }}
        />
      </ScrollView>
    </ScrollView>
  );
}
