import { fixedDigitSize } from "../../src/components/Digits";
import { maximumTitleScale } from "../../src/components/Screen";

/** Icons, avatars and the tab bar's labels keep their size on a phone too. */
const fixedText =
  "[aria-hidden=true] > *, [role=tablist] *, [style*=MaterialDesignIcons]";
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

/** The system's text size, which react-native-web does not have. */
export function setTextScale(scale: number) {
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
  [data-testid=screen-title] { --scale: ${Math.min(scale, maximumTitleScale)}; }`;
  markText();
  newText.observe(document.body, { childList: true, subtree: true });
}
