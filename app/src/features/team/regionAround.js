const WHOLE_WORLD = {
  latitude: 30,
  longitude: 0,
  latitudeDelta: 100,
  longitudeDelta: 100,
};
const FEW_STREETS_DEGREES = 0.008;
const MARGIN = 1.8;

function span(values) {
  const [least, most] = [Math.min(...values), Math.max(...values)];

  return [
    (least + most) / 2,
    Math.min(170, Math.max((most - least) * MARGIN, FEW_STREETS_DEGREES)),
  ];
}

/** The part of the map that shows every point. */
export function regionAround(points) {
  if (points.length === 0) return WHOLE_WORLD;

  const [latitude, latitudeDelta] = span(points.map(point => point.lat));
  const [longitude, longitudeDelta] = span(points.map(point => point.lng));

  return { latitude, longitude, latitudeDelta, longitudeDelta };
}
