import type { ReactElement } from 'react';

import { ScreenLayout, StateMessage } from '../../components/common';
import { MarkdownView } from '../../components/markdown/MarkdownView';
import { PlanHeading } from '../../components/plans/PlanHeading';
import { LinkFailureNotice } from '../../components/resources/LinkFailureNotice';
import { useSite } from '../../hooks/useContent';
import { useLinkOpener } from '../../hooks/useLinkOpener';
import { useIsPlanSaved, usePlan, usePlans, useStoredImages } from '../../hooks/usePlans';
import type { ScreenProps } from '../../types/navigation';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

export function PlanDetailScreen({ route }: ScreenProps<'PlanDetail'>): ReactElement {
  const content = usePlans();
  const plan = usePlan(route.params.planId);
  const images = useStoredImages(plan);
  const isSaved = useIsPlanSaved(plan);
  const site = useSite();
  const { openLink, failedUrl, dismissFailure } = useLinkOpener();
  const { isRefreshing, refreshContent } = content;

  function renderPlan(): ReactElement {
    if (!plan) {
      return (
        <StateMessage
          icon="menu-book"
          title="This plan isn’t on this phone"
          message="It may be new, or your safety team may have withdrawn it."
          action={
            refreshContent && {
              label: 'Check again',
              loading: isRefreshing,
              onPress: refreshContent,
            }
          }
        />
      );
    }
    return (
      <>
        <PlanHeading plan={plan} isSaved={isSaved} />
        <MarkdownView
          source={plan.body}
          images={images}
          phoneSettings={site}
          onLinkPress={openLink}
        />
      </>
    );
  }

  return (
    <ScreenLayout
      header={<AppHeader title="Plan" />}
      footer={failedUrl && <LinkFailureNotice url={failedUrl} onDismiss={dismissFailure} />}
      refreshing={isRefreshing}
      onRefresh={refreshContent}
    >
      <ContentStates content={content} name="plans">
        {renderPlan}
      </ContentStates>
    </ScreenLayout>
  );
}
