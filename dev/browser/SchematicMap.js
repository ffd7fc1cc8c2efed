import { useEffect } from 'react';
import { Pressable, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { useColors } from '../../src/theme/useColors';

/** Stands in for `DeviceMap`: real marker positions over a fixed drawing. */
export function SchematicMap({ region, markers, onRegionChange, onPress }) {
  const colors = useColors();
  useEffect(() => {
    onRegionChange?.(region);
  }, [onRegionChange, region]);

  return (
    <View className="absolute h-full w-full bg-surfaceMuted">
      <Pressable
        aria-label="Map surface"
        className="flex-1"
        onPress={() => onPress?.({ lat: region.latitude, lng: region.longitude })}
      >
        <Svg width="100%" height="100%" viewBox="0 0 100 100" preserveAspectRatio="xMidYMid slice">
          <Path d="M64 0h36v38l-26 4zM0 62l22 2 3 36H0z" fill={colors.successMuted} />
          <Path
            d="M0 30l60 16 40-18M0 80l60-34M35 0l15 100M14 0l4 100M84 0l-8 100M0 54l100 26"
            stroke={colors.surface}
            strokeWidth={1.4}
            fill="none"
          />
        </Svg>
      </Pressable>
      {markers.map((marker) => (
        <Pressable
          key={marker.key}
          role={marker.onPress ? 'button' : 'img'}
          aria-label={marker.label}
          className="absolute -ml-6 -mt-6 h-12 w-12 items-center justify-center"
          style={{
            left: `${50 + (100 * (marker.lng - region.longitude)) / region.longitudeDelta}%`,
            top: `${50 - (100 * (marker.lat - region.latitude)) / region.latitudeDelta}%`,
          }}
          onPress={marker.onPress}
        >
          {marker.view}
        </Pressable>
      ))}
    </View>
  );
}
