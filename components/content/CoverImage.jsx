import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { HeaderBackground, Logo } from '../common';

const FADE_DURATION_MS = 250;

/** A decorative picture. The brand art shows while it loads, and when `url` is null or fails. */
export default function CoverImage({ url, aspectRatio = 16 / 9, style, children }) {
  return (
    <View style={[styles.cover, { aspectRatio }, style]}>
      <HeaderBackground />
      <View>
        <Logo size={44} isOnHeader />
      </View>
      {url && (
        <Image
          aria-hidden
          alt=""
          source={{ uri: url }}
          transition={FADE_DURATION_MS}
          style={StyleSheet.absoluteFill}
        />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  cover: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
