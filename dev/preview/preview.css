@font-face {
  font-family: BricolageGrotesque-Regular;
  src: url('../../assets/fonts/BricolageGrotesque-Regular.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Medium;
  src: url('../../assets/fonts/BricolageGrotesque-Medium.ttf');
}
@font-face {
  font-family: BricolageGrotesque-SemiBold;
  src: url('../../assets/fonts/BricolageGrotesque-SemiBold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-Bold;
  src: url('../../assets/fonts/BricolageGrotesque-Bold.ttf');
}
@font-face {
  font-family: BricolageGrotesque-ExtraBold;
  src: url('../../assets/fonts/BricolageGrotesque-ExtraBold.ttf');
}

* {
  scrollbar-width: none;
}

html,
body,
#root {
  height: 100%;
  margin: 0;
  overflow: hidden;
  text-rendering: geometricPrecision;
  font-synthesis: none;
}

#root {
  display: flex;
}

#root:has(iframe) {
  background: #e3e5ef;
}

iframe {
  width: 390px;
  height: min(844px, 96vh);
  margin: auto;
  border: 0;
  border-radius: 44px;
  box-shadow: 0 12px 40px #0d112b33;
}
