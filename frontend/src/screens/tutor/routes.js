import ChatScreen from './ChatScreen';
import ConversationListScreen from './ConversationListScreen';
import DocumentViewerScreen from './DocumentViewerScreen';

export const tabRoute = {
  name: 'Tutor',
  component: ConversationListScreen,
  icon: 'chatbubbles',
  labelKey: 'common.tabs.tutor',
};

export const stackRoutes = [
  { name: 'Chat', component: ChatScreen },
  {
    name: 'DocumentViewer',
    component: DocumentViewerScreen,
    // The dismiss gesture would compete with scrolling and panning the page.
    options: { gestureEnabled: false },
  },
];
