.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  gap: var(--space-xs);
  min-width: var(--height-compact);
  min-height: var(--height-compact);
  padding: 0 var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-pill);
  background: var(--card);
  font-size: 0.9375rem;
  font-weight: 600;
  white-space: nowrap;
}
.button:hover {
  background: var(--brandTint);
}
.button:active {
  opacity: 0.8;
}
.button.primary,
.button[aria-pressed='true'] {
  /* Transparent, so that a forced-colours theme still draws the outline. */
  border-color: transparent;
  background: var(--brand);
  color: var(--onBrand);
}
.button.primary:hover {
  background: var(--brandPressed);
}
.button.plain {
  border-color: transparent;
  color: var(--brand);
}
.button.plain:not(:hover) {
  background: none;
}
.button.large {
  min-height: var(--height-main);
  font-size: var(--font-body);
}
.button.icon-only {
  padding: 0;
}
.button[aria-disabled='true'] {
  opacity: 0.5;
  cursor: default;
}
.controls,
.chips {
  display: flex;
  flex-wrap: wrap;
  gap: var(--space-xs);
}
.controls {
  gap: var(--space-sm) var(--space-md);
}

.form {
  display: grid;
  gap: var(--space-md);
}
.form-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(10rem, 1fr));
  gap: var(--space-sm);
}
.field {
  display: grid;
  gap: var(--space-xs);
}
.field label {
  font-size: var(--font-caption);
  font-weight: 600;
}
.field input {
  width: 100%;
  min-height: var(--height-main);
  padding: 0 var(--space-md);
  border: 1px solid var(--outline);
  border-radius: var(--radius-field);
  background: var(--card);
}
.field input[aria-invalid='true'] {
  border-color: var(--danger);
}
.field-error {
  color: var(--danger);
  font-size: var(--font-caption);
  font-weight: 600;
}
dialog.card {
  width: 28rem;
  padding: var(--space-lg);
  border: 0;
  color: inherit;
}
dialog::backdrop {
  background: var(--scrim);
}

summary > .icon {
  color: var(--secondary);
}
details[open] > summary > .icon {
  rotate: 180deg;
}
.table-disclosure summary,
.card-disclosure summary {
  display: flex;
  align-items: center;
  gap: var(--space-xs);
  min-height: var(--height-compact);
  border-radius: var(--radius-tile);
}
.table-disclosure {
  margin-block: calc(-1 * var(--space-xs)) calc(-1 * var(--space-sm));
}
.table-disclosure[open] {
  margin-bottom: 0;
}
.table-disclosure summary {
  width: fit-content;
  margin-left: auto;
  color: var(--brand);
  font-size: var(--font-caption);
  font-weight: 600;
}
.card-disclosure {
  padding-block: var(--space-sm);
}
.card-disclosure summary {
  justify-content: space-between;
}

@media (max-width: 420px) {
  .chips .button:not(.icon-only) {
    padding: 0 10px;
  }
}
@media (forced-colors: active) {
  .button[aria-pressed='true'] {
    border-width: 3px;
  }
}
