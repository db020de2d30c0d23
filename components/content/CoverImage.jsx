import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStyles } from '../../hooks/useAppTheme';
import { HeaderBackground, Logo } from '../common';

const FADE_DURATION_MS = 150;

/** A decorative picture. Brand art replaces it when `url` is null or cannot be loaded. */
export default function CoverImage({ url, aspectRatio = 16 / 9, style, children }) {
  const styles = useStyles(createStyles);
  const [failedUrl, setFailedUrl] = useState(null);
  return (
    <View style={[styles.cover, { aspectRatio }, style]}>
      {url && url !== failedUrl ? (
        <Image
          aria-hidden
          alt=""
          source={{ uri: url }}
          transition={FADE_DURATION_MS}
          onError={() => setFailedUrl(url)}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <>
          <HeaderBackground />
          <View>
            <Logo size={44} isOnHeader />
          </View>
        </>
      )}
      {children}
    </View>
  );
}

const createStyles = ({ colors }) => ({
  cover: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.border,
  },
});
