import { Image } from "expo-image";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { Modal, ScrollView, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DARK_THEME, SPACING } from "../../constants/theme";
import { useMediaUrl } from "../../hooks/useMediaUrl";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";

const ZOOM_SCALE = 2.5;

function ZoomableImage({ path, name, scale }: { path: string; name: string; scale: number }) {
  const uri = useMediaUrl(path);
  const [viewport, setViewport] = useState({ width: 0, height: 0 });
  const [aspectRatio, setAspectRatio] = useState<number | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const width = Math.min(viewport.width, viewport.height * (aspectRatio ?? 1)) * scale;
  return (
    <View style={styles.viewport} onLayout={({ nativeEvent }) => setViewport(nativeEvent.layout)}>
      {aspectRatio === null && (
        <AppText role="status" color="onSolid" style={styles.message}>
          {hasFailed ? "This photo could not be loaded. Check the Wi-Fi and open it again." : "Loading…"}
        </AppText>
      )}
      {uri !== null && (
        <ScrollView tabIndex={0} style={StyleSheet.absoluteFill} contentContainerStyle={styles.centred}>
          <ScrollView horizontal tabIndex={0} contentContainerStyle={[styles.centred, styles.imageRow]}>
            <Image
              source={{ uri, cacheKey: path }}
              accessibilityLabel={name}
              contentFit="contain"
              allowDownscaling={false}
              onLoad={({ source }) => setAspectRatio(source.width / source.height)}
              onError={() => setHasFailed(true)}
              style={{ width, height: width / (aspectRatio ?? 1) }}
            />
          </ScrollView>
        </ScrollView>
      )}
    </View>
  );
}

interface ImageViewerProps {
  paths: string[];
  initialPath: string;
  onClose(): void;
}

/** Shows stored images on the whole screen. Mount it to open it. */
export function ImageViewer({ paths, initialPath, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const [path, setPath] = useState(initialPath);
  const [zoomedPath, setZoomedPath] = useState<string | null>(null);
  const isZoomed = zoomedPath === path;
  const index = paths.indexOf(path);
  const title = paths.length > 1 && index >= 0 ? `Photo ${index + 1} of ${paths.length}` : "Photo";
  const stepImage = (step: number) => setPath(paths.at((index + step) % paths.length) ?? path);
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      supportedOrientations={["portrait", "portrait-upside-down", "landscape"]}
      onRequestClose={onClose}
    >
      <View onAccessibilityEscape={onClose} style={[styles.viewer, safeArea]}>
        <Row style={styles.toolbar}>
          <IconButton variant="header" icon={X} label="Close" onPress={onClose} />
          <AppText role="heading" variant="strong" color="onSolid" style={styles.title}>
            {title}
          </AppText>
          <IconButton
            variant="header"
            icon={isZoomed ? ZoomOut : ZoomIn}
            label={isZoomed ? "Zoom out" : "Zoom in"}
            onPress={() => setZoomedPath(isZoomed ? null : path)}
          />
        </Row>
        <ZoomableImage key={path} path={path} name={title} scale={isZoomed ? ZOOM_SCALE : 1} />
        {paths.length > 1 && (
          <Row gap="large" style={styles.toolbar}>
            <IconButton
              variant="header"
              icon={ChevronLeft}
              label="Previous photo"
              onPress={() => stepImage(-1)}
            />
            <IconButton
              variant="header"
              icon={ChevronRight}
              label="Next photo"
              onPress={() => stepImage(1)}
            />
          </Row>
        )}
      </View>
    </Modal>
  );
}

const styles = StyleSheet.create({
  viewer: { flex: 1, backgroundColor: DARK_THEME.colors.page },
  toolbar: { justifyContent: "center", paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.medium },
  title: { flex: 1, textAlign: "center" },
  viewport: { flex: 1, justifyContent: "center" },
  message: { padding: SPACING.large, textAlign: "center" },
  centred: { flexGrow: 1, justifyContent: "center" },
  imageRow: { alignItems: "center" },
});
