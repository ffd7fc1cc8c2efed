import { Tabs } from 'expo-router/js-tabs';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import LayoutGridIcon from 'lucide-react-native/icons/layout-grid';
import MessageCircleIcon from 'lucide-react-native/icons/message-circle';
import NewspaperIcon from 'lucide-react-native/icons/newspaper';
import UsersIcon from 'lucide-react-native/icons/users';
import { useTranslation } from 'react-i18next';

import { PillTabBar, TAB_BAR_OVERLAY_HEIGHT } from '../../../src/components/navigation/PillTabBar';
import { BottomOverlayContext } from '../../../src/components/ui/Screen';
import { useUnreadMessageCount } from '../../../src/features/chat/api';

const TAB_ICONS = {
  news: NewspaperIcon,
  directory: UsersIcon,
  facilities: LandmarkIcon,
  chat: MessageCircleIcon,
  more: LayoutGridIcon,
};

export default function TabLayout() {
  const { t } = useTranslation();
  const badgeCounts = { chat: useUnreadMessageCount() };
  return (
    <BottomOverlayContext value={TAB_BAR_OVERLAY_HEIGHT}>
      <Tabs
        screenOptions={{ headerShown: false }}
        tabBar={(tabBarProps) => <PillTabBar {...tabBarProps} />}
      >
        {Object.entries(TAB_ICONS).map(([name, tabBarIcon]) => (
          <Tabs.Screen
            key={name}
            name={name}
            options={{ title: t(`tabs.${name}`), tabBarIcon, tabBarBadge: badgeCounts[name] }}
          />
        ))}
      </Tabs>
    </BottomOverlayContext>
  );
}
