import type { Random } from "../random";

const SKIN_COLORS = { fair: "#FFE0CC", light: "#F7CFAE", tan: "#E2AC7E", brown: "#BC8054", deep: "#8D5A3B" };
const LIGHT_HAIR_COLORS = ["#E3B458", "#C8672F", "#A9763F"];
const DARK_HAIR_COLORS = ["#2A1D1A", "#3D2920", "#4A2E22"];
const OUTFITS = [
  { background: "#E4DCFF", shirt: "#7C5CE0" },
  { background: "#FFDDEA", shirt: "#E0568F" },
  { background: "#D3F3E3", shirt: "#2FA67A" },
  { background: "#FFEFC2", shirt: "#F09A2B" },
  { background: "#D6EBFF", shirt: "#3F8CE0" },
  { background: "#FFE1D3", shirt: "#EB6A4B" },
];

function drawCircles(radius: number, ...centers: [x: number, y: number][]): string {
  return centers.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="${radius}"/>`).join("");
}

const CENTER_PARTING = `<path d="M22 52Q18 20 50 20T78 52Q72 38 50 31Q28 38 22 52Z"/>`;
const STRAIGHT_FRINGE = `<path d="M22 53Q17 19 50 19T78 53L73 41Q50 37 27 41Z"/>`;

/** `back` is drawn behind the head and `front` over it. */
const HAIR_STYLES = {
  tuft: {
    back: "",
    front: `<path d="M40 29Q42 17 56 16Q51 20 53 23Q58 20 63 23Q57 25 56 31Q48 35 40 29Z"/>`,
  },
  fringe: { back: "", front: STRAIGHT_FRINGE },
  parted: {
    back: "",
    front: `<path d="M22 53Q15 22 42 19Q62 12 72 26Q83 32 78 53Q74 42 66 34Q48 44 29 40Z"/>`,
  },
  bob: { back: `<path d="M17 52Q15 18 50 18T83 52Q88 78 70 78H30Q12 78 17 52Z"/>`, front: STRAIGHT_FRINGE },
  bun: { back: drawCircles(10, [50, 16]), front: CENTER_PARTING },
  puffs: { back: drawCircles(13, [23, 25], [77, 25]), front: CENTER_PARTING },
  bunches: {
    back: `<path d="M26 36Q4 36 8 70Q24 66 26 44ZM74 36Q96 36 92 70Q76 66 74 44Z"/>`,
    front: CENTER_PARTING,
  },
  curls: {
    back: drawCircles(8, [24, 43], [76, 43]),
    front: drawCircles(9.5, [29, 33], [38, 26], [50, 24], [62, 26], [71, 33], [44, 29], [56, 29]),
  },
};

const MOUTHS = [
  `<path d="M43 65Q50 72 57 65" fill="none" stroke="#5B2523" stroke-width="2.4" stroke-linecap="round"/>`,
  `<path d="M42 64H58Q57 73 50 73T42 64Z" fill="#6E2429"/><ellipse cx="50" cy="70.6" rx="4" ry="2.2" fill="#F2858C"/>`,
];

export interface Appearance {
  hair: keyof typeof HAIR_STYLES;
  skin: keyof typeof SKIN_COLORS;
}

/** A child's face as SVG. `random` chooses the hair colour, the outfit and the smile. */
export function drawAvatar({ hair, skin }: Appearance, random: Random): string {
  const hairColor = random.pickItem(skin === "fair" ? LIGHT_HAIR_COLORS : DARK_HAIR_COLORS);
  const { background, shirt } = random.pickItem(OUTFITS);
  return `<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256" viewBox="0 0 100 100">
    <rect width="100" height="100" fill="${background}"/>
    <g fill="${hairColor}">${HAIR_STYLES[hair].back}</g>
    <ellipse cx="50" cy="104" rx="31" ry="23" fill="${shirt}"/>
    <g fill="${SKIN_COLORS[skin]}">
      ${drawCircles(9, [50, 80])}${drawCircles(5.5, [23, 56], [77, 56])}${drawCircles(27.5, [50, 52])}
    </g>
    <g fill="${hairColor}">${HAIR_STYLES[hair].front}</g>
    <g fill="#F2606B" opacity="0.3">${drawCircles(5, [33, 63], [67, 63])}</g>
    <g fill="#241617">${drawCircles(3.4, [39, 54], [61, 54])}</g>
    <g fill="#FFFFFF">${drawCircles(1.1, [40.2, 52.8], [62.2, 52.8])}</g>
    ${random.pickItem(MOUTHS)}
  </svg>`;
}
