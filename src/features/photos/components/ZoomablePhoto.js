import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';

import { Photo } from '../../../components/ui/Photo';

const MAX_SCALE = 4;

/** Pinching zooms and two fingers pan, which leaves one-finger swipes to the carousel. */
export function ZoomablePhoto(photoProps) {
  const scale = useSharedValue(1);
  const offset = useSharedValue({ x: 0, y: 0 });
  const pinch = Gesture.Pinch().onChange(({ scaleChange }) => {
    scale.set(Math.min(Math.max(scale.get() * scaleChange, 1), MAX_SCALE));
    if (scale.get() === 1) offset.set({ x: 0, y: 0 });
  });
  const pan = Gesture.Pan()
    .minPointers(2)
    .onChange(({ changeX, changeY }) => {
      if (scale.get() > 1) offset.set({ x: offset.get().x + changeX, y: offset.get().y + changeY });
    });
  const animatedStyle = useAnimatedStyle(() => ({
    flex: 1,
    transform: [
      { translateX: offset.get().x },
      { translateY: offset.get().y },
      { scale: scale.get() },
    ],
  }));
  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan)}>
      <View collapsable={false} className="flex-1 overflow-hidden">
        <Animated.View style={animatedStyle}>
          <Photo contentFit="contain" {...photoProps} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
