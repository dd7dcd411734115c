import {useEffect, useEffectEvent, useRef, useState} from 'react';
import {View} from 'react-native';
import {readBlob} from './files';

const CANVAS_WIDTH = 1200;
const THUMBNAIL_CANVAS_WIDTH = 400;
const DOUBLE_TAP_ZOOM = 2;

async function loadPages(path, isThumbnail) {
  const pdfjs = await import('pdfjs-dist');
  pdfjs.GlobalWorkerOptions.workerSrc = '/vendor/pdfjs/build/pdf.worker.min.mjs';
  const pdf = await pdfjs.getDocument({
    data: await (await readBlob(path)).arrayBuffer(),
    standardFontDataUrl: '/vendor/pdfjs/standard_fonts/',
    verbosity: pdfjs.VerbosityLevel.ERRORS,
  }).promise;
  const length = isThumbnail ? 1 : pdf.numPages;
  return {pdf, pages: await Promise.all(Array.from({length}, (_, index) => pdf.getPage(index + 1)))};
}

/** Draws its page when it first scrolls into view. */
function PdfPage({page, canvasWidth}) {
  const canvasRef = useRef(null);
  const scale = canvasWidth / page.getViewport({scale: 1}).width;

  useEffect(() => {
    const canvas = canvasRef.current;
    const observer = new IntersectionObserver(entries => {
      if (entries.some(entry => entry.isIntersecting)) {
        observer.disconnect();
        canvas.dataset.rendering = 'true';
        const task = page.render({canvasContext: canvas.getContext('2d'), viewport: page.getViewport({scale})});
        // Closing the document cancels the task.
        Promise.allSettled([task.promise]).then(() => delete canvas.dataset.rendering);
      }
    });
    observer.observe(canvas);
    return () => observer.disconnect();
  }, [page, scale]);

  return <canvas ref={canvasRef} width={canvasWidth} height={Math.round(page.getViewport({scale}).height)} />;
}

export function PdfView({path, isThumbnail, onLoad, onPageChange, onError, style}) {
  const [pages, setPages] = useState([]);
  const [zoom, setZoom] = useState(1);
  const reportLoad = useEffectEvent(pageCount => onLoad?.({pageCount}));
  const reportError = useEffectEvent(error => onError?.(error));

  useEffect(() => {
    let isCurrent = true;
    const loading = loadPages(path, isThumbnail).then(
      result => {
        if (isCurrent) {
          setPages(result.pages);
          reportLoad(result.pdf.numPages);
        }
        return result.pdf;
      },
      error => {
        if (isCurrent) {
          reportError(error);
        }
      },
    );
    return () => {
      isCurrent = false;
      setPages([]);
      loading.then(pdf => pdf?.destroy());
    };
  }, [path, isThumbnail]);

  function handleScroll({currentTarget: {scrollTop, scrollHeight, clientHeight}}) {
    const scrollFraction = scrollTop / Math.max(1, scrollHeight - clientHeight);
    onPageChange?.(1 + Math.round(scrollFraction * (pages.length - 1)));
  }

  const canvasWidth = isThumbnail ? THUMBNAIL_CANVAS_WIDTH : CANVAS_WIDTH;
  const canvases = pages.map(page => <PdfPage key={page.pageNumber} page={page} canvasWidth={canvasWidth} />);
  return (
    <View style={style}>
      {isThumbnail ? (
        <div className="pdf-thumbnail">{canvases}</div>
      ) : (
        <div
          className="pdf-pages"
          tabIndex={0}
          onScroll={handleScroll}
          onDoubleClick={() => setZoom(zoom === 1 ? DOUBLE_TAP_ZOOM : 1)}>
          <div style={{width: `${zoom * 100}%`}}>{canvases}</div>
        </div>
      )}
    </View>
  );
}
