/* Tokens and type. The brand colors, such as --primary, are set by views/base.njk from brand.js. */
:root,
[data-bs-theme='light'] {
  --panel: #0c3a2d;
  --onPanel: #d5e8df;
  --panelHighlight: rgb(255 255 255 / 14%);
  --outline: #74877f;
  --chartBar: #a7e3c6;
  --logoTrace: #c8662e;
  --copperFill: #fcebdd;
  --copperText: #9a4517;
  --errorFill: #fee4e2;
  --errorText: #b42318;
  --neutralFill: #e6eeea;
  --smallRadius: 12px;
  --largeRadius: 18px;

  --tblr-font-sans-serif: 'Plus Jakarta Sans Variable', system-ui, sans-serif;
  --tblr-body-font-family: var(--tblr-font-sans-serif);
  --tblr-primary: var(--primary);
  --tblr-secondary: var(--secondaryText);
  --tblr-body-bg: var(--background);
  --tblr-body-color: var(--text);
  --tblr-border-color: var(--border);
}

html {
  margin: 0;
  scroll-padding-block: 96px;
}

body {
  background: var(--background);
  color: var(--text);
  font: 500 0.9375rem/1.47 var(--tblr-font-sans-serif);
  font-feature-settings: normal;
  overflow-wrap: break-word;
  word-spacing: 0.06em;
}

h1,
h2,
h3 {
  margin: 0;
  color: inherit;
}

h1 {
  font-size: 1.625rem;
  font-weight: 800;
  line-height: 1.25;
  overflow-wrap: anywhere;
}

h2 {
  font-size: 1.125rem;
  font-weight: 700;
  line-height: 1.33;
}

h3 {
  font-size: 0.9375rem;
  font-weight: 700;
}

strong {
  font-weight: 700;
}

a,
a:hover {
  color: var(--primary);
  text-decoration: underline;
  text-underline-offset: 2px;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

.caption,
.text-secondary {
  color: var(--secondaryText) !important;
}

.caption {
  margin: 0;
  font-size: 0.8125rem;
  font-weight: 500;
}

.overline {
  margin: 8px 0 12px;
  color: var(--secondaryText);
  font-size: 0.75rem;
  font-weight: 700;
  letter-spacing: 0.04em;
  text-transform: uppercase;
}

.multiline {
  white-space: pre-line;
  overflow-wrap: anywhere;
}

.numeric {
  font-variant-numeric: tabular-nums;
  text-align: right;
  white-space: nowrap;
}

.tone-green {
  background: var(--tint);
  color: var(--onTint);
}

.tone-copper {
  background: var(--copperFill);
  color: var(--copperText);
}

.tone-blue {
  background: #e0eefb;
  color: #1d5a96;
}

.tone-violet {
  background: #eee8fb;
  color: #5b3fa8;
}

.tone-warning {
  background: #fef1cf;
  color: #7c4a03;
}

.tone-error {
  background: var(--errorFill);
  color: var(--errorText);
}

.tone-neutral {
  background: var(--neutralFill);
  color: var(--secondaryText);
}

.mdi {
  flex: none;
  width: 1.25rem;
  height: 1.25rem;
  fill: currentcolor;
}
