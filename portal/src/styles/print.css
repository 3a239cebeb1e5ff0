@media print {
  :root {
    color-scheme: light;
    font-size: 12px;
    print-color-adjust: exact;
  }
  body {
    background: none;
  }
  .shell {
    min-height: 0;
  }
  .shell main {
    gap: var(--space-sm);
    padding: 0 1px;
  }
  .sidebar,
  .skip-link,
  .controls,
  .chips,
  .button,
  .table-disclosure:not([open]),
  .card-disclosure:not([open]) {
    display: none;
  }
  .card {
    padding: var(--space-sm);
    border: 1px solid var(--divider);
    box-shadow: none;
  }
  section.card,
  .entry,
  tr {
    break-inside: avoid;
  }
  th,
  td {
    padding: var(--space-xs);
  }
  .list-header {
    break-after: avoid;
  }
  /* The chart library sizes its canvas for the screen, with inline styles. */
  .card .chart,
  .chart div:first-child,
  .chart canvas {
    position: static !important;
    width: 100% !important;
    height: auto !important;
  }

  /* The report has its own header, and prints alone. */
  .shell main:has(.report-preview) {
    display: block;
  }
  main:has(.report-preview) > :not(.report-preview) {
    display: none;
  }
}
