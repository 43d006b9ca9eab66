.tone-primary {
  background: var(--primary-tint);
  color: var(--primary);
}

.tone-danger {
  background: var(--danger-tint);
  color: var(--danger);
}

.tone-success {
  background: var(--success-tint);
  color: var(--success);
}

.tone-warning {
  background: var(--warning-tint);
  color: var(--warning);
}

.tone-neutral {
  background: var(--neutral-tint);
  color: var(--text-secondary);
}

.icon {
  flex: none;
  width: 22px;
  height: 22px;
  fill: currentColor;
}

.badge {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  border-radius: 50%;
}

.badge-large {
  width: 88px;
  height: 88px;
  margin: 0 auto 20px;
}

.badge-large .icon {
  width: 44px;
  height: 44px;
}

.detail {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.notice {
  display: flex;
  align-items: center;
  gap: 10px;
  margin-top: 12px;
  padding: 12px;
  border-radius: 12px;
  font-size: 0.875rem;
  line-height: 1.4;
  text-align: start;
}

.actions {
  display: grid;
  gap: 8px;
  margin-top: 16px;
}

.button {
  display: flex;
  align-items: center;
  justify-content: center;
  gap: 8px;
  min-height: 56px;
  padding: 8px 12px;
  border: 1.5px solid transparent;
  border-radius: 24px;
  background: none;
  color: var(--primary);
  font: inherit;
  font-weight: 700;
  line-height: 1.2;
  text-align: center;
  text-decoration: none;
  cursor: pointer;
}

.button-primary {
  background: var(--primary-fill);
  color: var(--on-fill);
}

.button-danger {
  background: var(--danger-fill);
  color: var(--on-fill);
}

.button-outlined {
  border-color: currentColor;
}

.button:active {
  scale: 0.97;
}

.button[aria-disabled='true'] {
  opacity: 0.6;
  cursor: progress;
}

.map-button {
  display: grid;
  place-items: center;
  width: 48px;
  height: 48px;
  padding: 0;
  border: 1px solid var(--border);
  border-radius: 50%;
  background: var(--card);
  box-shadow: var(--shadow);
  color: var(--primary);
  cursor: pointer;
  pointer-events: auto;
}

.statistics {
  display: flex;
  flex-wrap: wrap;
  gap: 8px;
  text-align: center;
}

.statistics div {
  display: flex;
  flex: 1 0 5rem;
  flex-direction: column-reverse;
  justify-content: start;
}

.statistics dd {
  font-size: 1.25rem;
  font-weight: 700;
  line-height: 1.3;
}

.statistics dt {
  color: var(--text-secondary);
  font-size: 0.8125rem;
}

.off-plan {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 0 12px;
  margin-top: 12px;
  padding: 8px 12px;
  border-radius: 12px;
  background: var(--neutral-tint);
  font-size: 0.875rem;
  line-height: 1.4;
  text-align: start;
}

.off-plan p {
  display: grid;
  flex: 1 1 9rem;
}

.off-plan a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 48px;
  color: var(--primary);
  font-weight: 700;
  text-decoration: none;
}

.steps {
  display: grid;
  gap: 12px;
  margin: 24px 0 0;
  padding: 16px;
  border: 1px solid var(--border);
  border-radius: 24px;
  background: var(--card);
  font-size: 0.9375rem;
  font-weight: 600;
  line-height: 1.3;
  text-align: start;
}

.steps li {
  display: flex;
  align-items: center;
  gap: 12px;
}

.visually-hidden {
  position: absolute;
  top: 0;
  width: 1px;
  height: 1px;
  overflow: hidden;
  clip-path: inset(50%);
}

@media (hover: hover) {
  .button:hover {
    filter: brightness(0.94);
  }

  .button-text:hover,
  .button-outlined:hover {
    background: var(--primary-tint);
    filter: none;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .button {
    transition: scale 120ms;
  }
}
