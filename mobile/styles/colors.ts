const light = {
  primary: '#0a7ea4',
  onPrimary: '#FFFFFF',
  /** The primary colour for text and icons: it keeps its contrast on tints too. */
  accent: '#086A8B',
  tint: '#E7F2F6',
  hero: '#075A76',
  onHero: '#FFFFFF',
  onHeroMuted: '#C9E6F0',
  onHeroWarning: '#FFCC80',
  heroTrack: 'rgba(255, 255, 255, 0.24)',
  text: '#11181C',
  muted: '#616970',
  background: '#F5F7F8',
  surface: '#FFFFFF',
  field: '#FFFFFF',
  border: '#E1E3E5',
  fieldBorder: '#C4C9CE',
  success: '#1B5E20',
  successTint: '#DBEFDC',
  warning: '#8A4B00',
  warningTint: '#FFEACC',
  /** The text colour turns muddy as a fill. */
  warningBar: '#BF6B00',
  danger: '#B71C1C',
  dangerTint: '#FDE3E1',
  info: '#0D47A1',
  infoTint: '#D9ECFD',
  neutral: '#424A50',
  neutralTint: '#EAECEE',
  /** A territory on the map. */
  area: 'rgba(10, 126, 164, 0.1)',
  scrim: 'rgba(0, 0, 0, 0.5)',
  shadow: 'rgba(0, 0, 0, 0.22)',
};

export type Palette = typeof light;

const dark: Palette = {
  ...light,
  accent: '#88C8D8',
  tint: '#16303A',
  hero: '#0E4558',
  text: '#ECEDEE',
  muted: '#A3A9AE',
  background: '#151718',
  surface: '#1F2123',
  field: '#2C2C2E',
  border: '#3A3A3C',
  fieldBorder: '#55585C',
  success: '#A5D6A7',
  successTint: '#1E3521',
  warning: '#FFCC80',
  warningTint: '#3F2D10',
  warningBar: '#FFCC80',
  danger: '#FFABA3',
  dangerTint: '#44201E',
  info: '#90CAF9',
  infoTint: '#172F47',
  neutral: '#CDD2D6',
  neutralTint: '#303336',
  scrim: 'rgba(0, 0, 0, 0.7)',
};

export const palettes = { light, dark };

/** Each has a text colour of its name, and a ground called `<tone>Tint`. */
export type Tone = 'success' | 'warning' | 'danger' | 'info' | 'neutral';
