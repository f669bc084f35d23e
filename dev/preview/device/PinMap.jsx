import { regionAround } from '@zonebook/app/src/features/team/regionAround';
import { useImperativeHandle, useState } from 'react';

const TOWN = (
  <svg
    viewBox="0 0 400 360"
    preserveAspectRatio="xMidYMid slice"
    style={{ position: 'absolute', width: '100%', height: '100%' }}
  >
    <rect width="400" height="360" fill="#E9E7E0" />
    <path d="M250 20h110v90H250zM20 250h90v70H20z" fill="#D3E5CC" />
    <path
      d="M-10 205C90 170 190 290 410 255"
      fill="none"
      stroke="#B9D7E8"
      strokeWidth="34"
    />
    <path
      d="M0 120l400 28M0 300l400-55M40 0l30 200M240 0l-20 360M330 125l15 235"
      stroke="#FFF"
      strokeWidth="8"
    />
  </svg>
);

const PLAIN_PIN = (
  <div
    style={{
      width: 18,
      height: 18,
      border: '3px solid white',
      borderRadius: '50%',
      background: '#D93025',
    }}
  />
);

/** Pins in their true places relative to each other, over an invented town. */
export default function PinMap({
  ref,
  pins,
  focus = pins,
  style,
  onPressPin,
  onPick,
}) {
  const [{ latitude, longitude, latitudeDelta, longitudeDelta }, setRegion] =
    useState(() => regionAround(focus));

  useImperativeHandle(ref, () => ({
    fit: () => setRegion(regionAround(focus)),
  }));

  function pick({ currentTarget, clientX, clientY }) {
    const box = currentTarget.getBoundingClientRect();

    onPick?.({
      lat: latitude + (0.5 - (clientY - box.top) / box.height) * latitudeDelta,
      lng:
        longitude + ((clientX - box.left) / box.width - 0.5) * longitudeDelta,
    });
  }

  const placeOf = ({ lat, lng }) => ({
    position: 'absolute',
    top: `${50 - ((lat - latitude) / latitudeDelta) * 100}%`,
    left: `${50 + ((lng - longitude) / longitudeDelta) * 100}%`,
    transform: 'translate(-50%, -30%)',
  });

  return (
    <div
      role="region"
      aria-label="Map"
      onClick={pick}
      style={{
        flexShrink: 0,
        ...style,
        position: 'relative',
        overflow: 'hidden',
      }}
    >
      {TOWN}
      {pins.map(pin => (
        <div
          key={pin.id}
          role="img"
          aria-label={pin.label}
          onClick={() => onPressPin?.(pin.id)}
          style={placeOf(pin)}
        >
          {pin.view ?? PLAIN_PIN}
        </div>
      ))}
    </div>
  );
}
