import { lightColors as colors } from '../theme/colors';

/** iOS takes this margin from the print call, and every other engine from `@page`. */
export const PAGE_MARGIN_PT = 34;

/**
 * No paper size is set: the layout fits both A4 and Letter. The condition excludes iOS, where a
 * WebKit that supports `@page` could add its margin to that of the print call.
 */
export const PAGE_STYLES = `
@supports not (-webkit-touch-callout: none) {
  @page {
    margin: ${PAGE_MARGIN_PT}pt;
    @bottom-right { content: counter(page) ' / ' counter(pages); font: 9px sans-serif; }
  }
}
body { margin: 0; }
`;

/**
 * Colour only repeats what shape, weight or a label already says. WebKit ignores `column-count` in
 * print, so page 1, which must not grow, uses grids.
 */
export const REPORT_STYLES = `
.report {
  color: ${colors.text};
  font: 12px/16px 'Inter Variable', system-ui, -apple-system, Roboto, sans-serif;
  font-variant-numeric: tabular-nums;
  -webkit-text-size-adjust: 100%;
  -webkit-print-color-adjust: exact;
  print-color-adjust: exact;
}
.report * { box-sizing: border-box; }
.sheet + .sheet { break-before: page; page-break-before: always; }
h1, h2, h3, p, ul, dl, dd { margin: 0; padding: 0; }
ul { list-style: none; }
b { font-weight: 600; }
.note, small { color: ${colors.secondary}; font-size: 11px; font-weight: 400; }

header { display: flex; justify-content: space-between; gap: 24px; margin-bottom: 10px; }
h1 { font-size: 22px; line-height: 26px; overflow-wrap: anywhere; }
h1.long { font-size: 15px; line-height: 18px; }
.source { flex: none; text-align: right; }
.source p:first-child { color: ${colors.brand}; font-size: 14px; font-weight: 700; line-height: 26px; }
.source svg { height: 18px; margin-right: 5px; vertical-align: -3px; fill: currentColor; }
h2 {
  display: flex; justify-content: space-between; align-items: baseline; gap: 12px;
  margin: 11px 0 4px; padding-bottom: 3px; border-bottom: 1px solid ${colors.text};
  font-size: 13px; white-space: nowrap; break-after: avoid;
}
h2 small { white-space: normal; text-align: right; }
footer { margin-top: 8px; }

.figures { display: flex; gap: 8px; margin: 0 1px 4px; }
.figures div { flex: 1; padding: 7px 10px; border: 1px solid ${colors.outline}; border-radius: 10px; }
.figures strong { font-size: 24px; line-height: 30px; }
.halves { display: flex; gap: 24px; }
.halves > div { flex: 1; min-width: 0; }

.pairs { display: grid; column-gap: 18px; font-size: 11px; line-height: 15px; }
.pairs li {
  display: flex; justify-content: space-between; gap: 6px; padding: 1px 0;
  border-bottom: 1px solid ${colors.divider}; white-space: nowrap; break-inside: avoid;
}
.two-columns { grid-template-columns: repeat(2, 1fr); }
.three-columns { grid-template-columns: repeat(3, 1fr); }
.four-columns { grid-template-columns: repeat(4, 1fr); }
.rates { display: grid; grid-template-columns: repeat(12, 1fr); row-gap: 3px; }
.rates li { padding-left: 6px; border-left: 1px solid ${colors.outline}; }
.rates span { display: block; color: ${colors.secondary}; font-size: 11px; white-space: nowrap; }

table { width: 100%; border-collapse: collapse; }
tr { break-inside: avoid; }
th, td { padding: 2px 0 2px 8px; text-align: right; font-weight: 400; white-space: nowrap; }
th:first-child { padding-left: 0; text-align: left; }
.bands th, .bands td { padding-block: 3px; }
.bands td:nth-child(2) { width: 100%; }
.share { display: block; width: 100%; height: 10px; border-left: 1px solid ${colors.text}; }
.veryLow, .low { fill: ${colors.danger}; }
.share .inRange { fill: ${colors.inRange}; }
.share .high, .veryHigh { fill: ${colors.warningMark}; }
.numbers { margin-top: 4px; }
.numbers thead th { font-size: 11px; font-weight: 600; }
.numbers tr { border-bottom: 1px solid ${colors.divider}; }

.chart { display: block; width: 100%; }
.chart text { fill: ${colors.secondary}; font-size: 10.5px; }
.legend span { margin-left: 10px; }
.legend svg { width: 9px; margin-right: 4px; }
.band { fill: ${colors.inRangeTint}; }
.grid { stroke: ${colors.outline}; stroke-opacity: 0.45; stroke-width: 0.6; }
.in-range { fill: ${colors.inRange}; }
circle.high { fill: ${colors.card}; stroke: ${colors.warning}; }
.bolus { fill: ${colors.insulin}; }
.basal { fill: ${colors.basalMark}; }
.quartiles { fill: none; stroke: ${colors.text}; }
.median { stroke: ${colors.text}; stroke-width: 2.5; }

.logbook { column-count: 2; column-gap: 24px; font-size: 11px; line-height: 15px; }
.logbook h3 {
  margin-bottom: 2px; padding-top: 7px; border-bottom: 1px solid ${colors.outline};
  font-size: 12px; break-after: avoid; break-inside: avoid;
}
.logbook li { display: flex; gap: 8px; break-inside: avoid; overflow-wrap: anywhere; }
.logbook time { flex: none; width: 54px; color: ${colors.secondary}; text-align: right; }
.logbook .danger { background: ${colors.dangerTint}; }
.logbook .danger span:first-child { font-weight: 700; }
`;
