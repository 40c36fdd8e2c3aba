import { createContext, use } from 'react';
import { StyleSheet } from 'react-native';
import { palettes, type Palette } from './colors';

export type { Palette, Tone } from './colors';

export const space = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };
export const radius = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, round: 999 };
export const fontSize = { xs: 12, sm: 14, md: 16, lg: 18, xl: 20, xxl: 24, xxxl: 32 };

/** The least height and width of anything that can be tapped. */
export const TOUCH_SIZE = 44;
/** The least for a row of a list. */
export const ROW_HEIGHT = 52;

/** Keeps content at a readable width on a tablet. */
export const column = { width: '100%', maxWidth: 720, alignSelf: 'center' } as const;

/** The app listens to the system once, or every text and icon would. */
export const IsDarkContext = createContext(false);

export function useIsDark(): boolean {
  return use(IsDarkContext);
}

export function usePalette(): Palette {
  return useIsDark() ? palettes.dark : palettes.light;
}

/** Makes a component's style sheet for each colour scheme, and the hook that picks one. */
export function themedStyles<T extends StyleSheet.NamedStyles<T>>(
  build: (colors: Palette) => T,
): () => T {
  const [light, dark] = [
    StyleSheet.create(build(palettes.light)),
    StyleSheet.create(build(palettes.dark)),
  ];
  return function useStyles() {
    return useIsDark() ? dark : light;
  };
}
