import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState, type ReactNode, type Ref } from "react";
import { Platform, TextInput, View, type TextInputProps } from "react-native";
import { INPUT_FONT_SIZE, LAYOUT, RADIUS, SPACING } from "../../constants/theme";
import { createThemedStyles, useActiveTheme } from "../../hooks/useActiveTheme";
import { Field, type FieldProps } from "./Field";
import { useFieldReveal } from "./FormScrollView";
import { IconButton } from "./IconButton";

const NO_CORRECTION = { autoCapitalize: "none", autoCorrect: false } as const;

const PROPS_BY_TYPE = {
  text: {},
  name: { autoCapitalize: "words", autoCorrect: false },
  identifier: NO_CORRECTION,
  password: NO_CORRECTION,
  search: { ...NO_CORRECTION, inputMode: "search", clearButtonMode: "while-editing" },
  phone: { inputMode: "tel" },
  decimal: { inputMode: "decimal" },
  // Android's numeric keypad has no colon, and `830` and `8.30` parse as times too.
  time: {
    ...NO_CORRECTION,
    selectTextOnFocus: true,
    keyboardType: Platform.OS === "ios" ? "numbers-and-punctuation" : "numeric",
  },
} satisfies Record<string, TextInputProps>;

export interface TextFieldProps extends FieldProps, Omit<TextInputProps, "style"> {
  /** Chooses the keypad and text correction. */
  type?: keyof typeof PROPS_BY_TYPE;
  /** Shown inside the field, at its end. */
  accessory?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hidesLabel,
  hint,
  error,
  style,
  type = "text",
  accessory,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps) {
  const styles = useStyles();
  const { colors } = useActiveTheme();
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const frame = useFieldReveal(isFocused);
  return (
    <Field label={label} hidesLabel={hidesLabel} hint={hint} error={error} style={style}>
      <View ref={frame} style={[styles.frame, isFocused && styles.focused, !!error && styles.invalid]}>
        <TextInput
          aria-label={label}
          aria-invalid={!!error}
          placeholderTextColor={colors.placeholder}
          secureTextEntry={type === "password" && !isRevealed}
          {...PROPS_BY_TYPE[type]}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {type === "password" && (
          <IconButton
            icon={isRevealed ? EyeOff : Eye}
            label={`${isRevealed ? "Hide" : "Show"} ${label.toLowerCase()}`}
            onPress={() => setIsRevealed(!isRevealed)}
          />
        )}
        {accessory}
      </View>
    </Field>
  );
}

const useStyles = createThemedStyles(({ colors, tones }) => ({
  frame: {
    flexDirection: "row",
    alignItems: "center",
    borderWidth: 2,
    borderColor: colors.transparent,
    borderRadius: RADIUS.input,
    backgroundColor: colors.fill,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: tones.danger.text },
  // The frame shows focus, so the input needs no outline of its own.
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: LAYOUT.touchTarget,
    paddingHorizontal: SPACING.medium,
    fontSize: INPUT_FONT_SIZE,
    color: colors.text,
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 112, maxHeight: 240, paddingVertical: 10, textAlignVertical: "top" },
}));
