import { Image } from "expo-image";
import { useRef, useState } from "react";
import { ScrollView, StyleSheet, View } from "react-native";
import { SPACING } from "../../constants/theme";
import { useIsOnline } from "../../hooks/useIsOnline";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { AppText } from "../ui/AppText";

/** The stored image at `path`. At a `scale` of 1 it fits the viewport; above that it scrolls, starting at its centre. */
export function ZoomableImage({ path, name, scale }: { path: string; name: string; scale: number }) {
  const uri = useMediaUrl(path);
  const isOnline = useIsOnline();
  const verticalScroll = useRef<ScrollView>(null);
  const horizontalScroll = useRef<ScrollView>(null);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const width = Math.min(viewport.width, viewport.height * (aspectRatio ?? 1)) * scale;
  const height = width / (aspectRatio ?? 1);

  function centreImage(): void {
    horizontalScroll.current?.scrollTo({ x: Math.max(0, width - viewport.width) / 2, animated: false });
    verticalScroll.current?.scrollTo({ y: Math.max(0, height - viewport.height) / 2, animated: false });
  }

  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {aspectRatio === null && (
        <AppText role="status" color="onSolid" style={styles.message}>
          {hasFailed || !isOnline
            ? "This photo could not be loaded. Check the Wi-Fi and open it again."
            : "Loading…"}
        </AppText>
      )}
      {uri !== null && (
        <ScrollView
          ref={verticalScroll}
          scrollEnabled={scale > 1}
          tabIndex={0}
          style={StyleSheet.absoluteFill}
          contentContainerStyle={styles.column}
        >
          <ScrollView
            ref={horizontalScroll}
            horizontal
            scrollEnabled={scale > 1}
            tabIndex={0}
            onContentSizeChange={centreImage}
            contentContainerStyle={styles.row}
          >
            <Image
              source={{ uri, cacheKey: path }}
              accessibilityLabel={name}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => setHasFailed(true)}
              style={{ width, height }}
            />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  viewport: { flex: 1, justifyContent: "center" },
  message: { padding: SPACING.large, textAlign: "center" },
  column: { flexGrow: 1 },
  row: { flexGrow: 1, alignItems: "center", justifyContent: "center" },
});
