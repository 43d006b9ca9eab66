/* The values mirror frontend/src/theme/colors.ts. */

@font-face {
  font-family: Inter;
  font-weight: 100 900;
  font-display: swap;
  src: url('../vendor/inter/inter-latin-wght-normal.woff2') format('woff2');
}

:root {
  --page: #f9fafb;
  --card: #ffffff;
  --border: #e5e7eb;
  --text: #111827;
  --text-secondary: #4b5563;
  --primary: #2d5af0;
  --primary-tint: #eaeffe;
  --primary-fill: #2d5af0;
  --danger: #c41e3a;
  --danger-tint: #fbe9ec;
  --danger-fill: #c41e3a;
  --success: #047857;
  --success-tint: #dff7ec;
  --warning: #92400e;
  --warning-tint: #fef3c7;
  --neutral-tint: #f1f2f5;
  --on-fill: #ffffff;
  --shadow: 0 8px 28px rgb(17 24 39 / 14%);
  --map-ground: #eff2ee;
  --map-lawn: #d8eedc;
  --map-road: #ffffff;
  --map-grid: #e0e4e3;
  --map-building: #dce1eb;
  --map-outline: #c0c8d8;
  --map-parking: #e6e8ec;
  --map-water: #cde3f7;
  --map-label: #4b5563;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0b1120;
    --card: #172033;
    --border: #273349;
    --text: #f3f4f6;
    --text-secondary: #a9b2c3;
    --primary: #93acff;
    --primary-tint: #22315c;
    --danger: #f0647c;
    --danger-tint: #3a1220;
    --success: #34d399;
    --success-tint: #0f2e26;
    --warning: #fbbf24;
    --warning-tint: #3a2a0c;
    --neutral-tint: #222c42;
    --shadow: 0 8px 28px rgb(0 0 0 / 45%);
    --map-ground: #111927;
    --map-lawn: #132b26;
    --map-road: #2b364c;
    --map-grid: #1b2436;
    --map-building: #202b42;
    --map-outline: #3a4863;
    --map-parking: #1a2233;
    --map-water: #132c4a;
    --map-label: #b8c0cf;
  }
}

* {
  box-sizing: border-box;
}

[hidden] {
  display: none !important;
}

body {
  margin: 0;
  background: var(--page);
  color: var(--text);
  font:
    1rem/1.5 Inter,
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
}

h1,
h2,
p,
dl,
dd {
  margin: 0;
}

:focus-visible {
  outline: 3px solid var(--primary);
  outline-offset: 2px;
}

h1:focus-visible {
  outline: none;
}
