import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';

import Card from './Card';
import Divider from './Divider';

/** A card with a divider between its children. For a long list use CardList. */
export default function RowGroup({ isAccent = false, children }) {
  return (
    <Card isAccent={isAccent} style={styles.group}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { paddingVertical: 0 },
});
