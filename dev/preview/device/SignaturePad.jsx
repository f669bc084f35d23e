import { useImperativeHandle, useState } from 'react';

const INK_WIDTH = 3;

const toPath = points =>
  points
    .map(({ x, y, startsStroke }) =>
      startsStroke ? `M${x} ${y}h0` : `L${x} ${y}`,
    )
    .join('');

function toDataUrl(points, inkColor) {
  const [xs, ys] = [points.map(({ x }) => x), points.map(({ y }) => y)];
  const [left, top] = [
    Math.min(...xs) - INK_WIDTH,
    Math.min(...ys) - INK_WIDTH,
  ];
  const size = {
    width: 2 * (Math.max(...xs) - left + INK_WIDTH),
    height: 2 * (Math.max(...ys) - top + INK_WIDTH),
  };

  const canvas = Object.assign(document.createElement('canvas'), size);
  const pen = Object.assign(canvas.getContext('2d'), {
    strokeStyle: inkColor,
    lineWidth: INK_WIDTH,
    lineCap: 'round',
    lineJoin: 'round',
  });
  pen.setTransform(2, 0, 0, 2, -2 * left, -2 * top);
  pen.stroke(new Path2D(toPath(points)));

  return canvas.toDataURL();
}

export default function SignaturePad({ ref, inkColor, onRead }) {
  const [points, setPoints] = useState([]);

  useImperativeHandle(ref, () => ({
    clear: () => setPoints([]),
    read: () =>
      onRead({
        points,
        dataUrl: points.length > 0 && toDataUrl(points, inkColor),
      }),
  }));

  function draw({ type, buttons, nativeEvent: { offsetX, offsetY } }) {
    if (buttons)
      setPoints(drawn => [
        ...drawn,
        {
          x: offsetX,
          y: offsetY,
          startsStroke: type === 'pointerdown' || drawn.length === 0,
        },
      ]);
  }

  return (
    <svg
      role="img"
      aria-label="Signature pad"
      onPointerDown={draw}
      onPointerMove={draw}
      style={{ flex: 1, width: '100%', touchAction: 'none' }}
    >
      <path
        d={toPath(points)}
        fill="none"
        stroke={inkColor}
        strokeWidth={INK_WIDTH}
        strokeLinecap="round"
        strokeLinejoin="round"
      />
    </svg>
  );
}
