import type { Icon } from "phosphor-react-native";
import { createStore, type StoreApi } from "zustand/vanilla";

import type { PlayerData } from "./auth/session";

export interface Command {
  label: string;
  icon?: Icon;
  onPress(): void;
}

export interface Toast {
  text: string;
  tone?: "plain" | "problem";
  action?: Command;
}

export interface MenuItem extends Command {
  icon: Icon;
  destructive?: boolean;
}

export interface Confirmation {
  title: string;
  text: string;
  /** The button that goes ahead. */
  label: string;
  destructive?: boolean;
  onConfirm(): void;
}

export type Dialog = (
  | { kind: "menu"; title: string; items: MenuItem[] }
  | ({ kind: "confirm" } & Confirmation)
) & { id: number };

/** The one toast and the one dialog that can stand over any screen. */
export interface Overlays extends PlayerData {
  store: StoreApi<{ toast: Toast | null; dialog: Dialog | null }>;
  toast(toast: Toast): Toast;
  /** Items that are false are left out. */
  menu(title: string, items: (MenuItem | false | null | undefined)[]): void;
  confirm(confirmation: Confirmation): void;
  dismiss(overlay: Toast | Dialog | undefined): void;
}

export function createOverlays(): Overlays {
  const store: Overlays["store"] = createStore(() => ({
    toast: null as Toast | null,
    dialog: null as Dialog | null,
  }));
  let dialogs = 0;
  return {
    store,
    toast(toast) {
      store.setState({ toast });
      return toast;
    },
    menu: (title, items) =>
      store.setState({
        dialog: {
          kind: "menu",
          id: ++dialogs,
          title,
          items: items.flatMap((item) => item || []),
        },
      }),
    confirm: (confirmation) =>
      store.setState({
        dialog: { kind: "confirm", id: ++dialogs, ...confirmation },
      }),
    dismiss: (overlay) =>
      store.setState(({ toast, dialog }) => ({
        toast: toast === overlay ? null : toast,
        dialog: dialog === overlay ? null : dialog,
      })),
    clear: () => store.setState({ toast: null, dialog: null }),
  };
}
