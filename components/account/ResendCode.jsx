import { SIGN_IN_CODE_LIFETIME_MINUTES } from '@respruce/rules';
import { StyleSheet, View } from 'react-native';
import { useNow } from '../../hooks/useNow';
import { sizes } from '../../styles/theme';
import { Button, Text } from '../ui';

const RESEND_DELAY_SECONDS = 30;

/** Counts down from the last call of the mutation `codeRequest`, then offers to repeat it. */
export default function ResendCode({ codeRequest }) {
  const now = useNow(1000);
  const elapsedSeconds = Math.max(0, Math.floor((now - codeRequest.submittedAt) / 1000));
  const remainingSeconds = RESEND_DELAY_SECONDS - elapsedSeconds;

  return (
    <View style={styles.container}>
      {codeRequest.isSuccess && remainingSeconds > 0 ? (
        <Text variant="caption" color="secondaryText" align="center" style={styles.countdown}>
          The code works for {SIGN_IN_CODE_LIFETIME_MINUTES} minutes. Resend&nbsp;in&nbsp;0:
          {String(remainingSeconds).padStart(2, '0')}
        </Text>
      ) : (
        <Button
          isCompact
          variant="text"
          icon="refresh"
          label="Send a new code"
          isBusy={codeRequest.isPending}
          onPress={codeRequest.mutate}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { minHeight: sizes.touchTarget, justifyContent: 'center' },
  countdown: { fontVariant: ['tabular-nums'] },
});
