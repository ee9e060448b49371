import { createContext, useContext } from 'react';
import { useColorScheme } from 'react-native';
import type { Appearance } from '../core/model/settings';
import { DARK_COLORS, LIGHT_COLORS, type Colors } from './colors';

export const AppearanceContext = createContext<Appearance>('system');

export function useColors(): Colors {
  const appearance = useContext(AppearanceContext);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? DARK_COLORS : LIGHT_COLORS;
}
