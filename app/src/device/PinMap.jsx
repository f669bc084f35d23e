import { useEffect, useImperativeHandle, useRef } from 'react';
import { Platform } from 'react-native';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { regionAround } from '../features/team/regionAround';

function Pin({ pin: { lat, lng, label, view }, onPress }) {
  const marker = useRef(null);

  // Android shows a picture of the view, and doesn't retake it when only a text or colour changes.
  useEffect(() => {
    if (view && Platform.OS === 'android') marker.current.redraw();
  }, [view]);

  return (
    <Marker
      ref={marker}
      accessibilityLabel={label}
      coordinate={{ latitude: lat, longitude: lng }}
      anchor={view ? { x: 0.5, y: 0.3 } : undefined}
      onPress={onPress}
    >
      {view}
    </Marker>
  );
}

/**
 * A map that opens on the points of `focus`. Each of `pins` is `{ id, lat, lng, label, view? }`.
 * Its ref can `fit()` the points again. A `still` map is only a picture.
 */
export default function PinMap({
  ref,
  pins,
  focus = pins,
  still,
  style,
  onPressPin,
  onPick,
}) {
  const map = useRef(null);

  useImperativeHandle(ref, () => ({
    fit: () => map.current.animateToRegion(regionAround(focus)),
  }));

  function pick({ nativeEvent: { coordinate } }) {
    onPick?.({ lat: coordinate.latitude, lng: coordinate.longitude });
  }

  return (
    <MapView
      ref={map}
      provider={PROVIDER_GOOGLE}
      initialRegion={regionAround(focus)}
      scrollEnabled={!still}
      zoomEnabled={!still}
      rotateEnabled={false}
      pitchEnabled={false}
      toolbarEnabled={false}
      onPress={pick}
      onPoiClick={pick}
      // On iOS the map would otherwise keep the page around it from scrolling.
      style={[style, still && { pointerEvents: 'none' }]}
    >
      {pins.map(pin => (
        <Pin key={pin.id} pin={pin} onPress={() => onPressPin?.(pin.id)} />
      ))}
    </MapView>
  );
}
