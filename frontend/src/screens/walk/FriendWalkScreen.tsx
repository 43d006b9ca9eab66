import { type ReactElement, useEffect } from 'react';

import { ActiveWalkScreen } from './ActiveWalkScreen';
import { WalkDestinationScreen } from './WalkDestinationScreen';
import { WalkFinishingScreen } from './WalkFinishingScreen';
import { WalkInviteScreen } from './WalkInviteScreen';
import { WalkSummaryScreen } from './WalkSummaryScreen';
import { WalkWaitingScreen } from './WalkWaitingScreen';
import { useLinkSender } from '../../hooks/useLinkSender';
import { useUserServices } from '../../hooks/useServices';
import { useWalkStage } from '../../hooks/useWalk';

/** Renders the screen of the stored walk's stage. */
export function FriendWalkScreen(): ReactElement {
  const walkService = useUserServices().walk;
  const stage = useWalkStage();
  const linkSender = useLinkSender();
  // On unmount rather than on Done, so that the form does not appear while the screen slides out.
  useEffect(() => () => walkService.dismissSummary(), [walkService]);

  if (stage.name === 'idle') return <WalkInviteScreen linkSender={linkSender} />;
  const details = { walk: stage.walk, friend: stage.friend };
  switch (stage.name) {
    case 'waiting':
      return <WalkWaitingScreen {...details} linkSender={linkSender} />;
    case 'destination':
      return <WalkDestinationScreen {...details} />;
    case 'active':
      return <ActiveWalkScreen {...details} />;
    case 'finishing':
      return <WalkFinishingScreen {...details} finish={stage.finish} />;
    case 'closed':
      return <WalkSummaryScreen {...details} outcome={stage.outcome} />;
  }
}
