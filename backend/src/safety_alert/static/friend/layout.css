.message-layout {
  display: flex;
  flex-direction: column;
  max-width: 30rem;
  min-height: 100dvh;
  margin: 0 auto;
  padding: 20px 20px 0;
}

.footer {
  padding-block: 12px max(12px, env(safe-area-inset-bottom));
  background: var(--page);
}

/* A shorter window, such as a phone in landscape, needs its whole height for the content. */
@media (min-height: 440px) {
  /* Keeps a focused control clear of the footer. */
  html {
    scroll-padding-bottom: 9rem;
  }

  .footer {
    position: sticky;
    bottom: 0;
  }
}

@media (max-height: 700px) {
  :is(dialog, .message:has(.steps)) .badge-large {
    display: none;
  }
}

.brand,
.summary-title {
  container-type: inline-size;
}

/* Large text needs the width of the badge. */
@container (max-width: 12rem) {
  :is(.brand, .summary-title) .badge {
    display: none;
  }
}

.brand {
  display: flex;
  align-items: center;
  gap: 12px;
  margin-bottom: 24px;
  font-weight: 700;
}

.message {
  margin: auto 0;
  text-align: center;
}

.message :is(h1, h2) {
  font-size: 1.625rem;
  font-weight: 800;
  letter-spacing: -0.02em;
  line-height: 1.2;
  text-wrap: balance;
}

.message-text {
  margin-top: 12px;
  color: var(--text-secondary);
  text-wrap: balance;
}

dialog {
  width: min(100% - 32px, 26rem);
  max-width: none;
  padding: 28px 20px 0;
  border: 1px solid var(--border);
  border-radius: 32px;
  background: var(--card);
  color: inherit;
}

dialog .footer {
  margin-top: 4px;
  background: var(--card);
}

dialog::backdrop {
  background: rgb(11 17 32 / 65%);
}

/* The cards lie over the map, and #map-viewport is the part of the map that they leave visible. */
.map-layout {
  position: relative;
  z-index: 1;
  display: flex;
  flex-direction: column;
  min-height: 100dvh;
  pointer-events: none;
}

#map-viewport {
  display: flex;
  flex: 1 0 120px;
  flex-flow: column wrap;
  grid-area: viewport;
  place-content: end;
  gap: 8px;
  min-height: 0;
  padding: 12px 16px;
}

.summary,
.sheet {
  border: 1px solid var(--border);
  background: var(--card);
  box-shadow: var(--shadow);
  pointer-events: auto;
}

.summary {
  grid-area: summary;
  margin: 16px 16px 0;
  padding: 16px;
  border-radius: 24px;
}

.summary-title {
  display: flex;
  align-items: center;
  gap: 12px;
}

.summary h1 {
  font-size: 1rem;
  font-weight: 600;
  line-height: 1.3;
  text-wrap: balance;
}

.sheet {
  grid-area: sheet;
  padding: 20px 20px 4px;
  border-width: 1px 0 0;
  border-radius: 32px 32px 0 0;
  text-align: center;
}

.map-layout .footer {
  grid-area: footer;
  margin: 0;
  padding-inline: 20px;
  background: var(--card);
  pointer-events: auto;
}

#position-quality {
  margin-top: 8px;
}

@media (min-width: 40rem) {
  #view {
    display: grid;
    min-height: 100dvh;
  }

  .message-layout {
    width: 100%;
    min-height: 0;
    margin: auto;
    padding: 28px 32px 8px;
    border: 1px solid var(--border);
    border-radius: 32px;
    background: var(--card);
    box-shadow: var(--shadow);
  }

  .message-layout .message {
    margin: 16px 0;
  }

  .footer {
    background: var(--card);
  }

  .map-layout {
    display: grid;
    grid-template:
      'summary viewport' auto
      'sheet viewport' auto
      'footer viewport' auto
      '. viewport' 1fr / 25rem 1fr;
    column-gap: 12px;
    padding: 24px 8px 12px max(24px, env(safe-area-inset-left));
  }

  .summary {
    margin: 0 0 12px;
  }

  .sheet {
    border-width: 1px 1px 0;
    border-radius: 24px 24px 0 0;
  }

  .map-layout .footer {
    border: 1px solid var(--border);
    border-top: 0;
    border-radius: 0 0 24px 24px;
  }
}
