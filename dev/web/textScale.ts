import { Dimensions } from "react-native";

import { fixedDigitSize } from "../../src/components/Digits";
import { limitedFontScale } from "../../src/theme/fonts";

/** Icons, avatars and the tab bar's labels keep their size on a phone too. */
const fixedText =
  "[aria-hidden=true] > *, [role=tablist] *, [style*=MaterialDesignIcons]";
/** Text whose `maxFontSizeMultiplier` is `limitedFontScale`. */
const limitedText = [
  "[data-testid=screen-title]",
  "[data-testid=dialog-title]",
  "[data-testid=group-title]",
  "[data-testid=ring-title]",
  "[data-testid=answer-controls] *",
  "[data-testid=offline-banner] *",
  "[data-testid^=weekday-] *",
  "[data-testid=text-input-outline] ~ * *",
].join();
const scaleRule = document.head.appendChild(document.createElement("style"));

function markText() {
  scaleRule.disabled = true;
  const texts = [
    ...document.querySelectorAll<HTMLElement>(
      `:is([dir], input, textarea):not([data-scaled], ${fixedText})`,
    ),
  ];
  const sizes = texts.map((text) => {
    const { fontSize, lineHeight, fontVariantNumeric } = getComputedStyle(text);
    return {
      text,
      fontSize,
      lineHeight,
      isDigits: fontVariantNumeric === "tabular-nums",
    };
  });
  for (const { text, fontSize, lineHeight, isDigits } of sizes) {
    text.dataset.scaled = String(
      !isDigits || parseFloat(fontSize) < fixedDigitSize,
    );
    text.style.setProperty("--size", fontSize);
    text.style.setProperty(
      "--line",
      lineHeight === "normal" ? `calc(${fontSize} * 1.26)` : lineHeight,
    );
  }
  scaleRule.disabled = false;
}

const newText = new MutationObserver(markText);

// react-native-web always reports a `fontScale` of 1. This listener runs before the app's listeners.
let fontScale = 1;
Dimensions.addEventListener("change", (dimensions) => {
  dimensions.window.fontScale = fontScale;
});

/** Simulates the system's text size, which react-native-web does not have. */
export function setTextScale(scale: number) {
  fontScale = scale;
  window.visualViewport?.dispatchEvent(new Event("resize"));
  newText.disconnect();
  scaleRule.textContent = "";
  for (const text of document.querySelectorAll<HTMLElement>("[data-scaled]"))
    delete text.dataset.scaled;
  if (scale === 1) return;
  scaleRule.textContent = `[data-scaled=true] {
    --scale: ${scale};
    font-size: calc(var(--size) * var(--scale)) !important;
    line-height: calc(var(--line) * var(--scale)) !important;
  }
  ${limitedText} { --scale: ${Math.min(scale, limitedFontScale)}; }`;
  markText();
  newText.observe(document.body, { childList: true, subtree: true });
}
