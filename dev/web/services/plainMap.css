.plain-map {
  position: relative;
  flex: 1;
  overflow: clip;
  background:
    linear-gradient(#dfe3d3 1px, transparent 0) center / 40px 40px,
    linear-gradient(90deg, #dfe3d3 1px, #edf0e3 0) center / 40px 40px;
  color: #1b2420;
  font: 15px 'PlusJakartaSans-Bold';
  cursor: grab;
  touch-action: none;
  user-select: none;
}

.plain-map button {
  width: 44px;
  height: 44px;
  border-radius: 50%;
  background: white;
  box-shadow: 0 2px 6px #0003;
}

.plain-map-pin {
  position: absolute;
  border: 2px solid white;
  translate: -50% -50%;
}

.plain-map-pin[data-open='true'] {
  background: #14553f;
  color: white;
}

.plain-map-pin span {
  position: absolute;
  top: 44px;
  left: 50%;
  max-width: 96px;
  overflow: hidden;
  translate: -50%;
  color: #1b2420;
  font-size: 11px;
  text-overflow: ellipsis;
  white-space: nowrap;
  pointer-events: none;
}

.plain-map-zoom {
  position: absolute;
  top: 8px;
  right: 8px;
  display: grid;
  gap: 8px;
  font-size: 20px;
}
