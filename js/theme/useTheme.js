import {createContext, useContext} from 'react';
import {StyleSheet} from 'react-native';
import {darkColors, darkTones, lightColors, lightTones} from './colors';

export const lightTheme = {isDark: false, colors: lightColors, tones: lightTones};
export const darkTheme = {isDark: true, colors: darkColors, tones: darkTones};

export const ThemeContext = createContext(lightTheme);

export function useTheme() {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme once, and returns a hook that selects the current one. */
export function createStylesHook(buildStyles) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles() {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
