import type { CSSProperties, JSX, ReactNode } from "react";
import { Children, isValidElement } from "react";
import {
  FlexWidget,
  type FlexWidgetProps,
  TextWidget,
  type TextWidgetProps,
} from "react-native-android-widget";

function convertStyle({
  width,
  height,
  paddingHorizontal,
  paddingVertical,
  marginHorizontal,
  ...style
}: NonNullable<FlexWidgetProps["style"] | TextWidgetProps["style"]> = {}) {
  return {
    ...style,
    width: width === "match_parent" ? "100%" : width,
    height: height === "match_parent" ? "100%" : height,
    paddingInline: paddingHorizontal,
    paddingBlock: paddingVertical,
    marginInline: marginHorizontal,
  } as CSSProperties;
}

/** Renders a tree of react-native-android-widget elements as HTML. */
export function WidgetTreePreview({
  element,
}: {
  element: JSX.Element;
}): ReactNode {
  if (element.type === TextWidget) {
    const { text, style, maxLines = 1 }: TextWidgetProps = element.props;
    return (
      <span
        className="widget-text"
        style={{ ...convertStyle(style), WebkitLineClamp: maxLines }}
      >
        {text}{" "}
      </span>
    );
  }
  if (element.type === FlexWidget) {
    const { children, style }: FlexWidgetProps = element.props;
    return (
      <span
        className={`widget-${style?.flexDirection ?? "column"}`}
        style={convertStyle(style)}
      >
        {Children.map(
          children,
          (child) =>
            isValidElement(child) && <WidgetTreePreview element={child} />,
        )}
      </span>
    );
  }
  return <WidgetTreePreview element={element.type(element.props)} />;
}
