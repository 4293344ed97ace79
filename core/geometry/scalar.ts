'worklet';

export function clamp(value: number, minimum: number, maximum: number): number {
  return Math.min(Math.max(value, minimum), maximum);
}

/** Returns the equivalent angle in [0, 360). */
export function normalizeDegrees(degrees: number): number {
  return ((degrees % 360) + 360) % 360;
}

export function convertDegreesToRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

export function convertRadiansToDegrees(radians: number): number {
  return (radians * 180) / Math.PI;
}

export function interpolate(start: number, end: number, fraction: number): number {
  return start + (end - start) * fraction;
}
