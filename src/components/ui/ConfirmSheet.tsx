import {useTranslation} from 'react-i18next';
import {colors} from '../../theme';
import {ErrorBanner} from './Banner';
import {Button} from './Button';
import {Sheet, type SheetProps} from './Sheet';
import {Text} from './Text';

interface ConfirmSheetProps extends Omit<SheetProps, 'isLocked'> {
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  isLoading?: boolean;
  error?: unknown;
  onConfirm(): void;
}

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  isLoading = false,
  error,
  onConfirm,
  children,
  ...sheetProps
}: ConfirmSheetProps): React.JSX.Element {
  const {t} = useTranslation();
  return (
    <Sheet isLocked={isLoading} {...sheetProps}>
      {message !== undefined && <Text color={colors.label}>{message}</Text>}
      {children}
      <ErrorBanner error={error} />
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        isLoading={isLoading}
        onPress={onConfirm}
      />
      <Button
        label={cancelLabel ?? t('common.notNow')}
        variant="secondary"
        isDisabled={isLoading}
        onPress={sheetProps.onClose}
      />
    </Sheet>
  );
}
