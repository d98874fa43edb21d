import type { Headline } from '@keelson/core/api/market';
import { formatInstant } from '@keelson/core/formatting/dates';
import { DAY_MS } from '@keelson/core/math/timeUnits';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/Icon';
import { ListRow } from '@/components/ListRow';
import { openWebPage } from '@/navigation/openWebPage';

type HeadlineListProps = { headlines: readonly Headline[] };

const RECENT_PERIOD_MS = 30 * DAY_MS;

export function HeadlineList({ headlines }: HeadlineListProps): ReactElement {
  return (
    <View>
      {headlines.map(({ id, title, publisher, published_at, url }, index) => (
        <ListRow
          key={id}
          title={title}
          subtitle={`${publisher} · ${formatPublicationTime(published_at)}`}
          maxLineCount={3}
          valueDetail={url === null ? undefined : <Icon name="externalLink" size={16} />}
          hasDivider={index > 0}
          onPress={url === null ? undefined : () => openWebPage(url)}
        />
      ))}
    </View>
  );
}

function formatPublicationTime(publishedAt: string): string {
  const isRecent = Date.now() - Date.parse(publishedAt) < RECENT_PERIOD_MS;
  return formatInstant(publishedAt, isRecent ? 'monthDayTime' : 'monthDayYear');
}
