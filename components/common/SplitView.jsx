import { View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';

/** Shows `list` beside `detail`, or alone when `detail` is falsy. */
export default function SplitView({ list, detail }) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.panes}>
      <View style={detail ? styles.listPane : styles.fillingPane}>{list}</View>
      {detail && <View style={styles.fillingPane}>{detail}</View>}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  panes: { flex: 1, flexDirection: 'row' },
  listPane: {
    width: '40%',
    minWidth: 290,
    maxWidth: 400,
    borderRightWidth: 1,
    borderColor: colors.border,
  },
  fillingPane: { flex: 1 },
});
