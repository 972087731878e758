import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Modal, Portal } from 'react-native-paper';

import { useModalBackground } from '../../context/ModalBackgroundProvider';
import { useVoiceOverAnnouncement } from '../../hooks/useVoiceOverAnnouncement';

/** Paper's Modal as an accessible dialog named `label`. The remaining props go to the Modal. */
export default function AppModal({ visible, label, dialogStyle, children, ...modalProps }) {
  const { t } = useTranslation();
  useModalBackground(visible);
  useVoiceOverAnnouncement(visible ? label : null);

  return (
    <Portal>
      <Modal {...modalProps} visible={visible} overlayAccessibilityLabel={t('common.dismiss')}>
        <View role="dialog" aria-label={label} style={dialogStyle}>
          {children}
        </View>
      </Modal>
    </Portal>
  );
}
