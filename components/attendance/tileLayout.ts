import { LAYOUT, SPACING } from "../../constants/theme";

export const TILE_MARGIN = 5;
/** Padding and border together, which stay constant when the border thickens. */
export const TILE_INSET = 12;

const PHONE_COLUMN_COUNT = 2;
const MIN_TABLET_COLUMN_COUNT = 4;
const TABLET_COLUMN_WIDTH = 225;
/** From the accessibility text sizes up, a tile spans two columns. */
const LARGE_FONT_SCALE = 1.5;
/** The mean width of a character in the `name` variant, rounded up. */
const NAME_CHARACTER_WIDTH = 9.4;

export interface TileLayout {
  columnCount: number;
  avatarSize: number;
  /** How many characters of a name fit on one line beside the avatar, and below it. */
  besideLineLength: number;
  belowLineLength: number;
}

export type NamePlacement = "beside" | "below" | "belowInSmallText";

export function getTileLayout(window: { width: number; height: number; fontScale: number }): TileLayout {
  const { width, height, fontScale } = window;
  const isTablet = width >= LAYOUT.tabletMinWidth;
  const isUprightTablet = isTablet && height > width;
  const baseColumnCount = isTablet
    ? Math.max(MIN_TABLET_COLUMN_COUNT, Math.floor(width / TABLET_COLUMN_WIDTH))
    : PHONE_COLUMN_COUNT;
  const columnCount = fontScale >= LARGE_FONT_SCALE ? Math.ceil(baseColumnCount / 2) : baseColumnCount;
  const gridWidth = width - (isTablet ? LAYOUT.railWidth : 0) - 2 * (SPACING.gutter - TILE_MARGIN);
  const contentWidth = gridWidth / columnCount - 2 * (TILE_MARGIN + TILE_INSET);
  const avatarSize = isTablet ? 60 : 44;
  const getLineLength = (lineWidth: number) => Math.floor(lineWidth / (NAME_CHARACTER_WIDTH * fontScale));
  return {
    columnCount,
    avatarSize,
    // An upright tablet has narrow tiles and height to spare, so every name goes below its avatar.
    besideLineLength: isUprightTablet ? 0 : getLineLength(contentWidth - avatarSize - SPACING.small),
    belowLineLength: getLineLength(contentWidth),
  };
}

/** Places `name` where no word has to break. It estimates, because measuring would resize the tile after it is drawn. */
export function getNamePlacement(
  name: string,
  { besideLineLength, belowLineLength }: TileLayout,
): NamePlacement {
  const longestWordLength = Math.max(...name.split(/[\s-]/).map((word) => word.length));
  const fitsTwoLines = name.length <= 2 * besideLineLength + 1;
  if (longestWordLength <= besideLineLength && fitsTwoLines) return "beside";
  return longestWordLength <= belowLineLength ? "below" : "belowInSmallText";
}
