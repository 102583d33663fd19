import { INPUT_FONT_SIZE, LAYOUT, RADIUS } from "../../constants/theme";
import { useActiveTheme } from "../../hooks/useActiveTheme";
import { AppText } from "./AppText";
import type { DateFieldProps } from "./dateFieldProps";
import { Field } from "./Field";

export function DateField({ value, onChange, ...fieldProps }: DateFieldProps) {
  const { colors, isDark } = useActiveTheme();
  return (
    <Field {...fieldProps}>
      {/* The text element supplies the font family, which a DOM input does not get from React Native. */}
      <AppText>
        <input
          type="date"
          aria-label={fieldProps.label}
          max="9999-12-31"
          value={value ?? ""}
          onChange={(event) => onChange(event.target.value || null)}
          style={{
            boxSizing: "border-box",
            width: "100%",
            minHeight: LAYOUT.controlHeight,
            padding: "0 14px",
            border: "none",
            borderRadius: RADIUS.input,
            fontFamily: "inherit",
            fontSize: INPUT_FONT_SIZE,
            color: colors.text,
            background: colors.fill,
            colorScheme: isDark ? "dark" : "light",
          }}
        />
      </AppText>
    </Field>
  );
}
