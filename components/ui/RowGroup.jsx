import { Children, Fragment } from 'react';
import { StyleSheet } from 'react-native';
import { Divider } from 'react-native-paper';
import Card from './Card';

/** A card of rows with a divider between each pair. */
export default function RowGroup({ children, style }) {
  return (
    <Card style={[styles.group, style]}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={child.key}>
          {index > 0 && <Divider bold />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  group: { gap: 0, paddingVertical: 0, paddingHorizontal: 14 },
});
