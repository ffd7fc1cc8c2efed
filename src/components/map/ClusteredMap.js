import { useMemo, useState } from 'react';
import Supercluster from 'supercluster';

import { useAdapters } from '../../adapters/AdaptersContext';
import { CountMarker, IconMarker } from './MapMarkers';
import { fitRegion } from './regions';

const MAX_ZOOM = 18;
const NO_MARKERS = [];

function createClusterIndex(points) {
  const features = points.map((point) => ({
    type: 'Feature',
    geometry: { type: 'Point', coordinates: [point.lng, point.lat] },
    properties: { point, count: point.count },
  }));
  return new Supercluster({
    radius: 80,
    maxZoom: MAX_ZOOM,
    map: ({ count }) => ({ count }),
    reduce(total, { count }) {
      total.count += count;
    },
  }).load(features);
}

function listVisibleClusters(index, { latitude, longitude, latitudeDelta, longitudeDelta }) {
  // Twice the visible size, so that markers are already there when the map is dragged.
  const bounds = [
    longitude - longitudeDelta,
    latitude - latitudeDelta,
    longitude + longitudeDelta,
    latitude + latitudeDelta,
  ];
  return index.getClusters(bounds, Math.min(Math.round(Math.log2(360 / longitudeDelta)), MAX_ZOOM));
}

/**
 * Each of the memoized `points` is `{lat, lng, count}`. Pressing a marker zooms in, or calls
 * `onSelect` with its points if they share one position.
 */
export function ClusteredMap({
  initialRegion,
  points,
  icon,
  extraMarkers = NO_MARKERS,
  formatLabel,
  onSelect,
}) {
  const { MapView } = useAdapters();
  const [targetRegion, setTargetRegion] = useState(initialRegion);
  const [visibleRegion, setVisibleRegion] = useState(initialRegion);
  const index = useMemo(() => createClusterIndex(points), [points]);

  function handleMarkerPress(feature) {
    const { cluster: isCluster, cluster_id: clusterId } = feature.properties;
    const features = isCluster ? index.getLeaves(clusterId, Infinity) : [feature];
    const markerPoints = features.map(({ properties }) => properties.point);
    const [{ lat, lng }] = markerPoints;
    if (markerPoints.every((point) => point.lat === lat && point.lng === lng))
      onSelect(markerPoints);
    else setTargetRegion(fitRegion(markerPoints));
  }

  const markers = listVisibleClusters(index, visibleRegion).map((feature) => {
    const [lng, lat] = feature.geometry.coordinates;
    const { count } = feature.properties;
    return {
      key: `${lat},${lng},${count}`,
      lat,
      lng,
      label: formatLabel(count),
      view: count === 1 ? <IconMarker icon={icon} /> : <CountMarker count={count} />,
      onPress: () => handleMarkerPress(feature),
    };
  });

  return (
    <MapView
      region={targetRegion}
      markers={[...extraMarkers, ...markers]}
      onRegionChange={setVisibleRegion}
    />
  );
}
