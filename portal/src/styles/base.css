/* The variables come from lib/theme, through ui/theme.ts. */
* {
  box-sizing: border-box;
}
body {
  background: var(--page);
  color: var(--text);
  font:
    var(--font-body) / 1.4 'Inter Variable',
    system-ui,
    sans-serif;
  -webkit-font-smoothing: antialiased;
}
body,
h1,
h2,
p,
dl,
dd,
ul {
  margin: 0;
  padding: 0;
}
h1 {
  font-size: var(--font-heading);
  line-height: 1.2;
  letter-spacing: -0.015em;
}
h2 {
  font-size: var(--font-subtitle);
  line-height: 1.3;
}
strong {
  font-weight: 600;
}
a {
  color: inherit;
  text-decoration: none;
}
button,
input {
  color: inherit;
  font: inherit;
}
button,
summary {
  cursor: pointer;
}
summary {
  list-style: none;
}
summary::-webkit-details-marker {
  display: none;
}
:focus-visible {
  outline: 3px solid var(--brand);
  outline-offset: 2px;
}
.secondary,
.caption {
  color: var(--secondary);
}
.caption {
  font-size: var(--font-caption);
}

[data-tone] {
  background: var(--tint);
  color: var(--tone);
}
[data-tone='brand'] {
  --tone: var(--brand);
  --tint: var(--brandTint);
}
[data-tone='danger'] {
  --tone: var(--danger);
  --tint: var(--dangerTint);
}
[data-tone='inRange'] {
  --tone: var(--inRange);
  --tint: var(--inRangeTint);
}
[data-tone='warning'] {
  --tone: var(--warning);
  --tint: var(--warningTint);
}
[data-tone='insulin'] {
  --tone: var(--insulin);
  --tint: var(--insulinTint);
}
[data-tone='carbs'] {
  --tone: var(--carbs);
  --tint: var(--carbsTint);
}
[data-tone='exercise'] {
  --tone: var(--exercise);
  --tint: var(--exerciseTint);
}

.icon,
.icon svg {
  display: block;
  flex: none;
  width: 1.25em;
  height: 1.25em;
  fill: currentColor;
}
/* Ionicons' outline icons leave their strokes to these two classes. */
.ionicon-fill-none {
  fill: none;
  stroke: currentColor;
}
.ionicon-stroke-width {
  stroke: currentColor;
  stroke-width: 36px;
}
.tile {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: var(--radius-tile);
}
.card {
  min-width: 0;
  padding: var(--space-md);
  border-radius: var(--radius-card);
  background: var(--card);
  box-shadow: 0 4px 12px var(--shadow);
}
