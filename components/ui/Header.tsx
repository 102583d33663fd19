import { useNavigation } from "@react-navigation/native";
import ArrowLeft from "lucide-react-native/icons/arrow-left";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { AppText } from "./AppText";
import { Gradient } from "./Gradient";
import { Icon } from "./Icon";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

export interface HeaderProps {
  title: string;
  subtitle?: string;
  /** Makes the title a button with a chevron. `label` names what it does. */
  titleAction?: { label: string; onPress(): void };
  /** Buttons of the `header` variant. */
  actions?: ReactNode;
  /** Rows below the title, inside the gradient. */
  headerContent?: ReactNode;
}

export function Header({
  title,
  subtitle,
  titleAction,
  actions,
  headerContent,
  hasBack,
}: HeaderProps & { hasBack: boolean }) {
  const navigation = useNavigation();
  const insets = useSafeAreaInsets();
  const titleBlock = (
    <>
      <Row>
        <AppText role="heading" variant="title" color="onSolid" numberOfLines={2}>
          {title}
        </AppText>
        {titleAction && <Icon glyph={ChevronDown} color="onSolid" />}
      </Row>
      {subtitle !== undefined && (
        <AppText variant="captionStrong" color="onSolid">
          {subtitle}
        </AppText>
      )}
    </>
  );
  return (
    <Gradient style={[styles.header, { paddingTop: insets.top + SPACING.medium }]}>
      <Row>
        {hasBack && <IconButton variant="header" icon={ArrowLeft} label="Back" onPress={navigation.goBack} />}
        <View style={[styles.titleArea, hasBack && styles.titleAfterBack]}>
          {titleAction ? (
            <Touchable
              aria-label={[title, subtitle, titleAction.label].filter(Boolean).join(", ")}
              onPress={titleAction.onPress}
              style={styles.titleButton}
            >
              {titleBlock}
            </Touchable>
          ) : (
            titleBlock
          )}
        </View>
        {actions}
      </Row>
      {headerContent}
    </Gradient>
  );
}

const styles = StyleSheet.create({
  header: {
    gap: SPACING.medium,
    paddingHorizontal: SPACING.gutter,
    paddingBottom: 14,
    borderBottomLeftRadius: RADIUS.sheet,
    borderBottomRightRadius: RADIUS.sheet,
  },
  titleArea: { flex: 1, minHeight: LAYOUT.controlHeight, justifyContent: "center" },
  titleAfterBack: { marginLeft: SPACING.tiny },
  titleButton: {
    alignSelf: "flex-start",
    maxWidth: "100%",
    minHeight: LAYOUT.touchTarget,
    justifyContent: "center",
  },
});
