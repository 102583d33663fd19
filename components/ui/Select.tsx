import { Picker } from "@react-native-picker/picker";
import ChevronDown from "lucide-react-native/icons/chevron-down";
import { useState } from "react";
import { Platform, View } from "react-native";
import { LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import { Button } from "./Button";
import { Icon } from "./Icon";
import type { Option } from "./RadioGroup";
import { Sheet } from "./Sheet";
import { Touchable } from "./Touchable";

interface SelectProps<TValue extends string> {
  /** The control's accessible name. Wrap it in `Field` to draw a label. */
  label: string;
  options: readonly Option<TValue>[];
  value: TValue;
  onChange(value: TValue): void;
}

/** The platform's picker behind the app's own face: a wheel in a sheet on iOS, a transparent drop-down elsewhere. */
export function Select<TValue extends string>({ label, options, value, onChange }: SelectProps<TValue>) {
  const styles = useStyles();
  const [isActive, setIsActive] = useState(false);
  const selectedLabel = options.find((option) => option.value === value)?.label;
  const items = options.map((option) => <Picker.Item key={option.value} {...option} />);
  const pickerProps = {
    "aria-label": label,
    selectedValue: value,
    onValueChange: (selected: TValue) => onChange(selected),
  };
  const face = (
    <View aria-hidden style={[styles.face, isActive && styles.activeFace]}>
      <AppText variant="strong">{selectedLabel}</AppText>
      <Icon glyph={ChevronDown} size={18} color="text" />
    </View>
  );

  if (Platform.OS === "ios") {
    return (
      <>
        <Touchable
          role="combobox"
          aria-label={label}
          aria-valuetext={selectedLabel}
          onPress={() => setIsActive(true)}
        >
          {face}
        </Touchable>
        {isActive && (
          <Sheet
            title={label}
            onClose={() => setIsActive(false)}
            footer={<Button label="Done" onPress={() => setIsActive(false)} />}
          >
            <Picker {...pickerProps} itemStyle={styles.wheelItem}>
              {items}
            </Picker>
          </Sheet>
        )}
      </>
    );
  }
  return (
    <View>
      {face}
      <Picker
        {...pickerProps}
        accessibilityLabel={label}
        mode="dropdown"
        onFocus={() => setIsActive(true)}
        onBlur={() => setIsActive(false)}
        style={styles.overlay}
      >
        {items}
      </Picker>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  face: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: SPACING.small,
    minWidth: 104,
    minHeight: LAYOUT.controlHeight,
    paddingHorizontal: SPACING.medium,
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  activeFace: { borderColor: colors.primary },
  // TalkBack skips a view whose opacity is 0.
  overlay: {
    position: "absolute",
    width: "100%",
    height: "100%",
    opacity: Platform.OS === "android" ? 0.01 : 0,
  },
  wheelItem: { color: colors.text },
}));
