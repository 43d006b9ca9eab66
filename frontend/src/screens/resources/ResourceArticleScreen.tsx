import type { ReactElement } from 'react';

import { AppText, ScreenLayout, StateMessage } from '../../components/common';
import { MarkdownView } from '../../components/markdown/MarkdownView';
import { LinkFailureNotice } from '../../components/resources/LinkFailureNotice';
import { useContent, useSite } from '../../hooks/useContent';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import type { ResourceList } from '../../types/generated';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

export function ResourceArticleScreen({
  route,
  navigation,
}: ScreenProps<'ResourceArticle'>): ReactElement {
  const content = useContent('/resources');
  const site = useSite();
  const { openLink, failedUrl, dismissFailure } = useLinkOpener();

  function renderArticle({ items }: ResourceList): ReactElement {
    const article = items.find(({ id }) => id === route.params.resourceId);
    if (!article?.body) {
      return (
        <StateMessage
          icon="article"
          title="This article was withdrawn"
          message="Your safety team no longer publishes it."
          action={{ label: 'Back to resources', onPress: () => navigation.goBack() }}
        />
      );
    }
    return (
      <>
        <AppText variant="title">{article.title}</AppText>
        <MarkdownView source={article.body} phoneSettings={site} onLinkPress={openLink} />
      </>
    );
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Article" />}
      footer={failedUrl && <LinkFailureNotice url={failedUrl} onDismiss={dismissFailure} />}
      refreshing={content.isRefreshing}
      onRefresh={content.refreshContent}
    >
      <ContentStates content={content} name="resources">
        {renderArticle}
      </ContentStates>
    </ScreenLayout>
  );
}
