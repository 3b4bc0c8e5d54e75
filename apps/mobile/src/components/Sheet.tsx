import { useEffect, useRef, useState, type ReactNode } from "react";
import {
  BackHandler,
  Keyboard,
  Platform,
  useWindowDimensions,
  View,
} from "react-native";
import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
  type BottomSheetBackgroundProps,
} from "@gorhom/bottom-sheet";
import { usePathname } from "expo-router";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { palette } from "@edgeball/ui";

import { useOverlays } from "../lib/runtime/hooks";
import { Text } from "./Text";

interface Props {
  title: string;
  aside?: ReactNode;
  /** Off for content that has drags of its own. */
  contentDrags?: boolean;
  onClose(): void;
  /** `closeThen` slides the sheet away, and then takes the step. */
  children(closeThen: (step?: () => void) => void): ReactNode;
}

const SLIDE = { duration: 200 };

const Backdrop = (props: BottomSheetBackdropProps): ReactNode => (
  <BottomSheetBackdrop
    {...props}
    appearsOnIndex={0}
    disappearsOnIndex={-1}
    opacity={0.7}
    accessibilityLabel="Close"
  />
);

const Background = ({ style }: BottomSheetBackgroundProps): ReactNode => (
  <View style={[style, { backgroundColor: palette.card }]} />
);

const Grabber = (): ReactNode => (
  <View className="items-center border-t border-hairline py-2.5">
    <View className="h-1 w-10 rounded-full bg-outline" />
  </View>
);

/** Open while mounted. */
export function Sheet({
  title,
  aside,
  contentDrags = true,
  onClose,
  children,
}: Props): ReactNode {
  const sheet = useRef<BottomSheetModal>(null);
  const nextStep = useRef<() => void>(undefined);
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();

  useEffect(() => {
    Keyboard.dismiss();
    sheet.current?.present();
    if (Platform.OS !== "android") return;
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      sheet.current?.dismiss();
      return true;
    });
    return () => back.remove();
  }, []);

  // A toast from before would cover its buttons.
  const { store, dismiss } = useOverlays();
  useEffect(
    () => dismiss(store.getState().toast ?? undefined),
    [store, dismiss],
  );

  // A notification or a link can open another screen underneath.
  const pathname = usePathname();
  const [openedOn] = useState(pathname);
  useEffect(() => {
    if (pathname !== openedOn) sheet.current?.dismiss();
  }, [pathname, openedOn]);

  function closeThen(step?: () => void): void {
    nextStep.current = step;
    sheet.current?.dismiss();
  }

  return (
    <BottomSheetModal
      ref={sheet}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      animationConfigs={SLIDE}
      enableContentPanningGesture={contentDrags}
      maxDynamicContentSize={height - insets.top - 24}
      backdropComponent={Backdrop}
      backgroundComponent={Background}
      handleComponent={Grabber}
      onDismiss={() => {
        onClose();
        nextStep.current?.();
      }}
    >
      <BottomSheetScrollView>
        <View
          role="dialog"
          aria-modal
          aria-label={title}
          className="gap-4 px-5"
          style={{ paddingBottom: insets.bottom + 20 }}
        >
          <View className="-mb-2 min-h-11 flex-row items-center justify-between gap-3">
            <Text size="lg" medium role="heading" className="shrink">
              {title}
            </Text>
            {aside}
          </View>
          {children(closeThen)}
        </View>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}
