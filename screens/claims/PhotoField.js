import { useMutation } from '@tanstack/react-query';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';

import { getAdapters } from '../../adapters/registry';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import FieldError from '../../components/FieldError';
import IconButton from '../../components/IconButton';
import IconDisc from '../../components/IconDisc';
import Pill from '../../components/Pill';
import Text from '../../components/Text';
import { keepClaimDraftDuring } from '../../services/claimDraft';
import { getErrorMessage } from '../../services/errorMessages';
import { colors, radii, spacing } from '../../styles/theme';
import { createPhoto } from './claimForms';
import PhotoFrame, { PHOTO_FRAME_HEIGHT } from './PhotoFrame';

const LIBRARY_LABEL = 'Choose from library';

/**
 * The `photo` field of a claim form. `title` names what to photograph, and `getDraft` returns what
 * restores the form if the app is killed behind the picker.
 */
export default function PhotoField({ control, title, hint, getDraft }) {
  const { camera, system } = getAdapters();
  const { field, fieldState } = useController({
    control,
    name: 'photo',
    rules: { required: `Add a photo of your ${title.toLowerCase()}.` },
  });
  const picker = useMutation({
    mutationFn: (openPicker) => keepClaimDraftDuring(getDraft(), openPicker),
    onSuccess: ({ status, uri }) => status === 'picked' && field.onChange(createPhoto(uri)),
  });
  const errorMessage = picker.isError
    ? getErrorMessage({ code: 'photo_unavailable' })
    : fieldState.error?.message;

  const takePhoto = () => picker.mutate(camera.takePhoto);
  const pickPhoto = () => picker.mutate(camera.pickPhoto);
  const isDisabled = picker.isPending;

  return (
    <>
      <View>
        {field.value ? (
          <PhotoFrame uri={field.value.uri} title={title}>
            <Pill
              icon="camera-outline"
              label="Retake"
              isDisabled={isDisabled}
              onPress={takePhoto}
            />
            <IconButton
              icon="images-outline"
              label={LIBRARY_LABEL}
              size={18}
              color="primary"
              isDisabled={isDisabled}
              onPress={pickPhoto}
              style={styles.libraryButton}
            />
          </PhotoFrame>
        ) : (
          <Card style={[styles.prompt, Boolean(errorMessage) && styles.invalid]}>
            {picker.isPending ? (
              <ActivityIndicator aria-label="Preparing your photo" size={56} />
            ) : (
              <IconDisc icon="scan-outline" size={56} />
            )}
            <Text variant="bodyStrong" align="center">
              Photograph your {title.toLowerCase()}
            </Text>
            <Text variant="caption" color="textSecondary" align="center">
              {hint}
            </Text>
            <View style={styles.sources}>
              <Pill
                icon="camera-outline"
                label="Take photo"
                isDisabled={isDisabled}
                onPress={takePhoto}
              />
              <Pill
                icon="images-outline"
                label={LIBRARY_LABEL}
                isDisabled={isDisabled}
                onPress={pickPhoto}
              />
            </View>
          </Card>
        )}
        <FieldError message={errorMessage} />
      </View>
      {picker.data?.status === 'denied' && (
        <Banner
          isAnnounced
          tone="primary"
          icon="camera-outline"
          title="Camera access is off"
          message="Allow it in Settings, or choose a photo from your library."
          actionLabel="Open Settings"
          onAction={() => system.openSettings()}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  prompt: {
    minHeight: PHOTO_FRAME_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    borderStyle: 'dashed',
    borderColor: colors.borderStrong,
  },
  libraryButton: {
    borderRadius: radii.full,
    borderWidth: 1,
    borderColor: colors.borderStrong,
    backgroundColor: colors.surface,
  },
  invalid: { borderColor: colors.error },
  sources: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    columnGap: spacing.sm,
  },
});
