import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import X from "lucide-react-native/icons/x";
import { useState } from "react";
import { Keyboard, Platform } from "react-native";
import { LAYOUT, RADIUS } from "../../constants/theme";
import { formatDate, getDateInZone, getInstantInZone } from "../../domain/time/zonedTime";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { useToday } from "../../hooks/useNow";
import { AppText } from "./AppText";
import type { DateFieldProps } from "./dateFieldProps";
import { Field } from "./Field";
import { IconButton } from "./IconButton";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";

/** The native picker works in the device's zone, so a calendar date crosses over as noon in that zone. */
const DEVICE_ZONE = "system";

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const styles = useStyles();
  const today = useToday();
  const [isExpanded, setIsExpanded] = useState(false);
  const text = value ? formatDate(value, "d LLL yyyy") : "Choose a date";
  const pickerProps = {
    value: getInstantInZone(value ?? today, "12:00", DEVICE_ZONE),
    onValueChange: (_event: unknown, date: Date) => onChange(getDateInZone(date, DEVICE_ZONE)),
  };

  function togglePicker() {
    Keyboard.dismiss();
    if (Platform.OS === "android") return DateTimePickerAndroid.open(pickerProps);
    // The iOS wheel reports only changes, so the date that it opens on has to be chosen here.
    if (!value && !isExpanded) onChange(today);
    setIsExpanded(!isExpanded);
  }

  function clearDate() {
    setIsExpanded(false);
    onChange(null);
  }

  return (
    <Field {...fieldProps} style={[fieldProps.style, isExpanded && styles.expanded]}>
      <Row gap="none" style={styles.frame}>
        <Touchable aria-label={`${fieldProps.label}: ${text}`} onPress={togglePicker} style={styles.button}>
          <AppText color={value ? "text" : "placeholder"}>{text}</AppText>
        </Touchable>
        {value !== null && (
          <IconButton icon={X} label={`Clear ${fieldProps.label.toLowerCase()}`} onPress={clearDate} />
        )}
      </Row>
      {isExpanded && <DateTimePicker {...pickerProps} display="spinner" />}
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  frame: { borderRadius: RADIUS.input, backgroundColor: colors.fill },
  button: { flex: 1, minHeight: LAYOUT.controlHeight, justifyContent: "center", paddingHorizontal: 14 },
  expanded: { minWidth: 280 },
}));
