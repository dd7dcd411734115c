export {radii, sizes, spacing, typography} from './tokens';
export {createStylesHook, useTheme} from './useTheme';
