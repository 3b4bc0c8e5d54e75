export { PlayerStack as default } from "../../components/shell/Stacks";

// A screen that a link opens has the tabs beneath it.
export const unstable_settings = { anchor: "(tabs)" };
