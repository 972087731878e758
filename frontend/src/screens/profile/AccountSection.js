import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import ListRow from '../../components/lists/ListRow';
import RowGroup from '../../components/lists/RowGroup';
import DeleteAccountDialog from '../../components/profile/DeleteAccountDialog';
import ConfirmDialog from '../../components/ui/ConfirmDialog';
import { useSession } from '../../context/SessionProvider';
import { useSnackbar } from '../../context/SnackbarProvider';
import { useDeleteAccount } from '../../hooks/profile';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useUnsentChangeCount } from '../../hooks/useUnsentChangeCount';

export default function AccountSection({ style }) {
  const { t } = useTranslation();
  const { signOut } = useSession();
  const { showMessage } = useSnackbar();
  const isOnline = useIsOnline();
  const unsentChangeCount = useUnsentChangeCount();
  const deletion = useDeleteAccount({
    onSuccess: () => showMessage(t('profile.deleteAccount.done')),
  });
  const [isSignOutDialogVisible, setIsSignOutDialogVisible] = useState(false);
  const [isDeleteDialogVisible, setIsDeleteDialogVisible] = useState(false);

  function handleSignOutPress() {
    if (unsentChangeCount > 0) setIsSignOutDialogVisible(true);
    else signOut();
  }

  function handleDeletePress() {
    deletion.reset();
    setIsDeleteDialogVisible(true);
  }

  return (
    <>
      <RowGroup style={style}>
        <ListRow
          icon="log-out-outline"
          tone="neutral"
          title={t('profile.signOut.action')}
          hasChevron={false}
          onPress={handleSignOutPress}
        />
        <ListRow
          destructive
          icon="trash-outline"
          title={t('profile.deleteAccount.action')}
          hasChevron={false}
          onPress={handleDeletePress}
        />
      </RowGroup>
      <ConfirmDialog
        destructive={unsentChangeCount > 0}
        visible={isSignOutDialogVisible}
        icon="cloud-upload-outline"
        title={t('profile.signOut.title')}
        message={t('profile.signOut.message', { count: unsentChangeCount })}
        confirmLabel={t('profile.signOut.action')}
        onConfirm={signOut}
        onDismiss={() => setIsSignOutDialogVisible(false)}
      />
      <DeleteAccountDialog
        visible={isDeleteDialogVisible}
        isOnline={isOnline}
        isDeleting={deletion.isPending}
        error={deletion.error}
        onDelete={deletion.mutate}
        onDismiss={() => setIsDeleteDialogVisible(false)}
      />
    </>
  );
}
