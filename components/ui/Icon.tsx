import type { LucideIcon } from 'lucide-react-native';
import { View } from 'react-native';
import { type ColorName, colors } from '@/constants/colors';
import { corner } from '@/constants/layout';

export type Glyph = LucideIcon;

interface IconProps {
  glyph: Glyph;
  size?: number;
  color?: ColorName;
  bold?: boolean;
}

export function Icon({ glyph: Drawn, size = 18, color = 'muted', bold }: IconProps) {
  return (
    <Drawn
      aria-hidden
      size={size}
      color={colors[color]}
      strokeWidth={bold ? 2.5 : 2}
      style={{ flexShrink: 0 }}
    />
  );
}

interface IconWellProps extends IconProps {
  fill?: ColorName;
  square?: boolean;
}

export function IconWell({ size = 34, fill = 'raised', square, ...icon }: IconWellProps) {
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: square ? corner.field : corner.pill,
        backgroundColor: colors[fill],
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon {...icon} size={size / 2} />
    </View>
  );
}
