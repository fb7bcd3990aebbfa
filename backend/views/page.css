@font-face {
  font-family: Inter;
  src: url('/pages/inter.woff2') format('woff2');
  font-weight: 100 900;
  font-display: swap;
}

/* The values of mobile/src/theme/tokens.ts, which the server does not import. */
:root {
  color-scheme: light dark;
  --brand: #0b5fff;
  --brand-pressed: #0952cc;
  --brand-tint: #ebf4ff;
  --link: #0952cc;
  --inverse: #ffffff;
  --wordmark: #052b52;
  --page: #f8fafc;
  --card: #ffffff;
  --hairline: #e4e7ec;
  --input-border: #d0d5dd;
  --text: #101828;
  --text-secondary: #344054;
  --text-muted: #667085;
  --valid: #065f46;
  --valid-fill: #d1fae5;
  --error: #991b1b;
  --error-fill: #fee2e2;
}

@media (prefers-color-scheme: dark) {
  :root {
    --brand-tint: #14284a;
    --link: #8ab8ff;
    --wordmark: #f2f5fa;
    --page: #0a101c;
    --card: #141c2b;
    --hairline: #263145;
    --input-border: #3d4a61;
    --text: #f2f5fa;
    --text-secondary: #cbd3e0;
    --text-muted: #98a4b8;
    --valid: #86efc0;
    --valid-fill: #0b3528;
    --error: #fca5a5;
    --error-fill: #451717;
  }
}

* {
  box-sizing: border-box;
}

body {
  margin: 0 auto;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text-secondary);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

.dialog {
  max-width: 28rem;
}

.document {
  max-width: 48rem;
}

@media (min-width: 640px) and (min-height: 700px) {
  .dialog {
    padding-top: 12vh;
  }
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 20px;
  color: var(--wordmark);
  font-size: 1.25rem;
  font-weight: 800;
}

main {
  padding: 24px 20px 12px;
  border: 1px solid var(--hairline);
  border-radius: 24px;
  background: var(--card);
  box-shadow: 0 4px 16px rgb(16 24 40 / 6%);
}

footer {
  margin-top: 20px;
  color: var(--text-muted);
  font-size: 0.75rem;
  text-align: center;
}

h1,
h2,
strong {
  color: var(--text);
}

h1 {
  margin: 0 0 8px;
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.2;
}

h2 {
  margin: 24px 0 8px;
  font-size: 1.125rem;
}

p,
ul,
ol {
  margin: 0 0 16px;
}

ul,
ol {
  padding-left: 20px;
}

li + li {
  margin-top: 8px;
}

a {
  color: var(--link);
}

:focus-visible {
  outline: 2px solid var(--link);
  outline-offset: 2px;
}

label {
  display: block;
  margin-bottom: 8px;
  font-size: 0.875rem;
  font-weight: 600;
}

input {
  width: 100%;
  min-height: 52px;
  padding: 0 16px;
  border: 1px solid var(--input-border);
  border-radius: 12px;
  background: var(--card);
  color: var(--text);
  font: inherit;
}

input:focus-visible {
  outline-offset: -1px;
}

input[aria-invalid] {
  border-color: var(--error);
  outline-color: var(--error);
}

.code {
  font-size: 1.625rem;
  font-weight: 700;
  font-variant-numeric: tabular-nums;
  letter-spacing: 0.3em;
  text-align: center;
}

.primary,
.secondary {
  display: flex;
  align-items: center;
  justify-content: center;
  border: 0;
  border-radius: 12px;
  font: inherit;
  font-weight: 600;
  text-decoration: none;
  cursor: pointer;
}

.primary {
  width: 100%;
  min-height: 52px;
  margin: 16px 0;
  background: var(--brand);
  color: var(--inverse);
}

.document .primary {
  max-width: 20rem;
}

.primary:hover,
.primary:active {
  background: var(--brand-pressed);
}

.secondary {
  min-height: 44px;
  padding: 0 8px;
  background: none;
  color: var(--link);
  font-size: 0.875rem;
}

.secondary:hover,
.secondary:active {
  background: var(--brand-tint);
}

.actions {
  display: flex;
  flex-wrap: wrap;
  justify-content: space-between;
  margin: 0 -8px;
}

.hint {
  margin-bottom: 4px;
  color: var(--text-muted);
  font-size: 0.875rem;
}

.notice {
  padding: 8px 12px;
  border-radius: 12px;
  font-size: 0.875rem;
}

.success {
  background: var(--valid-fill);
  color: var(--valid);
}

.error {
  margin: 8px 0 0;
  background: var(--error-fill);
  color: var(--error);
}
