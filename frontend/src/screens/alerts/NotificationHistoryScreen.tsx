import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { EmptyHistory } from './EmptyHistory';
import { NotificationRow } from '../../components/alerts/NotificationRow';
import { NoticeBanner, ScreenLayout } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import {
  useAlertOpener,
  useAlertTime,
  useInboxEntries,
  useInboxSync,
} from '../../hooks/useNotifications';
import { spacing } from '../../theme';
import { AppHeader } from '../shared/AppHeader';

export function NotificationHistoryScreen(): ReactElement {
  const entries = useInboxEntries();
  const { hasFailed, isRefreshing, refreshInbox } = useInboxSync();
  const isOnline = useIsOnline();
  const now = useAlertTime();
  const openAlert = useAlertOpener();
  const header = <AppHeader title="Alerts" isRootScreen />;

  if (entries.length === 0) {
    return (
      <ScreenLayout isTabScreen header={header} refreshing={isRefreshing} onRefresh={refreshInbox}>
        <EmptyHistory />
      </ScreenLayout>
    );
  }

  const staleNotice = (
    <NoticeBanner
      icon="cloud-off"
      title={isOnline ? 'Couldn’t check for alerts.' : 'No connection.'}
      message="This list may be out of date."
      action={{ label: 'Try again', onPress: refreshInbox }}
      style={styles.notice}
    />
  );

  return (
    <ScreenLayout isTabScreen header={header} scrollable={false} contentStyle={styles.body}>
      <FlashList
        data={entries}
        keyExtractor={({ notification }) => notification.id}
        renderItem={({ item }) => (
          <NotificationRow
            notification={item.notification}
            isRead={item.isRead}
            now={now}
            onPress={openAlert}
          />
        )}
        ListHeaderComponent={hasFailed || !isOnline ? staleNotice : null}
        // By default a new first row is inserted above the viewport, where it is not seen.
        maintainVisibleContentPosition={{ disabled: true }}
        refreshing={isRefreshing}
        onRefresh={refreshInbox}
        contentContainerStyle={styles.list}
      />
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  body: { paddingHorizontal: 0 },
  list: { paddingHorizontal: spacing.page },
  notice: { marginBottom: spacing.md },
});
