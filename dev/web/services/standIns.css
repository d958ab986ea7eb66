#notifications article {
  position: fixed;
  inset: 8px 8px auto;
  z-index: 10000;
  padding: 10px 72px 10px 14px;
  border-radius: 16px;
  background: #2b2b2e;
  color: white;
  font: 13px/1.35 system-ui;
  pointer-events: none;
}

#notifications article:not(:last-child) {
  display: none;
}

#notifications button {
  position: absolute;
  inset: 0 0 0 auto;
  width: 64px;
  font-weight: bold;
  pointer-events: auto;
}

.google-pay {
  min-height: 52px;
  border-radius: 26px;
  background: black;
  color: white;
  font: 500 16px system-ui;
}

.google-pay:disabled {
  opacity: 0.4;
}
