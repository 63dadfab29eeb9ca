import { Text, type TextProps } from './Text';

export const FittedLine = (props: TextProps) => <Text {...props} numberOfLines={1} adjustsFontSizeToFit />;
