import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors } from '@/constants/colors';
import { corner, space, TOUCH_TARGET } from '@/constants/layout';
import { FittedLine } from './FittedLine';
import { Glide } from './motion';
import { Touchable } from './Touchable';

export interface SegmentsProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value>({ label, options, value, onChange }: SegmentsProps<Value>) {
  const [width, setWidth] = useState(0);
  const segment = width / options.length;

  return (
    <View
      role="tablist"
      aria-label={label}
      style={styles.track}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Glide
          to={segment * options.findIndex((option) => option.value === value)}
          style={[styles.pill, { width: segment - 2 * space.xs }]}
        />
      )}
      {options.map((option) => (
        <Touchable
          key={option.label}
          role="tab"
          aria-selected={option.value === value}
          onPress={() => onChange(option.value)}
          style={styles.segment}
        >
          <FittedLine variant="control" color={option.value === value ? 'text' : 'muted'}>
            {option.label}
          </FittedLine>
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', borderRadius: corner.card, backgroundColor: colors.border },
  pill: {
    position: 'absolute',
    top: space.xs,
    bottom: space.xs,
    left: space.xs,
    borderRadius: corner.card - space.xs,
    backgroundColor: colors.track,
  },
  segment: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
  },
});
