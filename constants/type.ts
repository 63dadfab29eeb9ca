import type { TextStyle } from 'react-native';

export const fonts = {
  regular: 'PlusJakartaSans_500Medium',
  bold: 'PlusJakartaSans_700Bold',
  heavy: 'PlusJakartaSans_800ExtraBold',
  money: 'Inter_800ExtraBold',
} as const;

export const typeScale = {
  headline: { fontFamily: fonts.heavy, fontSize: 34, letterSpacing: -0.8 },
  title: { fontFamily: fonts.heavy, fontSize: 32, letterSpacing: -0.8 },
  sheetTitle: { fontFamily: fonts.heavy, fontSize: 22, letterSpacing: -0.4 },
  section: { fontFamily: fonts.heavy, fontSize: 20, letterSpacing: -0.3 },
  strong: { fontFamily: fonts.bold, fontSize: 16 },
  body: { fontFamily: fonts.regular, fontSize: 16 },
  control: { fontFamily: fonts.bold, fontSize: 14 },
  caption: { fontFamily: fonts.regular, fontSize: 14 },
  meta: { fontFamily: fonts.regular, fontSize: 13 },
  small: { fontFamily: fonts.regular, fontSize: 12 },
  label: { fontFamily: fonts.regular, fontSize: 13, letterSpacing: 0.6, textTransform: 'uppercase' },
  money: { fontFamily: fonts.money, fontSize: 16, fontVariant: ['tabular-nums'] },
  smallMoney: { fontFamily: fonts.money, fontSize: 14, fontVariant: ['tabular-nums'] },
} satisfies Record<string, TextStyle>;
