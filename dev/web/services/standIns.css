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

.plain-map {
  position: relative;
  flex: 1;
  overflow: hidden;
  background:
    linear-gradient(#dfe3d3 1px, transparent 0) 0 0 / 40px 40px,
    linear-gradient(90deg, #dfe3d3 1px, #edf0e3 0) 0 0 / 40px 40px;
  font: 14px 'PlusJakartaSans-Bold';
}

.plain-map button {
  position: absolute;
  width: 44px;
  height: 44px;
  border: 3px solid white;
  border-radius: 50%;
  translate: -50% -50%;
  color: white;
  box-shadow: 0 2px 6px #0004;
}
