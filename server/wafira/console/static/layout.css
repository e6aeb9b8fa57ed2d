@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 400;
  src: url(PlusJakartaSans-Regular.woff);
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 600;
  src: url(PlusJakartaSans-SemiBold.woff);
}
@font-face {
  font-family: 'Plus Jakarta Sans';
  font-weight: 700;
  src: url(PlusJakartaSans-Bold.woff);
}

/* The app's light tokens. */
:root {
  --background: #f4f5f7;
  --surface: #ffffff;
  --surface-elevated: #eceef2;
  --border: #dfe2e8;
  --text: #1a1a1a;
  --text-secondary: #444444;
  --text-muted: #666666;
  --accent: #1f5fc4;
  --on-accent: #ffffff;
  --success: #25742a;
  --warning: #a35200;
  --error: #c62828;
  accent-color: var(--accent);
}

* {
  box-sizing: border-box;
  margin: 0;
}
body {
  background: var(--background);
  color: var(--text);
  font:
    14px/1.5 'Plus Jakarta Sans',
    sans-serif;
  overflow-wrap: break-word;
}
h1 {
  font-size: 24px;
  line-height: 1.3;
}
h2 {
  font-size: 16px;
}
strong {
  font-weight: 600;
}
a {
  color: var(--accent);
  font-weight: 600;
  text-decoration: none;
}
a:hover {
  text-decoration: underline;
}
:focus-visible {
  outline: 2px solid var(--accent);
  outline-offset: 2px;
}
.muted,
small {
  color: var(--text-muted);
}

.shell {
  display: grid;
  grid-template-columns: 264px minmax(0, 1fr);
  min-height: 100vh;
}
.sidebar {
  display: flex;
  flex-direction: column;
  gap: 8px;
  padding: 20px 12px;
  background: var(--surface);
  border-right: 1px solid var(--border);
}
.brand {
  display: flex;
  align-items: center;
  gap: 8px;
  padding: 0 12px;
  color: var(--text);
  font-size: 18px;
  font-weight: 700;
}
.brand span {
  color: var(--text-muted);
  font-weight: 400;
}
.menu-group {
  padding: 16px 12px 4px;
  color: var(--text-muted);
  font-size: 12px;
  font-weight: 600;
}
.sidebar nav a {
  display: flex;
  align-items: center;
  justify-content: space-between;
  padding: 5px 12px;
  border-radius: 12px;
  color: var(--text-secondary);
}
.sidebar nav a:hover {
  background: var(--background);
  text-decoration: none;
}
.sidebar nav a[aria-current] {
  background: color-mix(in srgb, var(--accent) 10%, transparent);
  color: var(--accent);
}
.count {
  min-width: 24px;
  padding: 1px 7px;
  border-radius: 12px;
  background: var(--accent);
  color: var(--on-accent);
  font-size: 12px;
  text-align: center;
}
.staff {
  display: grid;
  margin-top: auto;
  padding: 16px 12px 0;
  border-top: 1px solid var(--border);
}
.staff .actions {
  margin-top: 8px;
  font-size: 13px;
}

main,
.stack {
  display: flex;
  flex-direction: column;
  gap: 16px;
  min-width: 0;
}
main {
  max-width: 1280px;
  padding: 28px 32px;
}
.page-header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 16px;
}
.actions {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 12px;
}
.review {
  display: grid;
  grid-template-columns: repeat(2, minmax(0, 1fr));
  align-items: start;
  gap: 16px;
}
.narrow {
  max-width: 720px;
}
.centered {
  justify-content: center;
  max-width: 460px;
  min-height: 100vh;
  margin: auto;
  padding: 20px;
}
.centered .brand {
  justify-content: center;
  font-size: 22px;
}
.centered .card {
  padding: 32px;
}
.centered .actions {
  justify-content: space-between;
}
.centered .form .button {
  flex: 1;
}

@media (max-width: 900px) {
  .shell,
  .review {
    grid-template-columns: minmax(0, 1fr);
  }
  main {
    padding: 20px;
  }
}
