import { createContext, type PropsWithChildren, type ReactNode, useContext, useMemo } from 'react';
import { useColorScheme } from 'react-native';

import { darkPalette, lightPalette, type Palette } from '../../common/theme/palettes';
import { useAppSelector } from '../hooks/useStore';

const PaletteContext = createContext(lightPalette);

export function PaletteProvider({ children }: PropsWithChildren): ReactNode {
  const themeMode = useAppSelector(state => state.settings.themeMode);
  const systemScheme = useColorScheme();
  const scheme = themeMode === 'system' ? systemScheme : themeMode;
  return (
    <PaletteContext value={scheme === 'dark' ? darkPalette : lightPalette}>
      {children}
    </PaletteContext>
  );
}

export function usePalette(): Palette {
  return useContext(PaletteContext);
}

export function useThemedStyles<Styles>(buildStyles: (palette: Palette) => Styles): Styles {
  const palette = usePalette();
  return useMemo(() => buildStyles(palette), [buildStyles, palette]);
}
