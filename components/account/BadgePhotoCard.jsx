import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { useBadgePhoto } from '../../hooks/account/useBadgePhoto';
import { useAppTheme, useStyles } from '../../hooks/useAppTheme';
import { radii } from '../../styles/theme';
import { getErrorMessage } from '../../utils/errorMessages';
import { Button, ButtonRow, Card, Notice, Text } from '../ui';
import Avatar from './Avatar';

const ERROR_MESSAGES = { invalid_image: "We couldn't read that photo. Try another one." };

export default function BadgePhotoCard({ user }) {
  const { colors } = useAppTheme();
  const styles = useStyles(createStyles);
  const photo = useBadgePhoto();
  const buttonProps = { isCompact: true, variant: 'secondary', disabled: photo.isBusy };

  return (
    <Card>
      <View style={styles.avatar}>
        <Avatar user={user} size={120} />
        {photo.isBusy && (
          <ActivityIndicator
            aria-label="Saving photo"
            color={colors.white}
            style={[StyleSheet.absoluteFill, styles.progress]}
          />
        )}
      </View>
      {user.accountStatus === 'active' && (
        <>
          <Text variant="caption" color="secondaryText" align="center">
            Staff see this photo when they scan your badge. Keep your face in the middle.
          </Text>
          <ButtonRow>
            <Button
              {...buttonProps}
              icon="camera-outline"
              label="Take photo"
              onPress={photo.takePhoto}
            />
            <Button
              {...buttonProps}
              icon="image-outline"
              label="Choose photo"
              onPress={photo.choosePhoto}
            />
          </ButtonRow>
        </>
      )}
      {Boolean(user.photoUrl) && (
        <Button {...buttonProps} variant="text" label="Remove photo" onPress={photo.removePhoto} />
      )}
      {photo.pickerNotice && <Notice {...photo.pickerNotice} />}
      {photo.error && (
        <Notice
          tint="error"
          title="Your photo wasn't changed"
          message={getErrorMessage(photo.error, ERROR_MESSAGES)}
          action={{ label: 'Retry', onPress: photo.retryUpload }}
        />
      )}
    </Card>
  );
}

const createStyles = ({ colors }) => ({
  avatar: { alignSelf: 'center' },
  progress: { borderRadius: radii.pill, backgroundColor: colors.scrim },
});
