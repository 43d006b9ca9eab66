:root {
  color-scheme: light dark;
  --page: #f1f5f4;
  --card: #ffffff;
  --border: #dde5e3;
  --text: #12211f;
  --secondary: #4d5f5c;
  --brand: #0b6158;
  --tint: #def2ee;
}

@media (prefers-color-scheme: dark) {
  :root {
    --page: #0c1514;
    --card: #162321;
    --border: #2a3b38;
    --text: #eef4f3;
    --secondary: #a3b5b2;
    --brand: #6fd8c8;
    --tint: #173a35;
  }
}

* {
  box-sizing: border-box;
}

body {
  display: flex;
  flex-direction: column;
  align-items: center;
  justify-content: center;
  gap: 24px;
  min-height: 100dvh;
  margin: 0;
  padding: 24px 16px;
  background: var(--page);
  color: var(--text);
  font:
    16px/1.4 system-ui,
    sans-serif;
}

header {
  display: flex;
  align-items: center;
  gap: 12px;
  font-size: 20px;
  font-weight: 700;
}

main {
  width: 100%;
  max-width: 420px;
  padding: 24px 20px 16px;
  border: 1px solid var(--border);
  border-radius: 20px;
  background: var(--card);
}

h1 {
  margin: 0 0 4px;
  font-size: 24px;
}

p {
  margin: 0 0 20px;
  color: var(--secondary);
}

footer,
.email {
  color: var(--secondary);
  font-size: 13px;
  overflow-wrap: anywhere;
}

button {
  width: 100%;
  border: 0;
  background: none;
  color: inherit;
  font: inherit;
  cursor: pointer;
}

button:hover,
button:active {
  background: var(--page);
}

.logo,
.avatar {
  display: grid;
  flex: none;
  place-items: center;
  width: 40px;
  height: 40px;
  font-weight: 700;
}

.logo {
  border-radius: 20px 20px 6px 6px;
  background: var(--brand);
  color: var(--card);
}

.avatar {
  border-radius: 50%;
  background: var(--tint);
  color: var(--brand);
  font-size: 14px;
}

.accounts {
  border-top: 1px solid var(--border);
}

.account {
  display: flex;
  align-items: center;
  gap: 12px;
  padding: 14px 4px;
  border-bottom: 1px solid var(--border);
  text-align: left;
}

.identity {
  display: grid;
  flex: 1;
}

.heading {
  display: flex;
  flex-wrap: wrap;
  align-items: baseline;
  justify-content: space-between;
  column-gap: 8px;
}

.title {
  color: var(--brand);
  font-size: 12px;
  font-weight: 600;
}

.cancel {
  min-height: 48px;
  margin-top: 12px;
  border-radius: 12px;
  color: var(--brand);
  font-weight: 600;
}
