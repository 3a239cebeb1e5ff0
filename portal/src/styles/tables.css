.table-scroller {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
  font-size: 0.9375rem;
}
th,
td {
  padding: var(--space-sm);
  font-weight: 400;
  text-align: left;
  white-space: nowrap;
}
tr > :first-child {
  padding-left: 0;
}
tr > :last-child {
  padding-right: 0;
}
thead th {
  padding-block: var(--space-xs);
  color: var(--secondary);
  font-size: var(--font-caption);
}
tbody tr {
  border-top: 1px solid var(--divider);
}
.numbers tr > :not(:first-child) {
  font-variant-numeric: tabular-nums;
  text-align: right;
}

@media screen and (max-width: 640px) {
  table.text thead {
    display: none;
  }
  table.text tr {
    display: grid;
    gap: var(--space-xs);
    padding-block: var(--space-sm);
  }
  table.text tr > * {
    padding: 0;
    white-space: normal;
  }
  table.text th {
    font-weight: 600;
  }
  table.text td {
    display: flex;
    align-items: baseline;
    justify-content: space-between;
    gap: var(--space-sm);
    text-align: right;
  }
  table.text td::before {
    content: attr(data-label);
    color: var(--secondary);
    text-align: left;
  }
}
