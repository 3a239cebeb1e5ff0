import { downloadOutline, printOutline } from 'ionicons/icons';
import { useLayoutEffect, useRef } from 'react';

import { buildCareReportBody } from '../../../lib/report/careReport';
import { buildLogbookCsv } from '../../../lib/report/csv';
import { buildExportFileName } from '../../../lib/report/reportInput';
import { REPORT_STYLES } from '../../../lib/report/reportStyles';
import { lightColors } from '../../../lib/theme/colors';
import { useWearer } from '../data/useWearer';
import { EmptyPeriod, PeriodPage } from '../shell/PeriodPage';
import type { RangeContentProps } from '../shell/RangePage';
import { Icon } from '../ui/Icon';
import { createStyleSheet } from '../ui/theme';

/** On screen, each part of the report is a sheet of paper, in both themes. */
const PREVIEW_STYLES = `@media screen {
  .sheet {
    width: 794px; margin: 0 auto var(--space-md); padding: 44px; background: ${lightColors.card};
    border: 1px solid var(--divider); border-radius: 6px;
  }
  @container (width < 794px) { .sheet { zoom: 0.75; } }
  @container (width < 596px) { .sheet { zoom: 0.55; } }
  @container (width < 437px) { .sheet { zoom: 0.42; } }
}`;
const styleSheet = createStyleSheet(REPORT_STYLES + PREVIEW_STYLES);

function downloadCsv(fileName: string, csvText: string) {
  const link = document.createElement('a');
  link.download = fileName;
  link.href = URL.createObjectURL(new Blob([csvText], { type: 'text/csv;charset=utf-8' }));
  link.click();
  URL.revokeObjectURL(link.href);
}

/** A shadow root keeps the report's styles and the portal's apart, without a frame. */
function ReportPreview({ records, analysis: { period }, loadedAtMs }: RangeContentProps) {
  const { displayName: wearerName, lastSyncAt, settings } = useWearer();
  const { unit } = settings;
  const hostRef = useRef<HTMLDivElement>(null);

  useLayoutEffect(() => {
    const host = hostRef.current;
    if (!host) return;
    const root = host.shadowRoot ?? host.attachShadow({ mode: 'open' });
    root.adoptedStyleSheets = [styleSheet];
    const input = { wearerName, records, period, unit, nowMs: loadedAtMs, lastSyncAt };
    root.innerHTML = buildCareReportBody(input);
  }, [wearerName, records, period, unit, loadedAtMs, lastSyncAt]);

  return (
    <div
      ref={hostRef}
      className="report-preview"
      role="region"
      aria-label="Care report"
      tabIndex={0}
    />
  );
}

function Report(props: RangeContentProps) {
  const { unit } = useWearer().settings;
  const { records, analysis } = props;
  const { period, timeZone } = analysis;
  if (!analysis.summary.hasData) return <EmptyPeriod />;

  const handleDownload = () =>
    downloadCsv(
      buildExportFileName(period, timeZone, 'csv'),
      buildLogbookCsv({ records, period, unit }),
    );
  return (
    <>
      <div className="card report-actions">
        <div>
          <h2>For your care team</h2>
          <p className="caption">Page 1 is enough for a short visit. The CSV has every entry.</p>
        </div>
        <div className="controls">
          <button className="button" onClick={handleDownload}>
            <Icon source={downloadOutline} />
            Download CSV
          </button>
          <button className="button primary" onClick={() => window.print()}>
            <Icon source={printOutline} />
            Print or save PDF
          </button>
        </div>
      </div>
      <ReportPreview {...props} />
    </>
  );
}

export function ReportPage() {
  return <PeriodPage title="Report" hasExportLink={false} Content={Report} />;
}
