export const FONTS = {
  regular: 'Roboto_400Regular',
  medium: 'Roboto_500Medium',
  bold: 'Roboto_700Bold',
} as const;

export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.regular, fontSize: 28, lineHeight: 36 },
  headline: { fontFamily: FONTS.regular, fontSize: 22, lineHeight: 28 },
  dialogTitle: { fontFamily: FONTS.bold, fontSize: 18, lineHeight: 24 },
  cardTitle: { fontFamily: FONTS.bold, fontSize: 16, lineHeight: 22 },
  tab: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 22 },
  detail: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: FONTS.medium, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: FONTS.regular, fontSize: 12, lineHeight: 20 },
  chip: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16 },
} as const;
