import {createComponentProbe} from './componentProbe.js';

/** Full views and thumbnails have separate test ids; the controls act on the full view. */
export function createFakePdfViewer() {
  const {Probe: FullView, getProps} = createComponentProbe('pdf-view');
  const {Probe: Thumbnail, getProps: getThumbnailProps} = createComponentProbe('pdf-thumbnail');

  function PdfView(props) {
    return props.isThumbnail ? <Thumbnail {...props} /> : <FullView {...props} />;
  }

  return {
    PdfView,

    getProps,
    getThumbnailProps,
    emitLoad: ({pageCount = 1} = {}) => getProps().onLoad({pageCount}),
    emitPageChange: pageNumber => getProps().onPageChange(pageNumber),
    emitError: (error = new Error('Load pdf failed')) => getProps().onError(error),
  };
}
