.table-feed,
.table-feed canvas {
  position: absolute;
  width: 100%;
  height: 100%;
}

.table-feed p {
  position: absolute;
  z-index: 1;
  inset: auto 16px 4px;
  pointer-events: none;
  margin: 8px 0;
  color: #fff;
  font:
    13px Nunito-ExtraBold,
    sans-serif;
  text-align: center;
}
