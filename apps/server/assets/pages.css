/* The server's own pages, in the look of LOOK.md. */
:root {
  --canvas: #f5f7f5;
  --card: #fff;
  --well: #f3f4f6;
  --ink: #1c2126;
  --quiet: #5f6774;
  --accent: #c8f763;
  --olive: #576d1e;
  --line: #e5e7eb;
  --field: #868e99;
  --danger: #b91c1c;
  --warning: #92400e;
  --success: #166534;
  color-scheme: light;
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--canvas);
  color: var(--ink);
  font:
    0.875rem/1.5 'Inter Variable',
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
h1 {
  font-size: 1.5rem;
  font-weight: 800;
  line-height: 1.2;
  letter-spacing: -0.01em;
}
h2 {
  font-size: 1rem;
  font-weight: 700;
}
a {
  color: var(--olive);
  font-weight: 600;
}
:focus-visible {
  outline: 2px solid var(--ink);
  outline-offset: 2px;
}

.narrow {
  max-width: 28rem;
  margin: 0 auto;
  padding: 24px 16px;
}
.stack {
  display: grid;
  gap: 12px;
  grid-template-columns: minmax(0, 1fr);
  align-content: start;
}
.stack.roomy {
  gap: 20px;
}
.row {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  align-items: center;
}
.spread {
  justify-content: space-between;
}
.quiet {
  color: var(--quiet);
}
.small {
  font-size: 0.8125rem;
}
.prose {
  white-space: pre-line;
}
.price {
  font-size: 1.125rem;
  font-weight: 800;
}

.brand {
  display: flex;
  gap: 12px;
  align-items: center;
  font-weight: 700;
  font-size: 1rem;
  color: var(--ink);
}
.brand .logo {
  max-width: 40%;
  object-fit: contain;
}
.brand .mark {
  border-radius: 14px;
}
.card {
  background: var(--card);
  border: 1px solid var(--line);
  border-radius: 24px;
  padding: 20px;
}
.links {
  display: flex;
  flex-wrap: wrap;
  gap: 0 20px;
  justify-content: center;
}
.links a {
  display: inline-flex;
  align-items: center;
  min-height: 44px;
}

.field {
  display: grid;
  gap: 6px;
  grid-template-columns: minmax(0, 1fr);
}
.field label,
legend {
  font-size: 0.8125rem;
  font-weight: 700;
  padding: 0;
}
.field :is(input, textarea, select) {
  width: 100%;
  min-height: 48px;
  padding: 11px 16px;
  border: 1px solid var(--field);
  border-radius: 18px;
  background: var(--card);
  color: inherit;
  font: inherit;
  font-size: 1rem;
}
.field textarea {
  resize: vertical;
}
.field [aria-invalid='true'] {
  border-color: var(--danger);
  box-shadow: 0 0 0 1px var(--danger);
}
.fault {
  color: var(--danger);
  font-size: 0.8125rem;
}
.check {
  display: flex;
  gap: 12px;
  align-items: center;
  min-height: 44px;
  cursor: pointer;
}
.check input {
  flex: none;
  width: 24px;
  height: 24px;
  accent-color: var(--olive);
}
fieldset {
  border: 0;
  padding: 0;
  min-width: 0;
}

.button {
  display: inline-flex;
  gap: 8px;
  align-items: center;
  justify-content: center;
  min-height: 48px;
  padding: 8px 20px;
  border: 1px solid transparent;
  border-radius: 18px;
  background: var(--accent);
  color: var(--ink);
  font: inherit;
  font-size: 1rem;
  font-weight: 700;
  text-decoration: none;
  cursor: pointer;
}
.button.plain,
.button.danger {
  min-height: 44px;
  border-color: var(--line);
  background: var(--card);
  font-size: 0.875rem;
}
.button.danger {
  color: var(--danger);
  border-color: currentcolor;
}
.button:hover {
  filter: brightness(0.97);
}
.button:active {
  filter: brightness(0.9);
}

.note,
.badge {
  background: var(--line);
  color: var(--ink);
}
.note {
  padding: 12px 16px;
  border-radius: 16px;
}
.badge {
  display: inline-block;
  padding: 2px 8px;
  border-radius: 14px;
  font-size: 0.75rem;
  font-weight: 700;
}
:is(.note, .badge).danger {
  background: #fdecec;
  color: var(--danger);
}
:is(.note, .badge).warning {
  background: #fef3dc;
  color: var(--warning);
}
:is(.note, .badge).success {
  background: #e6f6eb;
  color: var(--success);
}

.facts {
  display: grid;
  grid-template-columns: repeat(auto-fill, minmax(7rem, 1fr));
  gap: 12px;
}
.facts dt {
  color: var(--quiet);
  font-size: 0.75rem;
}
.facts dd {
  font-weight: 700;
}
