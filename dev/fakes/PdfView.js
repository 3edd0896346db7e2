import { useEffect, useEffectEvent } from 'react';
import { Platform, View } from 'react-native';

const FRAME_STYLE = { flex: 1, border: 0 };

/**
 * Reports the page count of the PDF in the data URI `uri`, or an error if it holds no PDF. In the
 * preview, the browser's own viewer draws it.
 */
export default function FakePdfView({ uri, onLoad, onPageChange, onError, style }) {
  const loadDocument = useEffectEvent((documentUri) => {
    const content = atob(documentUri.split(',')[1]);
    if (!content.startsWith('%PDF-')) {
      onError(new Error('file does not start with %PDF-'));
      return;
    }
    onLoad(content.match(/\/Type\s*\/Page\b/g)?.length ?? 1);
    onPageChange(1);
  });

  useEffect(() => loadDocument(uri), [uri]);

  return (
    <View testID="pdf-view" style={style}>
      {Platform.OS === 'web' && (
        <iframe title="PDF" src={`${uri}#toolbar=0&view=FitH`} style={FRAME_STYLE} />
      )}
    </View>
  );
}
