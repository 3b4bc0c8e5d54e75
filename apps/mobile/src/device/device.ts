import type { ComponentType } from "react";

import type { AppleProof, GoogleProof } from "@edgeball/contract/auth";
import type { Api } from "@edgeball/contract/client";

import type { ConnectChat } from "./chat-transport";
import type { MapViewProps } from "./map-view";
import type { PushService } from "./push";

export interface TokenStore {
  read(): Promise<string | null>;
  write(token: string): Promise<void>;
  clear(): Promise<void>;
}

export interface KeyValueStorage {
  getItem(key: string): Promise<string | null> | string | null;
  setItem(key: string, value: string): Promise<void> | void;
  removeItem(key: string): Promise<void> | void;
}

/** Open while mounted. A time keeps the value's day, and a date its time. */
export interface DatePickerProps {
  mode: "date" | "time";
  value: Date;
  minimumDate?: Date;
  maximumDate?: Date;
  onPick(date: Date): void;
  onClose(): void;
}

/** Each opens a provider's own sign-in, and gives null if the player backs out. */
export interface IdentitySheets {
  apple?(): Promise<AppleProof | null>;
  google?(): Promise<GoogleProof | null>;
}

/** Everything that an entry point hands to the app. */
export interface Device {
  serverUrl: string;
  createApi(currentToken: () => string | null): Api;
  connectChat: ConnectChat;
  tokenStore: TokenStore;
  /** For the sessions that the server has still to end. */
  signedOutTokens: TokenStore;
  storage: KeyValueStorage;
  MapView: ComponentType<MapViewProps>;
  DatePicker: ComponentType<DatePickerProps>;
  share(text: string): Promise<void>;
  openSettings(): Promise<void>;
  identitySheets: IdentitySheets;
  push?: PushService;
  /** Shown under the ways to sign in. */
  SignInExtras?: ComponentType;
}
