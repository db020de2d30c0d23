import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { useAppTheme } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import { Icon } from '../ui';

/** The badge photo of `user`, or a silhouette when there is none. */
export default function Avatar({ user, size, borderRadius = radii.pill }) {
  const { fill, text } = useAppTheme().tints.copper;
  return (
    <View
      style={[styles.frame, { width: size, height: size, borderRadius, backgroundColor: fill }]}
    >
      {user.photoUrl ? (
        // A cached copy would outlive a sign-out.
        <Image
          accessible
          accessibilityLabel={`Photo of ${user.displayName}`}
          source={{ uri: user.photoUrl }}
          cachePolicy="none"
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name="account" size={size * 0.56} color={text} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
