import { type ReactElement, useCallback, useState } from 'react';
import { Keyboard } from 'react-native';

import { CancelWalkButton } from './CancelWalkButton';
import { DestinationMap } from './DestinationMap';
import { DestinationSuggestions } from './DestinationSuggestions';
import { PlaceResults } from './PlaceResults';
import { StartWalkFooter } from './StartWalkFooter';
import { Announcement, ScreenLayout, SearchField } from '../../components/common';
import { useUserServices } from '../../hooks/useServices';
import { useDraftDestination } from '../../hooks/useWalk';
import type { MapPoint } from '../../types/generated';
import type { Coordinates } from '../../types/geo';
import type { WalkDetails } from '../../types/walk';
import { formatFriendName } from '../../utils/recipients';
import { AppHeader } from '../shared/AppHeader';
import { FriendLocationNotice } from '../shared/FriendLocationNotice';

const MAX_QUERY_LENGTH = 200;

export function WalkDestinationScreen({ walk, friend }: WalkDetails): ReactElement {
  const { draft } = useUserServices().walk;
  const destination = useDraftDestination();
  const [query, setQuery] = useState('');
  const acceptance = `${formatFriendName(friend)} accepted`;

  const selectPoint = useCallback(
    ({ id, name, lat, lng }: MapPoint) => {
      draft.setState({ destination: { label: name, lat, lng, pointId: id } });
      setQuery('');
      Keyboard.dismiss();
    },
    [draft],
  );
  const dropPin = useCallback(
    ({ lat, lng }: Coordinates) =>
      draft.setState({ destination: { label: 'Dropped pin', lat, lng, pointId: null } }),
    [draft],
  );

  return (
    <ScreenLayout
      header={<AppHeader title="Where to?" subtitle={acceptance} />}
      footer={query.trim() === '' && <StartWalkFooter walkId={walk.id} destination={destination} />}
    >
      <Announcement message={acceptance} />
      <FriendLocationNotice />
      <SearchField
        label="Search for a place"
        maxLength={MAX_QUERY_LENGTH}
        value={query}
        onChangeText={setQuery}
      />
      {query.trim() === '' ? (
        <>
          <DestinationSuggestions selectedPointId={destination?.pointId} onSelect={selectPoint} />
          <DestinationMap
            destination={destination}
            onPointPress={selectPoint}
            onMapPress={dropPin}
          />
          <CancelWalkButton walkId={walk.id} />
        </>
      ) : (
        <PlaceResults query={query.trim()} onSelect={selectPoint} />
      )}
    </ScreenLayout>
  );
}
