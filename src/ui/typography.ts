import { AtkinsonHyperlegibleNext_400Regular } from '@expo-google-fonts/atkinson-hyperlegible-next/400Regular';
import { AtkinsonHyperlegibleNext_500Medium } from '@expo-google-fonts/atkinson-hyperlegible-next/500Medium';
import { AtkinsonHyperlegibleNext_600SemiBold } from '@expo-google-fonts/atkinson-hyperlegible-next/600SemiBold';
import { AtkinsonHyperlegibleNext_700Bold } from '@expo-google-fonts/atkinson-hyperlegible-next/700Bold';
import { AtkinsonHyperlegibleNext_800ExtraBold } from '@expo-google-fonts/atkinson-hyperlegible-next/800ExtraBold';
import tokens from '@platemark/core/tokens.json';
import type { TextStyle } from 'react-native';

export type TextVariant = keyof typeof tokens.typography;
export type FontWeight = 400 | 500 | 600 | 700 | 800;

/** Each weight is its own family, because Android ignores `fontWeight` for a loaded font. */
export function getFontFamily(weight: number): string {
  return `AtkinsonHyperlegibleNext${weight}`;
}

export const FONT_ASSETS = {
  [getFontFamily(400)]: AtkinsonHyperlegibleNext_400Regular,
  [getFontFamily(500)]: AtkinsonHyperlegibleNext_500Medium,
  [getFontFamily(600)]: AtkinsonHyperlegibleNext_600SemiBold,
  [getFontFamily(700)]: AtkinsonHyperlegibleNext_700Bold,
  [getFontFamily(800)]: AtkinsonHyperlegibleNext_800ExtraBold,
};

export function getTextStyle(variant: TextVariant, weight?: FontWeight): TextStyle {
  const { fontSize, lineHeight, fontWeight } = tokens.typography[variant];
  return { fontFamily: getFontFamily(weight ?? fontWeight), fontSize, lineHeight };
}
