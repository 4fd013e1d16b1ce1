import { Image } from "expo-image";

const SIZE = 120;

export function BrandMark() {
  return (
    <Image
      source={require("@/assets/mark.svg")}
      style={{ width: SIZE, height: SIZE }}
      alt=""
    />
  );
}
