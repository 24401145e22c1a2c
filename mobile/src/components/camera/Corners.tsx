import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';
import { overlay, space } from '@/theme';

/** Width over height. A card is ISO/IEC 7810 ID-1, and a page is A4. */
const SHAPES = { card: 85.6 / 53.98, page: 210 / 297, oval: 0.76, square: 1 };
const LARGEST = { card: 560, page: 560, oval: 300, square: 260 };
const ARM = 44;
const STROKE = 5;
const BEND = 22;

export type FrameShape = keyof typeof SHAPES;

/** The guide over the camera picture. It pulses, unless the system asks for reduced motion. */
export function Corners({ shape }: { shape: FrameShape }): ReactNode {
  const [room, setRoom] = useState({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  useEffect(() => scale.set(withRepeat(withTiming(1.025, { duration: 1100 }), -1, true)), [scale]);
  const pulse = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }), [scale]);
  const width = Math.min(LARGEST[shape], room.width, room.height * SHAPES[shape]);

  return (
    <View style={styles.room} onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}>
      <Animated.View
        style={[
          styles.guide,
          { width, height: width / SHAPES[shape], borderRadius: shape === 'oval' ? '50%' : BEND },
          pulse,
        ]}
      >
        {shape === 'oval' ? (
          <View style={styles.oval} />
        ) : (
          [styles.topLeft, styles.topRight, styles.bottomLeft, styles.bottomRight].map(
            (corner, index) => <View key={index} style={[styles.corner, corner]} />,
          )
        )}
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  room: {
    flex: 1,
    margin: space.xl,
    alignItems: 'center',
    justifyContent: 'center',
    pointerEvents: 'none',
  },
  // White corners would vanish on a white page, so all around the guide is dimmed.
  guide: { position: 'absolute', boxShadow: `0 0 0 1400px ${overlay.shade}` },
  oval: { flex: 1, borderRadius: '50%', borderWidth: STROKE, borderColor: overlay.ink },
  corner: { position: 'absolute', width: ARM, height: ARM, borderColor: overlay.ink },
  topLeft: {
    top: 0,
    left: 0,
    borderTopWidth: STROKE,
    borderLeftWidth: STROKE,
    borderTopLeftRadius: BEND,
  },
  topRight: {
    top: 0,
    right: 0,
    borderTopWidth: STROKE,
    borderRightWidth: STROKE,
    borderTopRightRadius: BEND,
  },
  bottomLeft: {
    bottom: 0,
    left: 0,
    borderBottomWidth: STROKE,
    borderLeftWidth: STROKE,
    borderBottomLeftRadius: BEND,
  },
  bottomRight: {
    bottom: 0,
    right: 0,
    borderBottomWidth: STROKE,
    borderRightWidth: STROKE,
    borderBottomRightRadius: BEND,
  },
});
