* {
  box-sizing: border-box;
  margin: 0;
}

[hidden] {
  display: none !important;
}

html {
  --mono: "IBM Plex Mono", ui-monospace, monospace;
  --inset: var(--gutter);
  background: hsl(var(--page));
  color: hsl(var(--text));
  font:
    var(--font-body) / 1.5 "DM Sans",
    system-ui,
    sans-serif;
  overflow-wrap: anywhere;
  -webkit-text-size-adjust: 100%;
  -webkit-tap-highlight-color: transparent;
}

body {
  display: flex;
  flex-direction: column;
  max-width: var(--column);
  min-height: 100dvh;
  margin-inline: auto;
  padding-inline: var(--inset);
  overflow-x: clip;
}

main {
  display: flex;
  flex: 1;
  flex-direction: column;
}

h1,
h2 {
  font-weight: 600;
}

h2 {
  font-size: var(--font-lead);
}

footer {
  padding-block: 48px 24px;
  color: hsl(var(--muted-text));
  font-size: var(--font-small);
  text-align: center;
}

footer span {
  color: hsl(var(--primary));
  font-family: "Crimson Pro Italic", serif;
  font-size: var(--font-lead);
}

.row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 8px;
}

.message {
  display: grid;
  gap: 12px;
  justify-items: center;
  margin: auto;
  padding-top: 48px;
  color: hsl(var(--muted-text));
  text-align: center;
}

.message h1 {
  color: hsl(var(--text));
  font-size: var(--font-heading);
  line-height: 1.2;
}

.message .badge {
  width: 64px;
  height: 64px;
  margin-bottom: 8px;
  padding: 18px;
  border-radius: 50%;
  background: hsl(var(--muted));
  color: hsl(var(--primary));
}

/* On a quick connection the mix is there before this shows. */
.loading {
  animation: appear 0.3s 0.5s both;
}

.track {
  position: relative;
  display: flex;
  align-items: flex-end;
  gap: var(--gutter);
  padding-top: 40px;
}

.glow {
  position: absolute;
  top: 0;
  left: calc(var(--inset) * -1);
  z-index: -1;
  width: calc(100% + var(--inset) * 2);
  height: 100%;
  opacity: 0.55;
  filter: blur(48px) saturate(1.4);
  mask-image: linear-gradient(black, transparent);
}

.artwork {
  flex: none;
  align-self: flex-start;
  width: 112px;
  height: 112px;
  border-radius: var(--radius-card);
  outline: 1px solid hsl(var(--text) / 0.12);
  outline-offset: -1px;
  background: hsl(var(--muted));
  object-fit: cover;
}

.names {
  display: grid;
  gap: 4px;
}

.names h1 {
  font-size: var(--font-title);
  line-height: 1.1;
  letter-spacing: -0.02em;
}

.version {
  margin-top: 6px;
}

.version .pill {
  margin-right: 4px;
  background: hsl(var(--secondary));
  color: hsl(var(--on-secondary));
}

@media (min-width: 704px) {
  html {
    --inset: calc(var(--gutter) * 2);
  }

  body {
    border-inline: 1px solid hsl(var(--border) / 0.6);
  }

  .track {
    gap: 24px;
    padding-top: 56px;
  }

  .artwork {
    width: 168px;
    height: 168px;
  }

  .names h1 {
    font-size: var(--font-display);
  }

  .artist {
    font-size: var(--font-lead);
  }
}

.names h1.long {
  font-size: var(--font-heading);
}

@keyframes appear {
  from {
    opacity: 0;
  }
}

@media (prefers-reduced-motion: reduce) {
  *,
  ::before {
    animation: none !important;
    transition: none !important;
  }
}
