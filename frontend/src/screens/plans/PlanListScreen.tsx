import type { ReactElement } from 'react';

import { PlanSearchList } from './PlanSearchList';
import { ScreenLayout, StateMessage } from '../../components/common';
import { usePlans } from '../../hooks/usePlans';
import { AppHeader } from '../shared/AppHeader';
import { ContentStates } from '../shared/ContentStates';

export function PlanListScreen(): ReactElement {
  const content = usePlans();
  return (
    <ScreenLayout
      header={<AppHeader title="Plans" />}
      refreshing={content.isRefreshing}
      onRefresh={content.refreshContent}
    >
      <ContentStates content={content} name="plans">
        {(plans) =>
          plans.length > 0 ? (
            <PlanSearchList plans={plans} />
          ) : (
            <StateMessage
              icon="menu-book"
              title="No plans yet"
              message="Your safety team hasn’t published any. In an emergency, call site security."
            />
          )
        }
      </ContentStates>
    </ScreenLayout>
  );
}
