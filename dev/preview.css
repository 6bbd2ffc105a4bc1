@font-face {
  font-family: Inter-Regular;
  src: url('../src/assets/fonts/Inter-Regular.ttf');
}
@font-face {
  font-family: Inter-SemiBold;
  src: url('../src/assets/fonts/Inter-SemiBold.ttf');
}
@font-face {
  font-family: Inter-Bold;
  src: url('../src/assets/fonts/Inter-Bold.ttf');
}
@font-face {
  font-family: JetBrainsMono-Medium;
  src: url('../src/assets/fonts/JetBrainsMono-Medium.ttf');
}
@font-face {
  font-family: Ionicons;
  src: url('@react-native-vector-icons/ionicons/fonts/Ionicons.ttf');
}

html,
body {
  height: 100%;
  margin: 0;
  overflow: hidden;
}
body {
  display: flex;
  color: #fff;
  color-scheme: dark;
  background: #000;
  font: 13px/18px Inter-Regular;
}
#phone {
  display: flex;
  flex: 1;
  min-width: 0;
  background: #000;
}
#app {
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  user-select: none;
}

/* A phone draws neither scroll bars nor focus rings on inputs. */
#app * {
  scrollbar-width: none;
}
input,
textarea {
  outline: none;
}

#panel {
  display: none;
}

@media (min-width: 860px) {
  body {
    align-items: center;
    justify-content: center;
    gap: 40px;
    background: #1b1b1b;
  }
  #phone {
    position: relative;
    flex: none;
    box-sizing: border-box;
    width: 402px;
    height: min(856px, 100vh - 24px);
    padding: 36px 0 24px;
    overflow: clip;
    border: 6px solid #3a3a3a;
    border-radius: 48px;
  }
  /* The home indicator. */
  #phone::after {
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: #fff;
    content: '';
  }
  #panel {
    display: block;
    width: 380px;
    max-height: calc(100vh - 24px);
    overflow-y: auto;
  }
}

@media (min-width: 1240px) {
  #panel {
    width: 772px;
  }
  #panel .sections {
    columns: 2;
    column-gap: 12px;
  }
}

#panel h1 {
  margin: 0 0 12px;
  font: 17px/22px Inter-Bold;
}
#panel section {
  margin-bottom: 12px;
  padding: 12px 14px;
  border-radius: 12px;
  background: #262626;
  break-inside: avoid;
}
#panel h2 {
  margin: 0 0 6px;
  color: #ff8a3d;
  font: 13px/18px Inter-Bold;
}
#panel .row {
  display: flex;
  align-items: center;
  justify-content: space-between;
  gap: 12px;
  min-height: 30px;
}
#panel .list {
  display: grid;
  gap: 4px;
  max-height: 180px;
  overflow-y: auto;
}
#panel .links {
  display: flex;
  flex-wrap: wrap;
  gap: 4px 12px;
}
#panel a {
  color: #fff;
}
#panel output {
  color: #b8b8b8;
  text-align: right;
  overflow-wrap: anywhere;
}
#panel .lit {
  color: #ff8a3d;
}
#panel button:disabled {
  opacity: 0.4;
}
#panel input {
  accent-color: #ff6a00;
}
#panel :is(button, select, input:not([type='checkbox'])) {
  max-width: 190px;
  padding: 3px 8px;
  border: 1px solid #555;
  border-radius: 6px;
  color: inherit;
  background: #1b1b1b;
  font: inherit;
}

/*
 * A phone keeps the layout of a covered screen. The web navigator removes it,
 * and a list that then measures its rows at zero height mounts all of them.
 */
#app [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}
