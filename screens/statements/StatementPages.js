import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { getAdapters } from '../../adapters/registry';
import LiveRegion from '../../components/LiveRegion';
import Text from '../../components/Text';
import { colors, radii, spacing } from '../../styles/theme';

/** The PDF at `uri`, above the number of the page in view. */
export default function StatementPages({ uri, onError }) {
  const { PdfView } = getAdapters();
  const [pageCount, setPageCount] = useState(null);
  const [pageNumber, setPageNumber] = useState(1);
  const status = pageCount === null ? 'Opening…' : `Page ${pageNumber} of ${pageCount}`;

  return (
    <>
      <View style={styles.frame}>
        <PdfView
          uri={uri}
          onLoad={setPageCount}
          onPageChange={setPageNumber}
          onError={onError}
          style={styles.pdf}
        />
      </View>
      <LiveRegion announcement={status}>
        <Text variant="caption" color="textSecondary" align="center">
          {status}
        </Text>
      </LiveRegion>
    </>
  );
}

const styles = StyleSheet.create({
  // The pages use the full width of the display, since their print is small.
  frame: { flex: 1, marginHorizontal: -spacing.md, borderRadius: radii.card, overflow: 'hidden' },
  pdf: { flex: 1, backgroundColor: colors.surface },
});
