import { useTranslation } from 'react-i18next';

import ConfirmDialog from '../../components/ui/ConfirmDialog';
import { useDeleteConversation } from '../../hooks/chat';

export default function DeleteConversationDialog({ visible, conversation, onDeleted, onDismiss }) {
  const { t } = useTranslation();
  const deleteConversation = useDeleteConversation();

  function handleConfirm() {
    deleteConversation(conversation.id);
    onDeleted();
  }

  return (
    <ConfirmDialog
      destructive
      visible={visible}
      icon="trash-outline"
      title={t('tutor.delete.title')}
      message={t('tutor.delete.message', { title: conversation?.title })}
      confirmLabel={t('common.delete')}
      onConfirm={handleConfirm}
      onDismiss={onDismiss}
    />
  );
}
