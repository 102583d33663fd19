const RED = "#EB5E55";
const ORANGE = "#F7A23B";
const YELLOW = "#FAD355";
const GREEN = "#45B586";
const BLUE = "#4A94E8";
const PURPLE = "#8A68E0";

function drawScene(upperColor: string, lowerColor: string, ...shapes: string[]): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600" viewBox="0 0 160 120">
    <rect width="160" height="120" fill="${upperColor}"/>
    <rect y="88" width="160" height="32" fill="${lowerColor}"/>
    ${shapes.join("")}
  </svg>`;
}

function drawBlock(x: number, y: number, width: number, color: string): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="16" rx="2" fill="${color}"/>`;
}

function drawRainbowBand(color: string, index: number): string {
  const radius = 31 - index * 5;
  return `<path d="M${80 - radius} 68a${radius} ${radius} 0 0 1 ${2 * radius} 0" fill="none"
    stroke="${color}" stroke-width="4.5" stroke-linecap="round"/>`;
}

function drawFlower(x: number, y: number, color: string): string {
  const petals = [0, 60, 120].map((angle) => `<ellipse rx="14" ry="5" transform="rotate(${angle})"/>`);
  return `<g transform="translate(${x} ${y})">
    <path d="M0 0V${100 - y}" stroke="#2F8F62" stroke-width="2.5" stroke-linecap="round"/>
    <path d="M0 32Q2 20 14 20Q12 32 0 32Z" fill="#2F8F62"/>
    <g fill="${color}">${petals.join("")}</g><circle r="5" fill="#7A4A26"/>
  </g>`;
}

function drawBoat(x: number, scale: number, color: string): string {
  return `<g transform="translate(${x} 92) scale(${scale})">
    <path d="M-26-12H26Q22 2 12 2H-12Q-22 2-26-12Z" fill="${color}"/>
    <path d="M2-15V-56L26-15Z" fill="#FFFFFF"/><path d="M-2-15V-46L-20-15Z" fill="${YELLOW}"/>
  </g>`;
}

const SUN = `<circle cx="128" cy="20" r="11" fill="${YELLOW}"/>`;

/** SVG pictures that stand in for classroom photos. */
export const SCENES = {
  blocks: drawScene(
    "#FDEFD9",
    "#DDB184",
    `<ellipse cx="80" cy="103" rx="64" ry="11" fill="#CDBDF5"/>`,
    drawBlock(52, 88, 27, RED),
    drawBlock(81, 88, 27, BLUE),
    drawBlock(58, 71, 44, YELLOW),
    drawBlock(66, 54, 26, GREEN),
    drawBlock(71, 37, 20, PURPLE),
    drawBlock(116, 90, 16, ORANGE),
    `<path d="M68 36L81 17L94 36Z" fill="${RED}"/><circle cx="36" cy="97" r="8" fill="${GREEN}"/>`,
  ),
  painting: drawScene(
    "#E9E1FF",
    "#DDB184",
    `<path d="M66 8L46 112M94 8L114 112M36 82H124" stroke="#A06C3F" stroke-width="5" stroke-linecap="round"/>`,
    `<rect x="39" y="18" width="82" height="61" rx="2" fill="#FFFFFF"/>`,
    ...[RED, ORANGE, YELLOW, GREEN, BLUE].map(drawRainbowBand),
  ),
  garden: drawScene(
    "#D5EEFF",
    "#8ED49B",
    SUN,
    drawFlower(46, 56, RED),
    drawFlower(80, 38, YELLOW),
    drawFlower(113, 60, PURPLE),
  ),
  boats: drawScene(
    "#CDEBFA",
    "#7CC4F2",
    SUN,
    drawBoat(62, 1.15, RED),
    drawBoat(118, 0.65, PURPLE),
    `<path d="M0 93q10-6 20 0${"t20 0".repeat(7)}V120H0Z" fill="${BLUE}"/>`,
  ),
};

export type SceneName = keyof typeof SCENES;
