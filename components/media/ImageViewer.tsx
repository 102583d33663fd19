import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import X from "lucide-react-native/icons/x";
import ZoomIn from "lucide-react-native/icons/zoom-in";
import ZoomOut from "lucide-react-native/icons/zoom-out";
import { useState } from "react";
import { Modal, StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { DARK_THEME, SPACING } from "../../constants/theme";
import { AppText } from "../ui/AppText";
import { IconButton } from "../ui/IconButton";
import { Row } from "../ui/Stack";
import { ViewerGestures } from "./ViewerGestures";
import { ZoomableImage } from "./ZoomableImage";

const ZOOM_SCALE = 2.5;
const MAX_SCALE = 4;

interface ImageViewerProps {
  paths: string[];
  initialPath: string;
  onClose(): void;
}

/** Shows stored images on the whole screen. Mount it to open it. */
export function ImageViewer({ paths, initialPath, onClose }: ImageViewerProps) {
  const insets = useSafeAreaInsets();
  const [path, setPath] = useState(initialPath);
  const [scale, setScale] = useState(1);
  const isZoomed = scale > 1;
  const index = paths.indexOf(path);
  const title = paths.length > 1 && index >= 0 ? `Photo ${index + 1} of ${paths.length}` : "Photo";
  const toggleZoom = () => setScale(isZoomed ? 1 : ZOOM_SCALE);
  const safeArea = {
    paddingTop: insets.top,
    paddingRight: insets.right,
    paddingBottom: insets.bottom,
    paddingLeft: insets.left,
  };

  function multiplyScale(factor: number): void {
    setScale((current) => Math.min(Math.max(1, current * factor), MAX_SCALE));
  }

  function stepImage(step: number): void {
    setPath(paths.at((index + step) % paths.length) ?? path);
    setScale(1);
  }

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
            onPress={toggleZoom}
          />
        </Row>
        <ViewerGestures
          isZoomed={isZoomed}
          onPinch={multiplyScale}
          onDoubleTap={toggleZoom}
          onSwipe={stepImage}
        >
          <ZoomableImage key={path} path={path} name={title} scale={scale} />
        </ViewerGestures>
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
});
