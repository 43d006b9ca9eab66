import type { ReactElement, ReactNode } from 'react';

import { ScreenLayout, StateMessage } from '../../components/common';
import { LinkFailureNotice } from '../../components/resources/LinkFailureNotice';
import { ResourceCard } from '../../components/resources/ResourceCard';
import { useContent } from '../../hooks/useContent';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import type { Resource, ResourceList } from '../../types/generated';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

export function ResourceListScreen({ navigation }: ScreenProps<'Resources'>): ReactElement {
  const resources = useContent('/resources');
  const { openLink, failedUrl, dismissFailure } = useLinkOpener();

  function openResource({ id, kind, url }: Resource): void {
    if (kind === 'link' && url) void openLink({ kind: 'web', url });
    else navigation.navigate('ResourceArticle', { resourceId: id });
  }

  function renderResources({ items }: ResourceList): ReactNode {
    if (items.length === 0) {
      return (
        <StateMessage
          icon="library-books"
          title="No resources yet"
          message="Guides and links from your safety team will appear here. Pull down to check again."
        />
      );
    }
    return items.map((resource) => (
      <ResourceCard key={resource.id} resource={resource} onPress={() => openResource(resource)} />
    ));
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Resources" />}
      footer={failedUrl && <LinkFailureNotice url={failedUrl} onDismiss={dismissFailure} />}
      refreshing={resources.isRefreshing}
      onRefresh={resources.refreshContent}
    >
      <ContentStates content={resources} name="resources">
        {renderResources}
      </ContentStates>
    </ScreenLayout>
  );
}
