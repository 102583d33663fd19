import { StyleSheet, useColorScheme } from "react-native";
import { createContext, use } from "react";
import { DARK_THEME, LIGHT_THEME, type Theme } from "../constants/theme";

/** One subscription to the system's colour scheme serves the whole tree. */
export const ActiveThemeContext = createContext(LIGHT_THEME);

export function useSystemTheme(): Theme {
  return useColorScheme() === "dark" ? DARK_THEME : LIGHT_THEME;
}

export function useActiveTheme(): Theme {
  return use(ActiveThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that picks the active one. */
export function createThemedStyles<TStyles extends StyleSheet.NamedStyles<TStyles>>(
  buildStyles: (theme: Theme) => TStyles,
): () => TStyles {
  const lightStyles = StyleSheet.create(buildStyles(LIGHT_THEME));
  const darkStyles = StyleSheet.create(buildStyles(DARK_THEME));
  return function useStyles() {
    return useActiveTheme().isDark ? darkStyles : lightStyles;
  };
}
