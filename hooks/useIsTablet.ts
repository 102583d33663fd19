import { useWindowDimensions } from "react-native";
import { LAYOUT } from "../constants/theme";

/** Follows the window rather than the device, so that rotation and split view change the layout. */
export function useIsTablet(): boolean {
  return useWindowDimensions().width >= LAYOUT.tabletMinWidth;
}
