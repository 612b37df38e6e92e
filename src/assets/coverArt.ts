/** A filled SVG path. Art is a list of them, painted in order. */
export type ArtLayer = {path: string; color: string};

type Size = {width: number; height: number};
type Colors = {dark: string; base: string; bright: string; light: string};
/** variation is a number from 0 to 1. */
type DrawMotif = (size: Size, colors: Colors, variation: number) => ArtLayer[];

const COLOR_SETS = [
  {dark: '#2B2258', base: '#5B3E96', bright: '#C96B98', light: '#FFC08A'},
  {dark: '#07364F', base: '#0B6A8A', bright: '#2FB3B0', light: '#D8F5D0'},
  {dark: '#6B2A1D', base: '#B5532F', bright: '#EE9B4F', light: '#FFE4AE'},
  {dark: '#17382C', base: '#2F6B47', bright: '#86B45C', light: '#F3EEB0'},
  {dark: '#10285E', base: '#1F58B5', bright: '#5BB0F7', light: '#E2F1FF'},
] as const;

function createRectangle({width, height}: Size): string {
  return `M0 0H${width}V${height}H0Z`;
}

function createCircle(x: number, y: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 0`;
  return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

function createStar(x: number, y: number, radius: number): string {
  const points = Array.from({length: 16}, (_, index) => {
    const distance = index % 2 === 0 ? radius : radius * 0.765;
    const angle = (index * Math.PI) / 8;
    return `${(x + distance * Math.cos(angle)).toFixed(1)} ${(y + distance * Math.sin(angle)).toFixed(1)}`;
  });
  return `M${points.join('L')}Z`;
}

const drawHills: DrawMotif = (size, colors, variation) => {
  const {width, height} = size;
  const point = (x: number, y: number) => `${x * width} ${y * height}`;
  const sunX = width * (0.56 + variation * 0.18);
  const createSun = (scale: number) =>
    createCircle(sunX, height * 0.55, Math.min(width, height) * scale);
  return [
    {path: createRectangle(size), color: colors.bright},
    ...[0.85, 0.66, 0.46].map(scale => ({
      path: createSun(scale),
      color: `${colors.light}2E`,
    })),
    {path: createSun(0.25), color: colors.light},
    {
      path: `M${point(0, 0.62)}C${point(0.22, 0.32)} ${point(0.36, 0.52)} ${point(0.52, 0.7)}S${point(0.84, 0.9)} ${point(1, 0.62)}V${height}H0Z`,
      color: colors.base,
    },
    {
      path: `M${point(0.42, 1)}Q${point(0.76, 0.62)} ${point(1, 0.86)}V${height}Z`,
      color: colors.dark,
    },
  ];
};

const drawStars: DrawMotif = (size, colors, variation) => {
  const step = Math.round(Math.min(size.width, size.height) / 3);
  const columnCount = Math.ceil(size.width / step) + 1;
  const cells = Array.from(
    {length: columnCount * (Math.ceil(size.height / step) + 1)},
    (_, index) => {
      const column = index % columnCount;
      const row = Math.floor(index / columnCount);
      return {
        x: column * step,
        y: row * step,
        isBright: (column + row + Math.floor(variation * 5)) % 5 === 0,
      };
    },
  );
  const createLayer = (
    createShape: typeof createStar,
    scale: number,
    color: string,
    isBright: boolean,
  ) => ({
    path: cells
      .filter(cell => cell.isBright === isBright)
      .map(({x, y}) => createShape(x, y, Math.round(step * scale)))
      .join(''),
    color,
  });
  return [
    {path: createRectangle(size), color: colors.dark},
    createLayer(createStar, 0.5, colors.base, false),
    createLayer(createStar, 0.5, colors.bright, true),
    createLayer(createCircle, 0.14, colors.dark, false),
    createLayer(createCircle, 0.17, colors.light, true),
  ];
};

const drawArches: DrawMotif = (size, colors) => {
  const {width, height} = size;
  const radius = Math.max(width * 0.14, height * 0.2);
  const createArches = (scale: number) =>
    [-1, 0, 1]
      .map(offset => {
        const archRadius = radius * scale;
        const left = width / 2 + offset * radius * 2.32 - archRadius;
        const springY = height * (offset === 0 ? 0.1 : 0.25) + radius;
        return `M${left} ${height}V${springY}a${archRadius} ${archRadius} 0 0 1 ${2 * archRadius} 0V${height}Z`;
      })
      .join('');
  return [
    {path: createRectangle(size), color: colors.base},
    {path: createArches(1), color: colors.bright},
    {path: createArches(0.7), color: colors.light},
    {path: createArches(0.4), color: colors.dark},
  ];
};

const drawRipples: DrawMotif = (size, colors, variation) => {
  const {width, height} = size;
  const unit = Math.max(width, height * 1.5) * 0.11;
  const centerX = width * (0.18 + variation * 0.16);
  const ringColors = [
    colors.base,
    colors.dark,
    colors.base,
    colors.bright,
    colors.base,
    colors.light,
  ];
  return [
    {path: createRectangle(size), color: colors.dark},
    ...ringColors.map((color, index) => ({
      path: createCircle(
        centerX,
        height * 0.72,
        unit * (ringColors.length - index),
      ),
      color,
    })),
    {
      path: createCircle(width * 0.82, height * 0.32, unit * 0.36),
      color: colors.light,
    },
  ];
};

const MOTIFS = [drawHills, drawStars, drawArches, drawRipples] as const;

function hashText(text: string): number {
  return Array.from(text).reduce(
    (hash, character) => (hash * 131 + character.charCodeAt(0)) % 1_000_003,
    7,
  );
}

/** The same seed always gives the same picture. */
export function drawCoverArt(seed: string, size: Size): ArtLayer[] {
  const hash = hashText(seed);
  const drawMotif = MOTIFS[hash % MOTIFS.length] ?? MOTIFS[0];
  const colors = COLOR_SETS[hash % COLOR_SETS.length] ?? COLOR_SETS[0];
  return drawMotif(size, colors, (hash % 101) / 101);
}
