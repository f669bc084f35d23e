import { useEffect, useEffectEvent, useState } from 'react';

async function drawPages(uri) {
  const { getDocument } = await import('unpdf/pdfjs');
  const pdf = await getDocument({
    data: await (await fetch(uri)).arrayBuffer(),
  }).promise;
  const pictures = [];

  for (let number = 1; number <= pdf.numPages; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: 1.5 });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
    });

    await page.render({ canvas, viewport }).promise;
    pictures.push(canvas.toDataURL());
  }
  return pictures;
}

export default function PdfView({ uri, style, onPage, onError }) {
  const [pages, setPages] = useState([]);

  const fail = useEffectEvent(error => onError(error));
  const show = useEffectEvent(pictures => {
    setPages(pictures);
    onPage({ page: 1, pageCount: pictures.length });
  });

  useEffect(() => {
    drawPages(uri).then(show, fail);
  }, [uri]);

  function reportPage({ target }) {
    const progress =
      target.scrollTop / (target.scrollHeight - target.clientHeight);

    onPage({
      page: 1 + Math.round(progress * (pages.length - 1)),
      pageCount: pages.length,
    });
  }

  return (
    <div
      onScroll={reportPage}
      style={{ ...style, minHeight: 0, overflow: 'auto' }}
    >
      {pages.map((picture, index) => (
        <img
          key={index}
          src={picture}
          alt={`PDF page ${index + 1}`}
          style={{ width: '100%', marginBottom: 6 }}
        />
      ))}
    </div>
  );
}
