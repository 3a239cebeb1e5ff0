.list-header {
  display: flex;
  align-items: baseline;
  justify-content: space-between;
  gap: var(--space-sm);
  padding: var(--space-xs) var(--space-md) var(--space-sm);
}
.list-header h2 {
  font-size: var(--font-body);
}
.list-header a:hover {
  text-decoration: underline;
}
.list-footer {
  display: grid;
  justify-items: center;
  gap: var(--space-xs);
}
.entry-list {
  padding-block: var(--space-xs);
  list-style: none;
}
.entry-list li + li {
  border-top: 1px solid var(--divider);
}
.entry summary {
  display: flex;
  align-items: center;
  gap: var(--space-sm);
  min-height: var(--height-main);
  padding-block: var(--space-xs);
  border-radius: var(--radius-tile);
}
.entry summary:hover strong {
  color: var(--brand);
}
.entry time {
  flex: none;
  min-width: 4.25rem;
  color: var(--secondary);
  font-size: var(--font-caption);
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.entry-text {
  display: grid;
  flex: 1;
  grid-template-columns: 17rem minmax(0, 1fr);
  align-items: baseline;
  overflow-wrap: anywhere;
}
.entry-text .secondary,
.entry .field-list {
  font-size: 0.9375rem;
}
.entry .field-list {
  max-width: 30rem;
  margin: 0 0 var(--space-sm) calc(4.25rem + 40px + 2 * var(--space-sm));
}

@media (max-width: 640px) {
  .entry-text {
    grid-template-columns: minmax(0, 1fr);
  }
  .entry time {
    order: 1;
    min-width: 0;
  }
  .entry summary > .icon {
    display: none;
  }
  .entry .field-list {
    margin-left: 0;
  }
}
