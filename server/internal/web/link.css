:root {
  color-scheme: light dark;
  --page: #f1f7f7;
  --card: #ffffff;
  --text: #12201f;
  --secondary: #4e6262;
  --brand: #0f6e73;
  --on-brand: #ffffff;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c1617;
    --card: #172526;
    --text: #eaf4f4;
    --secondary: #a3b8b8;
    --brand: #63d0d2;
    --on-brand: #06282a;
  }
}

body {
  margin: 0;
  padding: 12vh 1rem 1rem;
  background: var(--page);
  color: var(--text);
  font:
    1.0625rem/1.5 system-ui,
    sans-serif;
}

main {
  max-width: 24rem;
  margin: auto;
  padding: 1.5rem;
  border-radius: 1.25rem;
  background: var(--card);
}

h1 {
  margin: 0.5rem 0;
  font-size: 1.625rem;
  line-height: 1.2;
}

a {
  display: block;
  margin: 1.5rem 0;
  padding: 0.875rem;
  border-radius: 0.875rem;
  background: var(--brand);
  color: var(--on-brand);
  font-weight: 600;
  text-align: center;
  text-decoration: none;
}

.brand {
  margin: 0;
  color: var(--brand);
  font-weight: 700;
}

.hint {
  margin: 0;
  color: var(--secondary);
  font-size: 0.9375rem;
}
