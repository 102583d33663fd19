import type { TextStyle } from "react-native";

export interface ToneColors {
  text: string;
  fill: string;
  border: string;
  /** A saturated background for `colors.onSolid` text. */
  solid: string;
}

export type Tone = "neutral" | "brand" | "success" | "warning" | "danger" | "info";

const lightColors = {
  page: "#F8FAFC",
  card: "#FFFFFF",
  fill: "#F1F5F9",
  border: "#E2E8F0",
  strongBorder: "#8391A7",
  text: "#1E293B",
  secondaryText: "#475569",
  placeholder: "#5F6E84",
  primary: "#2C0964",
  onPrimary: "#FFFFFF",
  primaryTint: "#EDE9FE",
  danger: "#B91C1C",
  onSolid: "#FFFFFF",
  gradientStart: "#2C0964",
  gradientEnd: "#B42A6B",
  headerButton: "rgba(255, 255, 255, 0.16)",
  headerPill: "rgba(15, 3, 40, 0.28)",
  headerHighlight: "#FFFFFF",
  onHeaderHighlight: "#2C0964",
  scrim: "rgba(15, 10, 30, 0.55)",
  transparent: "transparent",
};

export type ColorName = keyof typeof lightColors;

export interface Theme {
  isDark: boolean;
  colors: Record<ColorName, string>;
  tones: Record<Tone, ToneColors>;
  cardShadow: string;
}

export const LIGHT_THEME: Theme = {
  isDark: false,
  colors: lightColors,
  tones: {
    neutral: { text: "#475569", fill: "#F1F5F9", border: "#E2E8F0", solid: "#334155" },
    brand: { text: "#4C1D95", fill: "#F5F3FF", border: "#C4B5FD", solid: "#4F46E5" },
    success: { text: "#047857", fill: "#F0FDF4", border: "#10B981", solid: "#047857" },
    warning: { text: "#B45309", fill: "#FFFBEB", border: "#F59E0B", solid: "#B45309" },
    danger: { text: "#B91C1C", fill: "#FEF2F2", border: "#FCA5A5", solid: "#B91C1C" },
    info: { text: "#1D4ED8", fill: "#EFF6FF", border: "#BFDBFE", solid: "#1D4ED8" },
  },
  cardShadow: "0 1px 3px rgba(15, 23, 42, 0.08)",
};

export const DARK_THEME: Theme = {
  isDark: true,
  colors: {
    ...lightColors,
    page: "#0F0D17",
    card: "#1B1826",
    fill: "#282438",
    border: "#343048",
    strongBorder: "#7C7799",
    text: "#F1F0F7",
    secondaryText: "#B9B5CC",
    placeholder: "#9C97B5",
    primary: "#CDBBFF",
    onPrimary: "#1E0745",
    primaryTint: "#32275A",
    gradientStart: "#1E0745",
    gradientEnd: "#6B1941",
    headerHighlight: "#E4DBFF",
    scrim: "rgba(0, 0, 0, 0.7)",
  },
  tones: {
    neutral: { text: "#B9B5CC", fill: "#282438", border: "#343048", solid: "#3F3A57" },
    brand: { text: "#CDBBFF", fill: "#231C3D", border: "#5B4A9B", solid: "#4338CA" },
    success: { text: "#6EE7B7", fill: "#0E2A21", border: "#0F8A63", solid: "#065F46" },
    warning: { text: "#FCD34D", fill: "#2E230B", border: "#B7791F", solid: "#92400E" },
    danger: { text: "#FCA5A5", fill: "#341517", border: "#9B3238", solid: "#991B1B" },
    info: { text: "#93C5FD", fill: "#12213D", border: "#2F4F8F", solid: "#1E40AF" },
  },
  cardShadow: "0 1px 3px rgba(0, 0, 0, 0.4)",
};

export const LOGO_COLORS = {
  background: "#FFFFFF",
  plum: "#5B1A8C",
  crease: "#D6457F",
  leaf: "#10B981",
  stem: "#047857",
};

export const RADIUS = { small: 10, input: 14, button: 16, card: 20, sheet: 24, pill: 999 };

export const SPACING = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };

export const LAYOUT = {
  touchTarget: 44,
  controlHeight: 48,
  tabletMinWidth: 768,
  readableWidth: 680,
  listPaneWidth: 380,
  railWidth: 92,
};

export const TYPOGRAPHY = {
  display: { fontSize: 28, lineHeight: 34, fontWeight: "800" },
  title: { fontSize: 20, lineHeight: 26, fontWeight: "800" },
  heading: { fontSize: 17, lineHeight: 23, fontWeight: "800" },
  name: { fontSize: 15, lineHeight: 19, fontWeight: "800" },
  body: { fontSize: 15, lineHeight: 22, fontWeight: "400" },
  strong: { fontSize: 15, lineHeight: 20, fontWeight: "700" },
  caption: { fontSize: 13, lineHeight: 18, fontWeight: "400" },
  captionStrong: { fontSize: 13, lineHeight: 18, fontWeight: "700" },
  badge: { fontSize: 12, lineHeight: 15, fontWeight: "700" },
  label: { fontSize: 12, lineHeight: 16, fontWeight: "800", letterSpacing: 0.7, textTransform: "uppercase" },
} as const satisfies Record<string, TextStyle>;

/** Safari zooms the page when a field with smaller text takes focus. */
export const INPUT_FONT_SIZE = 16;
