@import "./base.css";

body {
  padding: 12px 20px;
  background: #23262e;
  color: #eceef4;
  color-scheme: dark;
  accent-color: #ff8a3d;
}
h1,
h2 {
  margin: 0;
  font: 20px Outfit-Medium;
}
a {
  color: #ffb580;
}
button,
select {
  padding: 5px 8px;
  font: inherit;
}
header {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: center;
  gap: 8px 16px;
}
main {
  display: flex;
  flex-wrap: wrap;
  justify-content: center;
  gap: 24px;
  margin-top: 12px;
}
[role="alert"] {
  max-width: 900px;
  margin: 12px auto;
  padding: 10px 16px;
  border-radius: 8px;
  background: #ffedbf;
  color: #3a2a00;
}

.bay {
  display: flex;
  gap: 12px;
}
.bay iframe {
  width: 380px;
  height: clamp(600px, 100vh - 100px, 820px);
  border: 8px solid #0a0b0f;
  border-radius: 32px;
}
.bay aside {
  display: flex;
  flex-direction: column;
  gap: 8px;
}
.bay fieldset {
  display: grid;
  gap: 4px;
  margin: 0;
  border: 1px solid #4a4f5e;
  border-radius: 8px;
}
.bay select {
  width: 100%;
}
