@import './fonts.css';

html,
body,
main {
  height: 100%;
  margin: 0;
  overflow: hidden;
  /* A pinch goes to the app instead of zooming the page. */
  touch-action: pan-x pan-y;
}

main {
  display: flex;
}

* {
  scrollbar-width: none;
}

input,
textarea {
  outline: none;
}

/* react-native-safe-area-context reads the insets from this element. */
body > div[style*='safe-area-inset-top'] {
  padding: 47px 0 34px !important;

  @media (max-width: 359px) {
    padding: 20px 0 0 !important;
  }

  @media (orientation: landscape) {
    padding: 0 47px 21px !important;
  }

  @media (min-width: 600px) and (min-height: 600px) {
    padding: 24px 0 20px !important;
  }
}

/* The share sheet and the Files app. */
dialog {
  box-sizing: border-box;
  width: min(100%, 480px);
  max-width: none;
  margin-bottom: 0;
  padding: 20px 20px 40px;
  border: 0;
  border-radius: 16px 16px 0 0;
  color-scheme: light dark;
  font: 15px 'Segoe UI';

  h2 {
    margin: 0 0 8px;
    font-size: 17px;
  }

  a {
    display: block;
    padding: 12px 0;
    overflow-wrap: anywhere;
  }

  form {
    display: flex;
    gap: 8px;
    margin-top: 12px;
  }

  button {
    flex: 1;
    height: 44px;
    font: inherit;
  }
}

/* A multiline TextInput grows with its text on a phone. */
textarea {
  field-sizing: content;
}
