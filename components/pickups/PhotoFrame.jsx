import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import { Icon } from '../ui';

/** A square photo over a placeholder, which shows until it loads. `children` are drawn on top. */
export default function PhotoFrame({ source, label = '', contentFit = 'cover', style, children }) {
  const styles = useStyles(createStyles);
  return (
    <View style={[styles.frame, style]}>
      <Icon name="image-outline" color="outline" />
      {/* A disk cache would keep private photos after sign-out. */}
      <Image
        source={source}
        accessible={label !== ''}
        accessibilityLabel={label}
        cachePolicy="memory"
        contentFit={contentFit}
        style={StyleSheet.absoluteFill}
      />
      {children}
    </View>
  );
}

const createStyles = ({ tints }) => ({
  frame: {
    aspectRatio: 1,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radii.input,
    backgroundColor: tints.neutral.fill,
  },
});
