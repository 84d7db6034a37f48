@font-face {
  font-family: MaterialDesignIcons;
  src: url("@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf");
}
@font-face {
  font-family: Outfit-Light;
  src: url("../../assets/fonts/Outfit-Light.ttf");
}
@font-face {
  font-family: Outfit-Regular;
  src: url("../../assets/fonts/Outfit-Regular.ttf");
}
@font-face {
  font-family: Outfit-Medium;
  src: url("../../assets/fonts/Outfit-Medium.ttf");
}
@font-face {
  font-family: Outfit-SemiBold;
  src: url("../../assets/fonts/Outfit-SemiBold.ttf");
}

body {
  margin: 0;
  font:
    14px system-ui,
    sans-serif;
}

.shade {
  display: grid;
  gap: 6px;
  margin: 0;
  padding: 0;
  list-style: none;
}
.shade li {
  padding: 6px;
  border-radius: 14px;
  background: #f1f1f4;
}
.shade button {
  padding: 6px;
  border: 0;
  background: none;
  color: #9c3e00;
  font: inherit;
  cursor: pointer;
}
.shade .message {
  display: grid;
  width: 100%;
  color: #1b1b1f;
  text-align: start;
  overflow-wrap: anywhere;
}

.widgets {
  display: flex;
  flex-wrap: wrap;
  align-self: center;
}
.widgets .widget {
  display: flex;
  align-items: center;
  padding: 0;
  border: 0;
  overflow: hidden;
  font:
    14px / 1.35 Roboto,
    Arial,
    sans-serif;
  text-align: start;
  cursor: pointer;
}
.widget-column {
  display: flex;
  box-sizing: border-box;
  flex-direction: column;
}
/* A horizontal LinearLayout aligns its children by their baselines. */
.widget-row {
  display: flex;
  align-items: baseline;
}
.widget-digits {
  height: 49px;
  line-height: 49px;
}
.widget-text:first-child {
  word-break: break-all;
}
.widget-text {
  display: -webkit-box;
  overflow: hidden;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 1;
}
