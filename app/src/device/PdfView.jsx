import Pdf from 'react-native-pdf';

const MAX_ZOOM = 10;

export default function PdfView({ uri, style, onPage, onError }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      maxScale={MAX_ZOOM}
      onLoadComplete={pageCount => onPage({ page: 1, pageCount })}
      onPageChanged={(page, pageCount) => onPage({ page, pageCount })}
      onError={onError}
      style={style}
    />
  );
}
