import { StatusBar } from 'expo-status-bar';
import { useRef, useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { SafeAreaView } from 'react-native-safe-area-context';
import DonateIllustration from '../../components/illustrations/DonateIllustration';
import NewsIllustration from '../../components/illustrations/NewsIllustration';
import VolunteerIllustration from '../../components/illustrations/VolunteerIllustration';
import { Button, Text } from '../../components/ui';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { updateSettings } from '../../stores/settingsStore';
import { radii, spacing } from '../../styles/theme';

const CARDS = [
  {
    Illustration: DonateIllustration,
    title: 'Old tech, new start',
    message:
      'Drop off electronics for free, working or not. We wipe them and pass them on to Maine students.',
  },
  {
    Illustration: VolunteerIllustration,
    title: 'Every hour counts',
    message:
      'Volunteer at the warehouse. Your badge and time clock are right here, even with no signal.',
  },
  {
    Illustration: NewsIllustration,
    title: 'Stay connected',
    message: 'Hear about collection events near you, and see where your donations end up.',
  },
];

const TEXT_MAX_WIDTH = 420;

export default function WalkthroughScreen() {
  const { isDark } = useAppTheme();
  const styles = useStyles(createStyles);
  const { width, height } = useWindowDimensions();
  const isMotionReduced = useReducedMotion();
  const pagerRef = useRef(null);
  const [cardIndex, setCardIndex] = useState(0);
  const isLastCard = cardIndex === CARDS.length - 1;

  function handleFinish() {
    updateSettings({ onboardingDone: true });
  }

  function handleNext() {
    pagerRef.current.scrollTo({ x: (cardIndex + 1) * width, animated: !isMotionReduced });
  }

  return (
    <SafeAreaView edges={['top', 'bottom']} style={styles.screen}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      <Button variant="text" label="Skip" onPress={handleFinish} style={styles.skip} />
      <ScrollView
        ref={pagerRef}
        aria-label="Walkthrough"
        horizontal
        pagingEnabled
        showsHorizontalScrollIndicator={false}
        scrollEventThrottle={32}
        onScroll={(event) => setCardIndex(Math.round(event.nativeEvent.contentOffset.x / width))}
      >
        {CARDS.map(({ Illustration, title, message }, index) => (
          <View key={title} aria-hidden={index !== cardIndex} style={[styles.page, { width }]}>
            <ScrollView contentContainerStyle={styles.card}>
              <Illustration size={Math.min(width * 0.78, height * 0.42)} />
              <View style={styles.text}>
                <Text role="heading" variant="display" align="center">
                  {title}
                </Text>
                <Text color="secondaryText" align="center" style={styles.message}>
                  {message}
                </Text>
              </View>
            </ScrollView>
          </View>
        ))}
      </ScrollView>
      <View style={styles.footer}>
        <View
          accessible
          role="img"
          aria-label={`Card ${cardIndex + 1} of ${CARDS.length}`}
          style={styles.dots}
        >
          {CARDS.map(({ title }, index) => (
            <View key={title} style={[styles.dot, index === cardIndex && styles.activeDot]} />
          ))}
        </View>
        <Button
          label={isLastCard ? 'Done' : 'Next'}
          onPress={isLastCard ? handleFinish : handleNext}
        />
      </View>
    </SafeAreaView>
  );
}

const createStyles = ({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  skip: { alignSelf: 'flex-end', marginRight: spacing.xs },
  page: { flexGrow: 1, flexShrink: 1 },
  card: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxxl,
    paddingHorizontal: spacing.xxl,
  },
  text: { maxWidth: TEXT_MAX_WIDTH, gap: spacing.md },
  message: { fontSize: 16, lineHeight: 24 },
  footer: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: TEXT_MAX_WIDTH,
    gap: spacing.xxl,
    padding: spacing.xxl,
  },
  dots: { flexDirection: 'row', justifyContent: 'center', gap: 6 },
  dot: { width: 8, height: 8, borderRadius: radii.pill, backgroundColor: colors.primaryMuted },
  activeDot: { width: 26, backgroundColor: colors.primary },
});
