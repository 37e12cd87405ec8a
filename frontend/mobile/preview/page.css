@font-face {
  font-family: Pretendard-Regular;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Regular.woff2');
}
@font-face {
  font-family: Pretendard-Medium;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Medium.woff2');
}
/* It is bold already, so the browser must not thicken it further. */
@font-face {
  font-family: Pretendard-Bold;
  font-weight: 400 900;
  src: url('pretendard/dist/web/static/woff2/Pretendard-Bold.woff2');
}
@font-face {
  font-family: MaterialDesignIcons;
  src: url('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');
}

body {
  display: grid;
  place-items: center;
  height: 100dvh;
  margin: 0;
  overflow: hidden;
  background: light-dark(#e6ece5, #050605);
}

#phone {
  display: flex;
  width: 100vw;
  height: 100dvh;
  overflow: hidden;
  word-break: keep-all;
}

@media (min-width: 600px) {
  #phone {
    width: 390px;
    height: min(844px, 100dvh - 32px);
    border-radius: 24px;
    box-shadow: 0 0 0 6px light-dark(#1a1c1a, #363d37);
  }
}
