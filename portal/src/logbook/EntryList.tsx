import {
  eyedrop,
  pause,
  play,
  repeat,
  restaurant,
  timer,
  walk,
  warning,
  water,
} from 'ionicons/icons';

import type { LogbookEntry } from '../../../lib/report/logbook';
import type { RecordIcon } from '../../../lib/report/recordDescription';
import { describeRecord } from '../../../lib/report/recordText';
import { formatTime } from '../../../lib/units/dateFormat';
import { toIsoTime } from '../../../lib/units/time';
import { useWearer } from '../data/useWearer';
import { Disclosure } from '../ui/Disclosure';
import { FieldList } from '../ui/FieldList';
import { Icon } from '../ui/Icon';

interface EntryListProps {
  entries: readonly LogbookEntry[];
}

const ICONS: Record<RecordIcon, string> = {
  eyedrop,
  pause,
  play,
  repeat,
  restaurant,
  timer,
  walk,
  warning,
  water,
};

export function EntryList({ entries }: EntryListProps) {
  const { settings } = useWearer();
  return (
    <ul className="card entry-list">
      {entries.map((entry) => {
        const { title, detail, icon, tone, listFields } = describeRecord(entry, settings);
        const summary = (
          <>
            <time dateTime={toIsoTime(entry.timeMs)}>
              {formatTime(entry.timeMs, settings.timeZone)}
            </time>
            <span className="tile" data-tone={tone}>
              <Icon source={ICONS[icon]} />
            </span>
            <span className="entry-text">
              <strong>{title}</strong> <span className="secondary">{detail}</span>
            </span>
          </>
        );
        return (
          <li key={entry.table + entry.payload.id}>
            <Disclosure
              className="entry"
              summary={summary}
              renderContent={() => <FieldList fields={listFields()} />}
            />
          </li>
        );
      })}
    </ul>
  );
}
