import Pdf from 'react-native-pdf';

/** Draws the local PDF at `uri`. `onLoad` gets the page count and `onPageChange` a 1-based number. */
export default function PdfView({ uri, onLoad, onPageChange, onError, style }) {
  return (
    <Pdf
      source={{ uri }}
      trustAllCerts={false}
      onLoadComplete={(pageCount) => onLoad(pageCount)}
      onPageChanged={(pageNumber) => onPageChange(pageNumber)}
      onError={onError}
      style={style}
    />
  );
}
