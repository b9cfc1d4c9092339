import { StyleSheet } from 'react-native';

export const MAX_FONT_SCALE = 2;

// Each weight is its own family: with a fontWeight, Android falls back to the system font.
export const TYPOGRAPHY = StyleSheet.create({
  display: { fontFamily: 'Sora-Bold', fontSize: 26 },
  heading: { fontFamily: 'Sora-SemiBold', fontSize: 17 },
  button: { fontFamily: 'Figtree-SemiBold', fontSize: 16 },
  input: { fontFamily: 'Figtree-Regular', fontSize: 16 },
  body: { fontFamily: 'Figtree-Regular', fontSize: 15 },
  bodyStrong: { fontFamily: 'Figtree-SemiBold', fontSize: 15 },
  label: { fontFamily: 'Figtree-SemiBold', fontSize: 14 },
  caption: { fontFamily: 'Figtree-Regular', fontSize: 13 },
  captionStrong: { fontFamily: 'Figtree-Medium', fontSize: 13 },
  chip: { fontFamily: 'Figtree-SemiBold', fontSize: 12 },
  monoDisplay: { fontFamily: 'SplineSansMono-Medium', fontSize: 30 },
  monoLarge: { fontFamily: 'SplineSansMono-Medium', fontSize: 20 },
  mono: { fontFamily: 'SplineSansMono-Medium', fontSize: 15 },
  monoSmall: { fontFamily: 'SplineSansMono-Medium', fontSize: 13 },
});

export type TextVariant = keyof typeof TYPOGRAPHY;
