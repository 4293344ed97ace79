import type { StickerShape } from '@/core/catalog';

export const PALETTE = {
  white: '#FFFFFF',
  black: '#26292B',
  red: '#E5383B',
  darkRed: '#B02426',
  orange: '#F77F2A',
  yellow: '#FFC93C',
  darkYellow: '#E9A215',
  green: '#2A9D63',
  darkGreen: '#1C7048',
  blue: '#2F6FED',
  navy: '#22335B',
  purple: '#7B4FD8',
  darkPurple: '#56349F',
  pink: '#F2709C',
  cream: '#F6E7CE',
  brown: '#7A4B2A',
} as const;

const BORDER_WIDTH = 3;

export function createCirclePath(centerX: number, centerY: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 1 1`;
  return `M${centerX - radius} ${centerY}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`;
}

/** Centered in the view box. */
export function createRoundedRectPath(width: number, height: number, radius: number): string {
  const arc = `a${radius} ${radius} 0 0 1`;
  const innerWidth = width - 2 * radius;
  const innerHeight = height - 2 * radius;
  return (
    `M${50 - innerWidth / 2} ${50 - height / 2}h${innerWidth}${arc} ${radius} ${radius}` +
    `v${innerHeight}${arc} ${-radius} ${radius}h${-innerWidth}${arc} ${-radius} ${-radius}` +
    `v${-innerHeight}${arc} ${radius} ${-radius}Z`
  );
}

/** `fraction` of a full rotation runs clockwise from the top. */
function formatPolarPoint(centerY: number, radius: number, fraction: number): string {
  const angle = 2 * Math.PI * fraction;
  const x = 50 + radius * Math.sin(angle);
  const y = centerY - radius * Math.cos(angle);
  return `${x.toFixed(2)} ${y.toFixed(2)}`;
}

export function createStarPath(
  pointCount: number,
  outerRadius: number,
  innerRadius: number,
  centerY = 50,
): string {
  const vertexCount = 2 * pointCount;
  const vertices = Array.from({ length: vertexCount }, (_, index) =>
    formatPolarPoint(centerY, index % 2 === 0 ? outerRadius : innerRadius, index / vertexCount),
  );
  return `M${vertices.join('L')}Z`;
}

export function createScallopedPath(
  lobeCount: number,
  radius: number,
  lobeRadius: number,
  centerY = 50,
): string {
  const vertices = Array.from({ length: lobeCount + 1 }, (_, index) =>
    formatPolarPoint(centerY, radius, (index + 0.5) / lobeCount),
  );
  return `M${vertices.join(`A${lobeRadius} ${lobeRadius} 0 0 1 `)}Z`;
}

/** Puts a white border behind `shapes`, so they stay visible on any photo. */
export function addBorder(...shapes: StickerShape[]): StickerShape[] {
  const borders = shapes.map(({ path, strokeWidth = 0 }) => ({
    path,
    stroke: PALETTE.white,
    strokeWidth: strokeWidth + 2 * BORDER_WIDTH,
  }));
  return [...borders, ...shapes];
}

/** Fills `path` and rounds its corners with a stroke of the same color. */
export function createRoundedShape(path: string, color: string, strokeWidth = 4): StickerShape {
  return { path, fill: color, stroke: color, strokeWidth };
}
