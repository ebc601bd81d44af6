button,
input,
textarea {
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
}

button {
  padding: 0;
  cursor: pointer;
  touch-action: manipulation;
}

button:active,
button[aria-disabled="true"] {
  opacity: 0.7;
}

:focus-visible {
  outline: 2px solid hsl(var(--primary));
  outline-offset: 2px;
}

.icon {
  flex: none;
  width: 18px;
  height: 18px;
  fill: none;
  stroke: currentColor;
  stroke-width: 2;
  stroke-linecap: round;
  stroke-linejoin: round;
}

.button {
  display: inline-flex;
  flex: none;
  align-items: center;
  gap: 8px;
  min-height: var(--target);
  padding-inline: 16px;
  border-radius: var(--radius-control);
  font-weight: 600;
  white-space: nowrap;
}

.button.primary {
  background: hsl(var(--primary));
  color: hsl(var(--on-primary));
}

.button.outline {
  border: 1px solid hsl(var(--border));
  background: hsl(var(--muted));
}

.button.plain {
  padding-inline: 4px;
  color: hsl(var(--muted-text));
  font-size: var(--font-small);
  font-weight: 400;
}

.pill {
  display: inline-block;
  padding: 1px 8px;
  border-radius: 999px;
  font: 400 var(--font-small) / 1.5 var(--mono);
  white-space: nowrap;
}

.pill.time {
  background: hsl(var(--accent) / 0.14);
  color: hsl(var(--accent));
}

.problem {
  color: hsl(var(--danger));
  font-size: var(--font-small);
}

.switch {
  display: flex;
  align-items: center;
  gap: 10px;
  min-height: var(--target);
  cursor: pointer;
}

.switch input {
  width: 40px;
  height: 24px;
  padding: 3px;
  border-radius: 999px;
  background: hsl(var(--unplayed));
  cursor: inherit;
  appearance: none;
}

.switch input::before {
  display: block;
  width: 18px;
  height: 18px;
  border-radius: 50%;
  background: hsl(var(--text));
  content: "";
  transition: transform 0.15s;
}

.switch input:checked {
  background: hsl(var(--primary));
}

.switch input:checked::before {
  background: hsl(var(--on-primary));
  transform: translateX(16px);
}

@media (hover: hover) {
  .button.outline:hover {
    border-color: hsl(var(--unplayed));
  }

  .button.plain:hover {
    color: hsl(var(--text));
  }

  .button.primary:hover,
  .play:hover {
    filter: brightness(1.08);
  }
}
