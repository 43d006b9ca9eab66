import type { ReactElement, ReactNode } from 'react';

import { NoticeBanner, SkeletonList, StateMessage } from '../../components/common';
import { useIsOnline } from '../../hooks/useConnectivity';
import type { ContentResult } from '../../hooks/useContent';

interface ContentStatesProps<Body> {
  content: ContentResult<Body>;
  /** The content in the user's words, such as "contacts". */
  name: string;
  children: (body: Body) => ReactNode;
}

/** Renders published content, or its loading, offline, error or signed-out state. */
export function ContentStates<Body>({
  content,
  name,
  children,
}: ContentStatesProps<Body>): ReactElement {
  const { body, isLoading, hasFailed, hasWriteFailed, refreshContent } = content;
  const isOnline = useIsOnline();

  if (body !== undefined) {
    return (
      <>
        {hasWriteFailed && (
          <NoticeBanner
            tone="warning"
            icon="sd-card-alert"
            message={`Couldn’t save the latest ${name} for use offline. Free up some space on this phone.`}
          />
        )}
        {hasFailed && !hasWriteFailed && (
          <NoticeBanner
            tone="neutral"
            icon="cloud-off"
            message="Couldn’t check for updates. This is the copy saved on this phone."
          />
        )}
        {children(body)}
      </>
    );
  }
  if (!refreshContent) {
    return (
      <StateMessage
        icon="cloud-download"
        title="Nothing saved yet"
        message={`Sign in once to save the ${name} on this phone.`}
      />
    );
  }
  if (isLoading || !hasFailed) return <SkeletonList label={`Loading ${name}`} />;
  return (
    <StateMessage
      kind={isOnline ? 'error' : 'offline'}
      title={isOnline ? `Couldn’t load the ${name}` : 'No connection'}
      message={
        isOnline
          ? 'Something went wrong. Try again in a moment.'
          : `Connect once to save the ${name} on this phone.`
      }
      action={{ label: 'Try again', onPress: refreshContent }}
    />
  );
}
