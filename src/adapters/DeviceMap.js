import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';
import MapView, { Marker } from 'react-native-maps';

const CENTER_ANCHOR = { x: 0.5, y: 0.5 };

function getEventPosition({ nativeEvent: { coordinate } }) {
  return { lat: coordinate.latitude, lng: coordinate.longitude };
}

/**
 * Fills its parent and moves whenever `region` changes identity. A marker is
 * `{key, lat, lng, label, view, onPress, onDragEnd}`.
 */
export function DeviceMap({ region, markers, isInteractive = true, onRegionChange, onPress }) {
  const mapRef = useRef(null);
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    if (isReady) mapRef.current.animateToRegion(region);
  }, [isReady, region]);

  return (
    <MapView
      ref={mapRef}
      style={StyleSheet.absoluteFill}
      initialRegion={region}
      liteMode={!isInteractive}
      scrollEnabled={isInteractive}
      zoomEnabled={isInteractive}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      moveOnMarkerPress={false}
      onMapReady={() => setIsReady(true)}
      onRegionChangeComplete={(visibleRegion) => onRegionChange?.(visibleRegion)}
      onPress={(event) => onPress?.(getEventPosition(event))}
      // Google Maps reports a press on a labelled building as this event instead.
      onPoiClick={(event) => onPress?.(getEventPosition(event))}
    >
      {markers.map((marker) => (
        <Marker
          key={marker.key}
          zIndex={marker.onPress ? 1 : 0}
          coordinate={{ latitude: marker.lat, longitude: marker.lng }}
          anchor={CENTER_ANCHOR}
          accessibilityLabel={marker.label}
          draggable={Boolean(marker.onDragEnd)}
          onDragEnd={(event) => marker.onDragEnd(getEventPosition(event))}
          onPress={marker.onPress}
        >
          {marker.view}
        </Marker>
      ))}
    </MapView>
  );
}
