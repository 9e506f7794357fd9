@import '../app/fonts.css';

body {
  margin: 0;
  background: #cfc7bb;
  color: #26201a;
  font: 13px 'Segoe UI';
  accent-color: #9e420c;
}

main {
  /* The unscaled height of the iframe must not make the page scroll. */
  overflow-y: clip;
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 32px;
  padding: 20px;
}

figure {
  position: sticky;
  top: 20px;
  flex: none;
  margin: 0;
}

iframe {
  position: absolute;
  border: solid #191614;
  border-radius: 44px;
  background: #f8f2e8;
  box-shadow: 0 12px 32px #0004;
  transform-origin: top left;
}

aside {
  flex: none;
  width: 300px;
  padding: 16px 16px 4px;
  border-radius: 14px;
  background: #fffbf4;
}

p {
  margin: 8px 0 4px;
  color: #66584a;
}

h1 {
  margin: 0 0 12px;
  font: 18px 'Bitter-Bold';
}

small {
  font: 13px 'Segoe UI';
}

fieldset {
  margin: 0;
  padding: 0;
  border: 0;

  &:disabled {
    opacity: 0.5;
  }
}

details {
  padding: 10px 0;
  border-top: 1px solid #dfcfb6;
}

summary {
  font-weight: 600;
  cursor: pointer;
}

label {
  display: flex;
  align-items: center;
  justify-content: space-between;
  min-height: 26px;
  margin-top: 4px;
}

button,
select {
  padding: 4px 8px;
  border: 1px solid #dfcfb6;
  border-radius: 6px;
  background: #f8f2e8;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button {
  margin: 6px 6px 0 0;
}

select {
  width: 156px;
}
