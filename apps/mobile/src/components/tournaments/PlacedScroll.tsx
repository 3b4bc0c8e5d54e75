import { useRef, type ReactNode } from "react";
import { ScrollView, type ScrollViewProps } from "react-native";

/** A scroll view that opens at the offset which suits its width, or its height. */
export function PlacedScroll({
  offsetFor,
  ...props
}: ScrollViewProps & { offsetFor(length: number): number }): ReactNode {
  const scroll = useRef<ScrollView>(null);
  const placedAtWidth = useRef<number>(undefined);
  return (
    <ScrollView
      {...props}
      ref={scroll}
      onLayout={({ nativeEvent: { layout } }) => {
        // The footer changes the height as play goes on, which must not move the content.
        if (placedAtWidth.current === layout.width || layout.width === 0)
          return;
        placedAtWidth.current = layout.width;
        const offset = props.horizontal
          ? { x: Math.max(0, offsetFor(layout.width)) }
          : { y: Math.max(0, offsetFor(layout.height)) };
        scroll.current?.scrollTo({ ...offset, animated: false });
      }}
    />
  );
}
