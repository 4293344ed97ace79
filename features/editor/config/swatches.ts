export interface Swatch {
  label: string;
  color: string;
}

export interface GradientPreset {
  label: string;
  stops: [string, string];
}

export const SWATCHES: readonly Swatch[] = [
  { label: 'White', color: '#FFFFFF' },
  { label: 'Black', color: '#000000' },
  { label: 'Light grey', color: '#E9E9E9' },
  { label: 'Cream', color: '#F7EEDD' },
  { label: 'Sky blue', color: '#A9D6F5' },
  { label: 'Pink', color: '#F8C8D4' },
  { label: 'Sage', color: '#A2B59F' },
  { label: 'Yellow', color: '#FFD43B' },
  { label: 'Orange', color: '#FF8A3D' },
  { label: 'Red', color: '#E5383B' },
  { label: 'Purple', color: '#8E5BD9' },
  { label: 'Blue', color: '#2F6FED' },
  { label: 'Teal', color: '#14A3A1' },
  { label: 'Green', color: '#2FA84F' },
  { label: 'Navy', color: '#1B2A49' },
  { label: 'Charcoal', color: '#3C403D' },
];

export const GRADIENT_PRESETS: readonly GradientPreset[] = [
  { label: 'Sunrise', stops: ['#FFE3A3', '#FF8FA3'] },
  { label: 'Ocean', stops: ['#A8E6F0', '#2F6FED'] },
  { label: 'Studio', stops: ['#FFFFFF', '#C9CED3'] },
  { label: 'Meadow', stops: ['#EAF6D0', '#5E9C6B'] },
  { label: 'Lavender', stops: ['#F9D9F0', '#8E7BE8'] },
  { label: 'Midnight', stops: ['#3E5C93', '#0D1326'] },
];
