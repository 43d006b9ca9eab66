import type { ReactElement } from 'react';

import { FeatureGrid } from '../../components/home/FeatureGrid';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useUnreadChatCount } from '../../hooks/useChat';
import { useTipAttentionCount } from '../../hooks/useTips';

export function HomeFeatures(): ReactElement {
  const { navigate } = useAppNavigation();
  const chatBadge = { count: useUnreadChatCount(), description: 'unread' };
  const tipBadge = { count: useTipAttentionCount(), description: 'to check' };
  return (
    <FeatureGrid
      prominentFeatures={[
        { label: 'Friend Walk', icon: 'directions-walk', onPress: () => navigate('FriendWalk') },
        {
          label: 'Report Tip',
          icon: 'flag',
          badge: tipBadge,
          onPress: () => navigate('ReportTip'),
        },
        { label: 'Chat', icon: 'chat', badge: chatBadge, onPress: () => navigate('Chat') },
      ]}
      otherFeatures={[
        { label: 'Contacts', icon: 'call', onPress: () => navigate('Contacts') },
        {
          label: 'Share Location',
          icon: 'share-location',
          onPress: () => navigate('ShareLocation'),
        },
        { label: 'Map', icon: 'map', onPress: () => navigate('Tabs', { screen: 'Map' }) },
        { label: 'Plans', icon: 'menu-book', onPress: () => navigate('Plans') },
        { label: 'Resources', icon: 'library-books', onPress: () => navigate('Resources') },
        { label: 'Toolbox', icon: 'home-repair-service', onPress: () => navigate('Toolbox') },
        {
          label: 'History',
          icon: 'history',
          onPress: () => navigate('Tabs', { screen: 'Alerts' }),
        },
        { label: 'Safety Timer', icon: 'timer', onPress: () => navigate('SafetyTimer') },
      ]}
    />
  );
}
