import { useImperativeHandle, useRef } from 'react';
import MapView, { Marker, PROVIDER_GOOGLE } from 'react-native-maps';
import { regionAround } from '../features/team/regionAround';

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
      style={style}
    >
      {pins.map(pin => (
        <Marker
          key={pin.id}
          accessibilityLabel={pin.label}
          coordinate={{ latitude: pin.lat, longitude: pin.lng }}
          anchor={pin.view ? { x: 0.5, y: 0.3 } : undefined}
          onPress={() => onPressPin?.(pin.id)}
        >
          {pin.view}
        </Marker>
      ))}
    </MapView>
  );
}
