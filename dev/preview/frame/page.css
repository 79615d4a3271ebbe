.page {
  display: flex;
  flex: 1;
  min-width: 0;
  background: radial-gradient(circle at 36% 45%, #2c0b58, #0c0021 70%);
  color: #fff;
  font:
    14px/1.4 Nunito-SemiBold,
    sans-serif;
}

.page button {
  padding: 5px 11px;
  border: 1px solid #ffffff26;
  border-radius: 999px;
  background: #ffffff10;
  color: inherit;
  font:
    13px/1.4 Nunito-ExtraBold,
    sans-serif;
  cursor: pointer;
}

.page button:hover {
  border-color: #b98bff;
}

.page button[aria-pressed='true'] {
  border-color: #ffd54f;
  background: #ffd54f;
  color: #2a0756;
}
