const KM_PER_DEGREE = 111.2;
const MARGIN_FACTOR = 1.25;
// Leaves room for the markers on the outermost points.
const FIT_MARGIN_FACTOR = 1.5;
const MIN_SPAN_DEGREES = 0.004;

export function createRegion({ lat, lng }, radiusKm) {
  const latitudeDelta = (2 * radiusKm * MARGIN_FACTOR) / KM_PER_DEGREE;
  const longitudeDelta = Math.min(latitudeDelta / Math.cos((lat * Math.PI) / 180), 180);
  return { latitude: lat, longitude: lng, latitudeDelta, longitudeDelta };
}

function measureRange(values) {
  const [minimum, maximum] = [Math.min(...values), Math.max(...values)];
  const span = Math.max((maximum - minimum) * FIT_MARGIN_FACTOR, MIN_SPAN_DEGREES);
  return [(minimum + maximum) / 2, Math.min(span, 180)];
}

export function fitRegion(points) {
  const [latitude, latitudeDelta] = measureRange(points.map(({ lat }) => lat));
  const [longitude, longitudeDelta] = measureRange(points.map(({ lng }) => lng));
  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
