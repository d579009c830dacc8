import ImageOff from 'lucide-react-native/icons/image-off';
import ImagePlus from 'lucide-react-native/icons/image-plus';
import Trash from 'lucide-react-native/icons/trash';
import {useTranslation} from 'react-i18next';
import {Image, StyleSheet, View} from 'react-native';
import type {ImageKind} from '../../domain/media';
import {useErrorMessage} from '../hooks/useErrorMessage';
import {usePickImage} from '../hooks/usePickImage';
import {usePlatform} from '../hooks/usePlatform';
import {colors, radii, spacing} from '../theme';
import {Button, ConfirmSheet, Field, IconButton, Skeleton, SkeletonBlock, Touchable} from './ui';

interface ImageFieldProps {
  kind: ImageKind;
  /** Null when there is no image, and undefined until it has loaded. */
  uri: string | null | undefined;
  hasLoadFailed?: boolean;
  onPick(base64: string): void | Promise<void>;
  onRemove(): void;
}

function ImagePreview({kind, uri, hasLoadFailed}: Omit<ImageFieldProps, 'onPick' | 'onRemove'>): React.JSX.Element {
  if (uri === undefined && !hasLoadFailed) {
    return (
      <Skeleton>
        <SkeletonBlock {...styles[kind]} />
      </Skeleton>
    );
  }
  return (
    <View aria-hidden style={[styles.preview, styles[kind], uri === null && styles.empty]}>
      {uri === null && <ImagePlus size={28} color={colors.primary} />}
      {uri === undefined && <ImageOff size={28} color={colors.secondaryText} />}
      {uri ? <Image source={{uri}} resizeMode="contain" style={StyleSheet.absoluteFill} /> : null}
    </View>
  );
}

/** Chooses an image from the photo library, and explains a refused file or a denied permission. */
export function ImageField({kind, uri, hasLoadFailed, onPick, onRemove}: ImageFieldProps): React.JSX.Element {
  const {t} = useTranslation();
  const {device, crashReporter} = usePlatform();
  const getErrorMessage = useErrorMessage();
  const pickImage = usePickImage(kind, onPick);
  const pickLabel = t(`receiptBook.images.${kind}.${uri === null ? 'choose' : 'change'}`);

  function openAppSettings(): void {
    pickImage.reset();
    device.openAppSettings().catch(crashReporter.reportError);
  }

  return (
    <Field
      label={t(`receiptBook.images.${kind}.label`)}
      error={pickImage.error ? getErrorMessage(pickImage.error) : undefined}>
      <View style={[styles.content, kind !== 'upiQr' && styles.row]}>
        <Touchable label={pickLabel} isDisabled={pickImage.isPending} onPress={pickImage.mutate}>
          <ImagePreview kind={kind} uri={uri} hasLoadFailed={hasLoadFailed} />
        </Touchable>
        <View style={styles.actions}>
          <Button
            isCompact
            variant="secondary"
            label={pickLabel}
            isLoading={pickImage.isPending}
            onPress={pickImage.mutate}
          />
          {uri !== null && (
            <IconButton
              icon={Trash}
              label={t(`receiptBook.images.${kind}.remove`)}
              color={colors.secondaryText}
              onPress={onRemove}
            />
          )}
        </View>
      </View>
      <ConfirmSheet
        isOpen={pickImage.data === 'denied'}
        title={t('receiptBook.images.deniedTitle')}
        message={t('receiptBook.images.deniedMessage')}
        confirmLabel={t('receiptBook.images.openSettings')}
        onConfirm={openAppSettings}
        onClose={pickImage.reset}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  content: {alignItems: 'center', gap: spacing.md},
  row: {flexDirection: 'row'},
  actions: {flexShrink: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center'},
  preview: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radii.control,
  },
  empty: {borderStyle: 'dashed', borderColor: colors.chartBar, backgroundColor: colors.primaryTint},
  logo: {width: 72, height: 72},
  signature: {width: 112, height: 72},
  upiQr: {width: 220, height: 220},
});
