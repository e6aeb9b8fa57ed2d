import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import { usePreferences } from '../services/preferences';
import { palettes, type Colors } from './tokens';

/** Provide `true` around content that lies on a dark picture, such as the camera, in both themes. */
export const DarkSurfaceContext = createContext(false);

export function useTheme(): { colors: Colors; isDark: boolean } {
  const preference = usePreferences((state) => state.theme);
  const systemScheme = useColorScheme();
  const isDarkSurface = useContext(DarkSurfaceContext);
  const isDark = isDarkSurface || (preference === 'system' ? systemScheme : preference) !== 'light';
  return { colors: isDark ? palettes.dark : palettes.light, isDark };
}
