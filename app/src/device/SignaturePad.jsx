import { useImperativeHandle, useRef } from 'react';
import SignatureCanvas from 'react-native-signature-canvas';

const BARE_PAD = `
  .m-signature-pad, .m-signature-pad--body { border: none; box-shadow: none; }
  .m-signature-pad--footer { display: none; }`;

/** Its ref can `clear()`, and `read()`, which calls `onRead({ points, dataUrl })`. */
export default function SignaturePad({ ref, inkColor, onRead }) {
  const canvas = useRef(null);
  const points = useRef([]);

  useImperativeHandle(ref, () => ({
    clear: () => canvas.current.clearSignature(),
    read: () => canvas.current.getData(),
  }));

  function readPicture(strokesJson) {
    points.current = JSON.parse(strokesJson).flatMap(stroke => stroke.points);
    canvas.current.readSignature();
  }

  return (
    <SignatureCanvas
      ref={canvas}
      penColor={inkColor}
      minWidth={1.2}
      maxWidth={3}
      trimWhitespace
      webStyle={BARE_PAD}
      onGetData={readPicture}
      onOK={dataUrl => onRead({ points: points.current, dataUrl })}
      onEmpty={() => onRead({ points: [] })}
    />
  );
}
