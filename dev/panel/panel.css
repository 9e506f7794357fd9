@import '../app/fonts.css';

body {
  margin: 0;
  background: #cfc7bb;
  color: #26201a;
  font: 13px 'Segoe UI';
  accent-color: #9e420c;
}

main {
  display: flex;
  align-items: flex-start;
  justify-content: safe center;
  gap: 32px;
  padding: 20px;
}

iframe {
  flex: none;
  border: 8px solid #191614;
  border-radius: 44px;
  background: #191614;
  box-shadow: 0 12px 32px #0004;
}

aside {
  flex: none;
  width: 280px;
  padding: 16px 16px 4px;
  border-radius: 14px;
  background: #fffbf4;
}

h1 {
  margin: 0 0 12px;
  font: 18px 'Bitter-Bold';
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
  width: 136px;
}
