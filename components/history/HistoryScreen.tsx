import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LOGBOOK_FILTERS, type LogbookFilter } from '../../lib/report/logbook';
import type { PeriodSelection } from '../../lib/stats/period';
import { spacing } from '../../lib/theme/metrics';
import { WearerSelector } from '../guardian/WearerSelector';
import { Chips } from '../ui/Chips';
import { Screen } from '../ui/Screen';
import { HistoryList } from './HistoryList';
import { PeriodButton } from './PeriodButton';
import type { RecordView } from './RecordViewProvider';

export function HistoryScreen({ view }: { view: RecordView }) {
  const [selection, setSelection] = useState<PeriodSelection>({ kind: 'lastDays', dayCount: 7 });
  const [filter, setFilter] = useState<LogbookFilter>('all');
  const periodButton = (
    <PeriodButton selection={selection} timeZone={view.settings.timeZone} onSelect={setSelection} />
  );

  return (
    <Screen title="History" isTab isScrollable={false} headerAction={periodButton}>
      <View style={styles.controls}>
        {!view.isOwner && <WearerSelector />}
        <Chips
          label="Record type"
          options={LOGBOOK_FILTERS}
          value={filter}
          onChange={setFilter}
          isScrollable
        />
      </View>
      <HistoryList
        view={view}
        selection={selection}
        filter={filter}
        onClearFilter={() => setFilter('all')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  controls: { gap: spacing.sm, paddingHorizontal: spacing.md, paddingVertical: spacing.xs },
});
