import { useIsFocused } from "@react-navigation/native";
import CircleAlert from "lucide-react-native/icons/circle-alert";
import WifiOff from "lucide-react-native/icons/wifi-off";
import { memo, useState } from "react";
import { StyleSheet } from "react-native";
import { MESSAGES } from "../../constants/messages";
import { SPACING } from "../../constants/theme";
import { formatCount } from "../../domain/text";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { useSyncStatus } from "../../hooks/useSyncStatus";
import { AppText } from "../ui/AppText";
import { Banner } from "../ui/Banner";
import { Button } from "../ui/Button";
import { Icon } from "../ui/Icon";
import { Row } from "../ui/Stack";
import { UnsyncedChangesSheet } from "./UnsyncedChangesSheet";

/** The offline banner, refused changes and storage problems. It draws nothing while all is well. */
export const SyncStatusBar = memo(function SyncStatusBar() {
  const { tones } = useActiveTheme();
  const { isOnline, refusedCount, storageProblem } = useSyncStatus();
  const [isReviewing, setIsReviewing] = useState(false);
  if (!useIsFocused()) return null;
  return (
    <>
      {storageProblem && (
        <Banner isInset tone="danger" icon={CircleAlert} message={storageProblem.message}>
          {storageProblem.dismiss && (
            <Button variant="text" label="Dismiss" onPress={storageProblem.dismiss} />
          )}
        </Banner>
      )}
      {refusedCount > 0 && (
        <Banner
          isInset
          tone="danger"
          icon={CircleAlert}
          message={`${formatCount(refusedCount, "change")} could not be saved`}
        >
          <Button variant="text" label="Review" onPress={() => setIsReviewing(true)} />
        </Banner>
      )}
      {!isOnline && (
        <Row role="status" style={[styles.offline, { backgroundColor: tones.neutral.solid }]}>
          <Icon glyph={WifiOff} size={16} color="onSolid" />
          <AppText variant="captionStrong" color="onSolid">
            {MESSAGES.offline}
          </AppText>
        </Row>
      )}
      {isReviewing && <UnsyncedChangesSheet onClose={() => setIsReviewing(false)} />}
    </>
  );
});

const styles = StyleSheet.create({
  offline: { justifyContent: "center", paddingHorizontal: SPACING.gutter, paddingVertical: 6 },
});
