import Pdf from 'react-native-pdf';

const FIT_WIDTH_POLICY = 0;

/** Shows the PDF at a file or network `uri`. `onPageChange` receives `{ pageNumber, pageCount }`. */
function PdfView({ uri, loadingIndicator, onPageChange, onLinkPress, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      // The library's default skips TLS certificate checks.
      trustAllCerts={false}
      fitPolicy={FIT_WIDTH_POLICY}
      renderActivityIndicator={() => loadingIndicator}
      onLoadComplete={(pageCount) => onPageChange({ pageNumber: 1, pageCount })}
      onPageChanged={(pageNumber, pageCount) => onPageChange({ pageNumber, pageCount })}
      onPressLink={onLinkPress}
      onError={onError}
      style={style}
    />
  );
}

export const pdf = { PdfView };
