import { useQuery } from '@tanstack/react-query';

import type { RecordLocator, UploadProblem } from '../../lib/records/recordSource';
import type { LogbookRecord } from '../../lib/report/logbook';
import { describeRecord } from '../../lib/report/recordText';
import { isManualEntry } from '../../lib/services/manualEntries';
import { Banner } from '../ui/Banner';
import { Card } from '../ui/Card';
import { FieldMessage } from '../ui/FieldMessage';
import { LabelledValue } from '../ui/Figures';
import { Screen } from '../ui/Screen';
import { MessageCard, QueryContent } from '../ui/States';
import { ManualEntryActions } from './ManualEntryActions';
import { describeReadFailure, type RecordView } from './RecordViewProvider';
import { UPLOAD_PROBLEM_LABELS, useUploadProblems } from './useUploadProblems';

interface RecordDetailsScreenProps {
  view: RecordView;
  locator: RecordLocator;
}

const UPLOAD_PROBLEM_MESSAGES: Record<UploadProblem['status'], string> = {
  pending: 'It is saved on this phone, and uploads by itself when there is a connection.',
  failed:
    'The server refused this record. It stays on this phone and counts in your totals, but your guardians and the portal don’t have it.',
};

export function RecordDetailsScreen({ view, locator }: RecordDetailsScreenProps) {
  const { source, settings, isOwner } = view;
  const query = useQuery({
    queryKey: [...source.queryKey, 'record', locator],
    queryFn: ({ signal }) => source.readRecord(locator, signal),
  });
  const record = query.data;
  const footer = isOwner && record && isManualEntry(record) && (
    <ManualEntryActions entry={record} title={describeRecord(record, settings).title} />
  );

  return (
    <Screen title="Details" footer={footer}>
      <QueryContent
        query={query}
        errorTitle="Couldn’t load this record"
        errorMessage={describeReadFailure(view)}
      >
        {(data) =>
          data ? (
            <RecordDetails view={view} record={data} />
          ) : (
            <MessageCard
              icon="document-outline"
              tone="exercise"
              title="This record is no longer here"
              message="It was deleted or moved to another time. Go back for the current history."
            />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function RecordDetails({ view, record }: { view: RecordView; record: LogbookRecord }) {
  const { title, detail, icon, tone, listFields } = describeRecord(record, view.settings);
  const uploadProblems = useUploadProblems(view.source);
  const problem = uploadProblems?.[record.payload.id];
  return (
    <>
      <MessageCard icon={icon} tone={tone} title={title} message={detail} />
      <Card>
        {listFields().map((field) => (
          <LabelledValue key={field.label} {...field} />
        ))}
        {view.isOwner && uploadProblems && !problem && (
          <LabelledValue label="Sync" value="Up to date" />
        )}
      </Card>
      {problem && (
        <Banner
          tone={problem.status === 'failed' ? 'warning' : 'exercise'}
          icon={problem.status === 'failed' ? 'cloud-offline' : 'cloud-upload'}
          title={UPLOAD_PROBLEM_LABELS[problem.status]}
          message={UPLOAD_PROBLEM_MESSAGES[problem.status]}
        />
      )}
      {view.isOwner && !isManualEntry(record) && (
        <FieldMessage hint="Only entries that you typed can be edited or deleted." isCentered />
      )}
    </>
  );
}
