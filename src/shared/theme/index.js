export { containerStyles } from './containers';
export { colors, radii, sizes, spacing, tones } from './tokens';
export { fontAssets, MAX_FONT_SCALE, textStyles } from './typography';
