import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import IconButton from '../../components/ui/IconButton';
import OptionSheet from '../../components/ui/OptionSheet';
import DeleteConversationDialog from './DeleteConversationDialog';

export default function ConversationMenu({ conversation, onDeleted }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [isDialogVisible, setIsDialogVisible] = useState(false);

  function handleSelect(action) {
    if (action === 'delete') setIsDialogVisible(true);
    else navigation.replaceParams({ courseId: conversation.courseId });
  }

  return (
    <>
      <IconButton
        icon="ellipsis-horizontal"
        label={t('tutor.options')}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        title={conversation.title}
        options={[
          { value: 'new', label: t('tutor.newConversation'), icon: 'add' },
          {
            value: 'delete',
            label: t('tutor.delete.action'),
            icon: 'trash-outline',
            destructive: true,
          },
        ]}
        onSelect={handleSelect}
        onDismiss={() => setIsMenuVisible(false)}
      />
      <DeleteConversationDialog
        visible={isDialogVisible}
        conversation={conversation}
        onDeleted={onDeleted}
        onDismiss={() => setIsDialogVisible(false)}
      />
    </>
  );
}
