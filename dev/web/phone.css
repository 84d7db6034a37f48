@import "./base.css";

#screen {
  display: flex;
  height: 100dvh;
  overflow: hidden;
}
#screen * {
  scrollbar-width: none;
}

.home {
  display: flex;
  flex: 1;
  flex-direction: column;
  gap: 12px;
  padding: 16px;
  overflow: auto;
  background: linear-gradient(#3b4a6b, #6d5560);
}
.launcher {
  display: grid;
  justify-items: center;
  gap: 6px;
  margin: auto auto 24px;
  padding: 12px;
  border: 0;
  background: none;
  color: white;
  font: inherit;
  cursor: pointer;
}
.launcher img {
  width: 60px;
  border-radius: 16px;
}

.system {
  width: 260px;
  padding: 20px;
  border: 0;
  border-radius: 20px;
  color-scheme: light dark;
}
.system::backdrop {
  background: rgb(0 0 0 / 45%);
}
.system h2 {
  margin: 0;
  font-size: 18px;
}
.system p {
  white-space: pre-wrap;
  overflow-wrap: anywhere;
}
.system input {
  box-sizing: border-box;
  width: 100%;
  font-size: 28px;
}
.system footer {
  display: flex;
  justify-content: end;
  gap: 8px;
  margin-top: 16px;
}
.system button {
  padding: 10px 16px;
  font: inherit;
}
/* react-native-web ignores a text field's `selectionColor`. */
::selection {
  background: #ff8a3d66;
}
