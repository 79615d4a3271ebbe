.stage {
  position: relative;
  flex: 1;
}

.phone {
  position: absolute;
  top: 50%;
  left: 50%;
  display: flex;
  flex-direction: column;
  overflow: hidden;
  translate: -50% -50%;
  border-radius: 40px;
  background: #23054d;
  box-shadow:
    0 0 0 10px #050109,
    0 0 0 13px #5d5470,
    0 0 0 14px #211a30,
    0 30px 90px 10px #000a;
}

.phone iframe {
  flex: 1;
  width: 100%;
  min-height: 0;
  border: 0;
}

@media (prefers-reduced-motion: no-preference) {
  .phone.landscape {
    animation: rotate-to-landscape 320ms ease-out;
  }
}

@keyframes rotate-to-landscape {
  from {
    rotate: 90deg;
  }
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr auto 1fr;
  place-items: center;
  height: 47px;
  font:
    16px Nunito-ExtraBold,
    sans-serif;
}

.sensor-housing {
  width: 104px;
  height: 29px;
  border-radius: 999px;
  background: #050109;
}

.battery {
  width: 21px;
  height: 9px;
  padding: 1.5px;
  border: 1px solid #fff9;
  border-radius: 4.5px;
  background: #fff content-box;
}

.home-indicator {
  display: grid;
  place-items: center;
  height: 34px;
  background: #17032f;
}

.home-indicator::after {
  content: '';
  width: 134px;
  height: 5px;
  margin-top: 10px;
  border-radius: 999px;
  background: #fffc;
}

.rotate-button {
  position: absolute;
  top: 20px;
  right: 20px;
}
