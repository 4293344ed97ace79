interface CaptionFont {
  /** The base name of the file in `assets/fonts/`. Drafts store it, so it never changes. */
  id: string;
  label: string;
  typeface: string;
  copyright: string;
  license: 'OFL-1.1' | 'Apache-2.0';
}

export const FONTS = [
  {
    id: 'poppins',
    label: 'Modern',
    typeface: 'Poppins',
    copyright: '© 2020 The Poppins Project Authors',
    license: 'OFL-1.1',
  },
  {
    id: 'dm-serif-display',
    label: 'Classic',
    typeface: 'DM Serif Display',
    copyright: '© 2014–2018 Adobe, © 2019 Google LLC',
    license: 'OFL-1.1',
  },
  {
    id: 'anton',
    label: 'Poster',
    typeface: 'Anton',
    copyright: '© 2020 The Anton Project Authors',
    license: 'OFL-1.1',
  },
  {
    id: 'pacifico',
    label: 'Script',
    typeface: 'Pacifico',
    copyright: '© 2018 The Pacifico Project Authors',
    license: 'OFL-1.1',
  },
  {
    id: 'permanent-marker',
    label: 'Marker',
    typeface: 'Permanent Marker',
    copyright: '© 2010 Font Diner, Inc.',
    license: 'Apache-2.0',
  },
  {
    id: 'lilita-one',
    label: 'Playful',
    typeface: 'Lilita One',
    copyright: '© 2011 Juan Montoreano',
    license: 'OFL-1.1',
  },
  {
    id: 'alfa-slab-one',
    label: 'Slab',
    typeface: 'Alfa Slab One',
    copyright: '© 2016 The Alfa Slab One Project Authors',
    license: 'OFL-1.1',
  },
  {
    id: 'bangers',
    label: 'Comic',
    typeface: 'Bangers',
    copyright: '© 2010 The Bangers Project Authors',
    license: 'OFL-1.1',
  },
  {
    id: 'space-mono',
    label: 'Mono',
    typeface: 'Space Mono',
    copyright: '© 2016 The Space Mono Project Authors',
    license: 'OFL-1.1',
  },
] as const satisfies readonly CaptionFont[];

export type FontId = (typeof FONTS)[number]['id'];
