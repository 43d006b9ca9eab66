import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { spacing } from '../../theme';
import type { Resource } from '../../types/generated';
import { getHostName } from '../../utils/links';
import { Icon, InfoRow, SurfaceCard } from '../common';

interface ResourceCardProps {
  resource: Resource;
  onPress: () => void;
}

const WORDS_PER_MINUTE = 200;

function formatDetail({ kind, url, body }: Resource): string {
  if (kind === 'link') return getHostName(url ?? '');
  const wordCount = (body ?? '').split(/\s+/).length;
  return `Article · ${Math.ceil(wordCount / WORDS_PER_MINUTE)} min read`;
}

export function ResourceCard({ resource, onPress }: ResourceCardProps): ReactElement {
  const isLink = resource.kind === 'link';
  return (
    <SurfaceCard role={isLink ? 'link' : 'button'} onPress={onPress} style={styles.card}>
      <InfoRow
        icon={isLink ? 'language' : 'article'}
        title={resource.title}
        detail={formatDetail(resource)}
        trailing={
          <Icon name={isLink ? 'open-in-new' : 'chevron-right'} size={22} tone="secondary" />
        }
      />
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.md },
});
