import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from "react-native";
import { getKeyboardProps } from "./getKeyboardProps";

interface TouchableProps extends Omit<PressableProps, "style"> {
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: a button by default, which dims while pressed. */
export function Touchable({ style, disabled, role = "button", ...pressableProps }: TouchableProps) {
  return (
    <Pressable
      {...pressableProps}
      {...getKeyboardProps(role)}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [style, pressed && styles.pressed, disabled && styles.disabled]}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.65 }, disabled: { opacity: 0.45 } });
