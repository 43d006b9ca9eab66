import { type ReactElement, useDeferredValue, useMemo, useState } from 'react';

import { SearchField, StateMessage } from '../../components/common';
import { PlanCard } from '../../components/plans/PlanCard';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import type { PlanDocument } from '../../types/generated';
import { indexPlans, searchPlans } from '../../utils/planSearch';

export function PlanSearchList({ plans }: { plans: PlanDocument[] }): ReactElement {
  const navigation = useAppNavigation();
  const [query, setQuery] = useState('');
  const deferredQuery = useDeferredValue(query);
  const index = useMemo(() => indexPlans(plans), [plans]);
  const results = useMemo(() => searchPlans(index, deferredQuery), [index, deferredQuery]);
  return (
    <>
      <SearchField label="Search plans" value={query} onChangeText={setQuery} />
      {results.map(({ plan, snippet }) => (
        <PlanCard
          key={plan.id}
          plan={plan}
          snippet={snippet}
          onPress={() => navigation.navigate('PlanDetail', { planId: plan.id })}
        />
      ))}
      {results.length === 0 && (
        <StateMessage
          icon="search-off"
          title="No matching plans"
          message="Check the spelling, or try fewer words."
          action={{ label: 'Show all plans', onPress: () => setQuery('') }}
        />
      )}
    </>
  );
}
