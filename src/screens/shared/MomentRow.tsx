import { memo } from 'react';

import type { Moment } from '../../protocol/moment';
import { formatDuration } from '../../ui/format';
import { ListRow } from '../../ui/ListRow';
import { MOMENT_APPEARANCES } from './momentAppearance';
import { useTimeOfDayFormat } from './useTimeOfDayFormat';

export const MomentRow = memo(function MomentRow({ moment }: { moment: Moment }) {
  const formatTime = useTimeOfDayFormat();
  const { icon, durationPrefix } = MOMENT_APPEARANCES[moment.type];
  return (
    <ListRow
      icon={icon}
      iconColor={moment.type === 'cry' ? 'statusFault' : 'textSecondary'}
      title={moment.text}
      subtitle={
        moment.durationSec >= 1 ? `${durationPrefix} ${formatDuration(moment.durationSec)}` : undefined
      }
      value={formatTime(moment.at)}
    />
  );
});
