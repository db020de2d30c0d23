import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Text } from '../components/ui';

function countPages(binaryText) {
  return binaryText.match(/\/Type\s*\/Page\b/g)?.length ?? 1;
}

/** Shows a PDF in the browser's own viewer. */
function BrowserPdfFrame({ binaryText }) {
  function loadDocument(frame) {
    const bytes = Uint8Array.from(binaryText, (character) => character.charCodeAt(0));
    const objectUrl = URL.createObjectURL(new Blob([bytes], { type: 'application/pdf' }));
    frame.src = `${objectUrl}#toolbar=0&navpanes=0&view=FitH`;
    return () => URL.revokeObjectURL(objectUrl);
  }

  const [frameRef] = useState(() => loadDocument);
  return <iframe ref={frameRef} title="PDF document" style={{ flex: 1, border: 0 }} />;
}

export function createFakePdf(deviceState) {
  function PdfView({ uri, loadingIndicator, onPageChange, onError, style }) {
    const [binaryText, setBinaryText] = useState(null);
    const handleError = useEffectEvent((error) => onError(error));
    const handleLoad = useEffectEvent((content) => {
      setBinaryText(content);
      onPageChange({ pageNumber: 1, pageCount: countPages(content) });
    });

    useEffect(() => {
      deviceState
        .getState()
        .readFileAsBase64(uri)
        .then((content) => handleLoad(atob(content)))
        .catch((error) => handleError(error));
    }, [uri]);

    if (binaryText && globalThis.navigator?.pdfViewerEnabled) {
      return (
        <View style={style}>
          <BrowserPdfFrame binaryText={binaryText} />
        </View>
      );
    }
    return (
      <View style={[style, styles.centered]}>
        {binaryText ? <Text>This browser has no PDF viewer.</Text> : loadingIndicator}
      </View>
    );
  }

  return { PdfView };
}

const styles = StyleSheet.create({
  centered: { alignItems: 'center', justifyContent: 'center' },
});
