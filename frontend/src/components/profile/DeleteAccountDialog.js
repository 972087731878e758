import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../utils/errorMessages';
import TextField from '../forms/TextField';
import ConfirmDialog from '../ui/ConfirmDialog';
import Notice from '../ui/Notice';

const CONFIRMATION_WORD = 'DELETE';

export default function DeleteAccountDialog({
  visible,
  isOnline,
  isDeleting,
  error,
  onDelete,
  onDismiss,
}) {
  const { t } = useTranslation();
  const { control, formState, handleSubmit, reset, trigger } = useForm({
    defaultValues: { confirmation: '' },
  });
  const handleConfirm = handleSubmit(() => onDelete());

  function validateConfirmation(text) {
    return (
      text.trim() === CONFIRMATION_WORD ||
      t('profile.deleteAccount.mismatch', { word: CONFIRMATION_WORD })
    );
  }

  function handleDismiss() {
    reset();
    onDismiss();
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      icon="trash-outline"
      title={t('profile.deleteAccount.title')}
      message={t('profile.deleteAccount.message')}
      confirmLabel={t('common.delete')}
      isConfirmDisabled={!formState.isValid || !isOnline}
      isConfirming={isDeleting}
      onConfirm={handleConfirm}
      onDismiss={handleDismiss}
    >
      <TextField
        control={control}
        name="confirmation"
        rules={{ validate: validateConfirmation }}
        label={t('profile.deleteAccount.confirmationLabel', { word: CONFIRMATION_WORD })}
        tone="error"
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        keyboardType="ascii-capable"
        returnKeyType="done"
        editable={!isDeleting}
        onSubmitEditing={() => trigger()}
      />
      {!isOnline && <Notice tone="warning">{t('errors.offline')}</Notice>}
      {isOnline && error && (
        <Notice role="alert" tone="error">
          {getErrorMessage(error)}
        </Notice>
      )}
    </ConfirmDialog>
  );
}
