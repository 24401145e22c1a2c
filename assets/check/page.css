:root {
  color-scheme: light dark;
  --ground: #ffffff;
  --card: #f7f9fc;
  --text: #111827;
  --muted: #5f6775;
  --border: #8a94a3;
  --button: #0069b4;
  --link: #0069b4;
  --good: #046c4e;
  --good-soft: #dcf7ec;
  --caution: #8f4a08;
  --caution-soft: #fef3d7;
  --bad: #b91c1c;
  --bad-soft: #fee5e5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --ground: #111111;
    --card: #1c1c1e;
    --text: #f9fafb;
    --muted: #9ca3af;
    --border: #6b7280;
    --button: #2563eb;
    --link: #7db1fb;
    --good: #6ee7b7;
    --good-soft: #0c3327;
    --caution: #fcd34d;
    --caution-soft: #3b2a0a;
    --bad: #fca5a5;
    --bad-soft: #421717;
  }
}

* {
  box-sizing: border-box;
  margin: 0;
}
[hidden] {
  display: none !important;
}
body {
  background: var(--ground);
  color: var(--text);
  font:
    1rem/1.45 system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}
main,
#result,
.card,
.hero {
  display: grid;
  gap: 12px;
}
main {
  max-width: 560px;
  margin: auto;
  padding: 16px 16px 32px;
  gap: 16px;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
}
h1 {
  flex: 1 1 12rem;
  font-size: 1.375rem;
  line-height: 1.25;
}
h2 {
  font-size: 1.125rem;
}
p {
  color: var(--muted);
  font-size: 0.875rem;
}
.card,
.notice {
  padding: 16px;
  border-radius: 20px;
  background: var(--card);
}
.notice {
  background: var(--caution-soft);
  color: var(--caution);
  font-weight: 600;
}
dt {
  color: var(--muted);
  font-size: 0.75rem;
  font-weight: 500;
}
dd {
  font-weight: 600;
}
.hero {
  justify-items: center;
  gap: 8px;
  padding: 8px 0;
  text-align: center;
}
.hero h2 {
  color: var(--tone);
  font-size: 1.25rem;
}
.disc {
  width: 66px;
  border-radius: 50%;
  background: var(--soft);
  fill: none;
  stroke: var(--tone);
  stroke-width: 2.5;
  stroke-linecap: round;
  stroke-linejoin: round;
}
.good {
  --tone: var(--good);
  --soft: var(--good-soft);
}
.caution {
  --tone: var(--caution);
  --soft: var(--caution-soft);
}
.bad {
  --tone: var(--bad);
  --soft: var(--bad-soft);
}
#result:not(.good) .if-good,
#result:not(.caution) .if-caution,
#result:not(.bad) .if-bad {
  display: none;
}
.specimen {
  padding: 6px 12px;
  border-radius: 20px;
  background: var(--bad-soft);
  color: var(--bad);
  font-size: 0.6875rem;
  font-weight: 700;
  letter-spacing: 0.05em;
  text-transform: uppercase;
}
input,
button {
  min-height: 48px;
  padding: 0 16px;
  font: inherit;
}
input {
  width: 100%;
  border: 1px solid var(--border);
  border-radius: 12px;
  background: var(--ground);
  font-family: ui-monospace, monospace;
  padding: 0 12px;
}
button {
  border: 0;
  border-radius: 20px;
  background: var(--button);
  color: #ffffff;
  font-weight: 600;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.plain {
  flex: none;
  padding: 0 4px;
  background: none;
  color: var(--link);
}
a {
  padding: 12px;
  color: var(--link);
  font-weight: 600;
  text-align: center;
}
#error {
  color: var(--bad);
}
