.card,
.table {
  border: 1px solid var(--border);
  border-radius: 16px;
  background: var(--surface);
}
.card {
  display: flex;
  flex-direction: column;
  gap: 12px;
  padding: 20px;
}
hr {
  margin-block: 4px;
  border: 0;
  border-top: 1px solid var(--border);
}
.empty {
  padding: 56px 20px;
  color: var(--text-muted);
  text-align: center;
}

.table {
  overflow-x: auto;
}
table {
  width: 100%;
  border-collapse: collapse;
}
th {
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 600;
  text-align: left;
}
th,
td {
  padding: 12px 16px;
}
td {
  border-top: 1px solid var(--border);
}
td small {
  display: block;
  font-size: 12px;
}
.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
}
.numeric,
.nowrap {
  white-space: nowrap;
}
.pager {
  display: flex;
  justify-content: flex-end;
  gap: 12px;
}

.details div {
  display: grid;
  grid-template-columns: 2fr 3fr;
  gap: 16px;
  padding: 9px 0;
}
.details div + div {
  border-top: 1px solid var(--border);
}
dt {
  color: var(--text-muted);
}
dd {
  min-width: 0;
  font-weight: 600;
}
.figures {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(200px, 1fr));
  gap: 16px;
}
.figures .card {
  gap: 2px;
}
.figures dd {
  font-size: 24px;
  font-weight: 700;
}

.success {
  --tone: var(--success);
  --mark: '✓';
}
.warning {
  --tone: var(--warning);
  --mark: '!';
}
.error {
  --tone: var(--error);
  --mark: '×';
}
.accent {
  --tone: var(--accent);
}
.neutral {
  --tone: var(--text-secondary);
}
.pill,
.notice {
  background: color-mix(in srgb, var(--tone) 9%, var(--surface));
  color: var(--tone);
  font-weight: 600;
}
.pill {
  display: inline-flex;
  gap: 5px;
  padding: 2px 10px;
  border-radius: 12px;
  font-size: 12px;
  white-space: nowrap;
}
.notice {
  display: flex;
  gap: 10px;
  padding: 12px 16px;
  border-radius: 12px;
}
.pill::before,
.notice::before {
  content: var(--mark) / '';
  font-weight: 700;
}

.button {
  display: inline-flex;
  align-items: center;
  justify-content: center;
  min-height: 44px;
  padding: 0 20px;
  border: 1px solid transparent;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  white-space: nowrap;
  cursor: pointer;
}
.button:hover {
  filter: brightness(0.94);
  text-decoration: none;
}
.primary {
  background: var(--accent);
  color: var(--on-accent);
}
.secondary,
.danger {
  border-color: var(--border);
  background: var(--surface);
  color: var(--text);
}
.danger {
  border-color: var(--error);
  color: var(--error);
}
.link {
  min-height: 24px;
  padding: 0;
  background: none;
  color: var(--accent);
}

input,
select,
textarea {
  width: 100%;
  min-height: 44px;
  padding: 10px 14px;
  border: 1px solid color-mix(in srgb, var(--text-muted) 50%, var(--border));
  border-radius: 12px;
  background: var(--surface);
  color: inherit;
  font: inherit;
}
input[type='checkbox'],
input[type='radio'] {
  width: 18px;
  min-height: 18px;
}
select {
  padding-right: 40px;
  appearance: none;
  background-image: url(chevron-down.svg);
  background-position: right 14px center;
  background-repeat: no-repeat;
}
textarea {
  min-height: 96px;
  resize: vertical;
}
[aria-invalid] {
  border-color: var(--error);
}
.form {
  display: flex;
  flex-direction: column;
  gap: 16px;
}
/* A long form has two columns; whatever is not a one-line field spans both. */
.narrow .form:has(> :nth-child(6 of .field)) {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(260px, 1fr));
}
.form > :not(.field),
.form > .field:has(textarea, .checkbox, ul) {
  grid-column: 1 / -1;
}
.field {
  display: grid;
  align-content: start;
  gap: 6px;
}
.field > label {
  font-weight: 600;
}
.field p {
  font-size: 12px;
}
.field ul {
  display: grid;
  gap: 6px;
  padding: 0;
  list-style: none;
}
.field li,
.checkbox {
  display: flex;
  align-items: center;
  gap: 10px;
}
.field-row {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(220px, 1fr));
  gap: 16px;
}
.field-error {
  color: var(--error);
}
.toolbar {
  display: flex;
  align-items: center;
  gap: 12px;
  max-width: 600px;
  white-space: nowrap;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  align-self: start;
  gap: 4px;
  padding: 4px;
  border-radius: 12px;
  background: var(--surface-elevated);
}
.tabs a {
  padding: 8px 14px;
  border-radius: 9px;
  color: var(--text-secondary);
}
.tabs a[aria-current] {
  background: var(--surface);
  color: var(--accent);
}

.documents {
  display: grid;
  grid-template-columns: repeat(auto-fit, minmax(130px, 1fr));
  gap: 12px;
}
.document:first-child {
  grid-column: 1 / -1;
}
.document img,
.document .file {
  display: block;
  width: 100%;
  max-height: 420px;
  border-radius: 12px;
  background: var(--surface-elevated);
  object-fit: contain;
}
.document .file {
  padding: 40px 16px;
  text-align: center;
}
.document figcaption {
  margin-top: 4px;
  color: var(--text-muted);
  font-size: 12px;
}
