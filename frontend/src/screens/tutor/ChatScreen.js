import { useState } from 'react';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import StackScreen from '../../components/ui/StackScreen';
import { createThemedStyles } from '../../styles';
import ConversationView from './ConversationView';
import NewConversationView from './NewConversationView';

/** Params: `{conversationId}`, or `{courseId?, context?}` for a new conversation. */
export default function ChatScreen({ navigation, route }) {
  const insets = useSafeAreaInsets();
  const styles = useStyles();
  const [isDeleted, setIsDeleted] = useState(false);
  const { conversationId, ...newConversationParams } = route.params ?? {};

  function handleDeleted() {
    setIsDeleted(true);
    navigation.goBack();
  }

  // The screen stays mounted during its exit animation, and must not refetch what was deleted.
  if (isDeleted) return <StackScreen />;

  return (
    // The negative offset lets the keyboard cover the composer's home indicator padding.
    <KeyboardAvoidingView
      behavior="padding"
      keyboardVerticalOffset={-insets.bottom}
      style={styles.screen}
    >
      {conversationId ? (
        <ConversationView
          key={conversationId}
          conversationId={conversationId}
          onDeleted={handleDeleted}
        />
      ) : (
        <NewConversationView {...newConversationParams} />
      )}
    </KeyboardAvoidingView>
  );
}

const useStyles = createThemedStyles((theme) => ({
  screen: { flex: 1, backgroundColor: theme.colors.surface },
}));
