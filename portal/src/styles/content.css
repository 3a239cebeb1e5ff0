.card-row {
  display: grid;
  grid-template-columns: minmax(0, 1.75fr) minmax(0, 1fr);
  gap: inherit;
}
.card-header {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  gap: 0 var(--space-md);
  margin-bottom: var(--space-sm);
}
.card-placeholder {
  display: grid;
  place-items: center;
  min-height: 12rem;
  color: var(--secondary);
  text-align: center;
}

.key-figures {
  display: grid;
  grid-template-columns: repeat(4, minmax(0, 1fr));
  gap: inherit;
}
.key-figures .value {
  color: var(--secondary);
}
.key-figures strong {
  color: var(--text);
  font-size: 2.25rem;
  font-weight: 700;
  line-height: 1.25;
  letter-spacing: -0.015em;
}
/* The comparison loads later; its line is reserved so that nothing moves. */
.key-figures .change {
  min-height: 1lh;
}
.figure-notes {
  margin-block: calc(-1 * var(--space-xs));
  padding-inline: var(--space-md);
}

.chart {
  overflow: hidden;
}
.chart.small {
  height: 230px;
}
.chart.medium {
  height: 290px;
}
.chart.large {
  height: 550px;
}
.legend {
  display: inline-block;
}
.legend:not(:last-child) {
  margin-right: var(--space-sm);
}
.legend::before {
  content: '';
  display: inline-block;
  width: 11px;
  height: 11px;
  margin-right: var(--space-xs);
  border-radius: 3px;
}
.legend.bolus::before {
  background: var(--insulin);
}
.legend.basal::before {
  background: var(--basalMark);
}
.legend.carbs::before {
  border-radius: 50%;
  background: var(--carbs);
}
.legend.exercise::before {
  background: var(--exercise);
  rotate: 45deg;
  scale: 0.85;
}
.legend.temporary::before {
  background: var(--basalMark);
  opacity: 0.6;
}
.legend.stopped::before {
  background: var(--danger);
  opacity: 0.4;
}

.range-bar {
  display: flex;
  gap: 3px;
}
.range-bar span {
  min-width: 12px;
  height: 12px;
  border-radius: var(--radius-pill);
}
.range-labels {
  display: flex;
  justify-content: space-between;
  padding: var(--space-xs) 0 var(--space-sm);
}
.field-list div {
  display: flex;
  justify-content: space-between;
  gap: var(--space-md);
  padding: var(--space-xs) 0;
  border-top: 1px solid var(--divider);
}
.field-list dt {
  color: var(--secondary);
}
.field-list dd {
  font-weight: 600;
  text-align: right;
  overflow-wrap: anywhere;
}

.badge {
  padding: 4px var(--space-sm);
  border-radius: var(--radius-pill);
  font-size: var(--font-caption);
  font-weight: 600;
}

.banner {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--height-compact);
  padding: 0 var(--space-md);
  border-radius: var(--radius-field);
  font-size: 0.9375rem;
}
.banner p {
  flex: 1;
  padding-block: var(--space-sm);
  color: var(--text);
  overflow-wrap: anywhere;
}
.empty-state {
  display: grid;
  place-content: center;
  justify-items: center;
  gap: var(--space-sm);
  min-height: 26rem;
  text-align: center;
}
.empty-state .tile {
  width: 72px;
  height: 72px;
  border-radius: 50%;
  font-size: 26px;
}
.empty-state p {
  max-width: 30rem;
  text-wrap: balance;
  color: var(--secondary);
  overflow-wrap: anywhere;
}
.spinner {
  width: 36px;
  height: 36px;
  border: 4px solid var(--brandTint);
  border-top-color: var(--brand);
  border-radius: 50%;
}
@media (prefers-reduced-motion: no-preference) {
  .spinner {
    animation: spin 0.9s linear infinite;
  }
}
@keyframes spin {
  to {
    rotate: 1turn;
  }
}

.report-actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: var(--space-sm);
}
.report-actions .controls {
  gap: var(--space-xs);
}
.report-actions .button {
  flex: auto;
}

@media screen {
  .report-preview {
    container-type: inline-size;
    overflow-x: auto;
  }
}
@media screen and (max-width: 1100px) {
  .card-row {
    grid-template-columns: minmax(0, 1fr);
  }
  .key-figures {
    grid-template-columns: repeat(2, minmax(0, 1fr));
  }
}
@media (max-width: 420px) {
  .key-figures .card {
    padding: var(--space-sm);
  }
  .key-figures strong {
    font-size: var(--font-heading);
  }
  .key-figures .value {
    font-size: var(--font-caption);
  }
}
