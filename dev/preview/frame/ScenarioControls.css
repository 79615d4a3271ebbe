.controls {
  box-sizing: border-box;
  width: 412px;
  padding: 22px 24px;
  overflow-y: auto;
  border-left: 1px solid #ffffff1f;
  background: #17032f;
  scrollbar-width: thin;
}

.controls h1 {
  margin: 0;
  font:
    22px Nunito-Black,
    sans-serif;
}

.controls p {
  margin: 4px 0 0;
  color: #d9c6ee;
}

.controls fieldset {
  display: flex;
  flex-wrap: wrap;
  gap: 6px;
  margin: 18px 0 0;
  padding: 0;
  border: 0;
}

.controls legend {
  padding: 0 0 7px;
  color: #ddb8f0;
  font:
    12px Nunito-ExtraBold,
    sans-serif;
  letter-spacing: 1px;
  text-transform: uppercase;
}
