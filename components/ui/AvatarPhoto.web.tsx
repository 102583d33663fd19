import { Image, StyleSheet } from "react-native";

/** In a browser expo-image has no disk cache, and `uri` already points at the cached face. */
export function AvatarPhoto({ uri, name }: { uri: string; name: string }) {
  return <Image source={{ uri }} aria-label={name} style={StyleSheet.absoluteFill} />;
}
