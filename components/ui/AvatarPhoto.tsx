import { Image } from "expo-image";
import { StyleSheet } from "react-native";

/** `photoPath` is the key under which `utils/faceCache` has stored the face in expo-image's disk cache. */
export function AvatarPhoto({ uri, photoPath, name }: { uri: string; photoPath: string; name: string }) {
  return (
    <Image
      source={{ uri, cacheKey: photoPath }}
      recyclingKey={photoPath}
      accessibilityLabel={name}
      style={StyleSheet.absoluteFill}
    />
  );
}
