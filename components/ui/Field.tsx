import type { ReactNode } from "react";
import type { StyleProp, ViewStyle } from "react-native";
import { useAnnouncement } from "../../hooks/useAnnouncement";
import { AppText } from "./AppText";
import { Column } from "./Stack";

export interface FieldProps {
  label: string;
  /** For a control whose card already shows its name. Screen readers still get `label`. */
  hidesLabel?: boolean;
  hint?: string;
  error?: string | null;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hidesLabel,
  hint,
  error,
  style,
  children,
}: FieldProps & { children: ReactNode }) {
  useAnnouncement(error);
  return (
    <Column gap="tiny" style={style}>
      {!hidesLabel && (
        <AppText variant="label" color="secondaryText">
          {label}
        </AppText>
      )}
      {children}
      {error ? (
        <AppText role="alert" variant="captionStrong" tone="danger">
          {error}
        </AppText>
      ) : (
        hint !== undefined && (
          <AppText variant="caption" color="secondaryText">
            {hint}
          </AppText>
        )
      )}
    </Column>
  );
}
